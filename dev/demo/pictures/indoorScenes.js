import {
  drawCircle,
  drawGradient,
  drawLine,
  drawPath,
  drawRect,
  repeatShape,
} from './shapes.js';

// Each scene returns the shapes of a 1200 × 1200 picture, back to front.

const WALLS = [
  '#fbe3d0',
  '#dcebdd',
  '#fadfe2',
  '#e4e0f4',
  '#fdf0cd',
  '#d9eaf2',
];
const ACCENTS = [
  '#e07a5f',
  '#f2bf5e',
  '#6fa89a',
  '#5f7db8',
  '#c9708f',
  '#8f79b8',
];
const WOOD = '#c99a72';

const drawPlant = (x, y) =>
  repeatShape(
    5,
    index =>
      `<ellipse cx="${x}" cy="${y - 150}" rx="22" ry="80" fill="${index % 2 ? '#5ea67b' : '#7fbf8e'}" transform="rotate(${index * 25 - 50} ${x} ${y - 60})"/>`,
  ) + drawPath(`M${x - 48} ${y - 80}h96l-14 80h-68z`, '#d9825f');

const drawLamp = (x, y, fill) =>
  drawLine(`M${x} 0V${y}`, '#5a4a48', 5) +
  drawCircle(x, y + 80, 105, '#ffffff44') +
  drawCircle(x, y + 72, 24, '#fff3b8') +
  drawPath(`M${x - 72} ${y + 70}a72 72 0 0 1 144 0z`, fill);

const drawCup = (x, y, fill) =>
  drawLine(`M${x + 62} ${y - 96}c56-6 46 58-10 56`, fill, 14) +
  drawPath(`M${x - 70} ${y - 116}h140q0 106-70 106t-70-106z`, fill) +
  drawRect(x - 92, y - 14, 184, 14, '#fff', 7) +
  drawLine(
    `M${x - 20} ${y - 140}q-20-24 0-46t0-46m44 92q-20-24 0-46t0-46`,
    '#fff',
    8,
  );

const drawCafe = random => [
  drawRect(0, 0, 1200, 1200, random.pickOne(WALLS)),
  drawPath('M350 820V400a250 250 0 0 1 500 0v420z', '#c4e3f0'),
  drawLine(
    'M350 820V400a250 250 0 0 1 500 0v420M600 150v670M350 440h500',
    '#fff',
    16,
  ),
  drawLamp(240, random.pickInteger(220, 320), random.pickOne(ACCENTS)),
  drawLamp(960, random.pickInteger(220, 320), random.pickOne(ACCENTS)),
  drawRect(0, 820, 1200, 380, WOOD),
  drawRect(0, 820, 1200, 34, '#b3825c'),
  drawPlant(220, 820),
  drawPlant(990, 820),
  drawCup(480, 820, random.pickOne(ACCENTS)),
  drawCup(715, 820, random.pickOne(ACCENTS)),
];

const drawShelf = (random, y) =>
  repeatShape(26, index => {
    const height = random.pickInteger(120, 185);
    return random.pickBoolean(0.15)
      ? ''
      : drawRect(
          index * 47,
          y - height,
          42,
          height,
          `${random.pickOne(ACCENTS)}aa`,
          5,
        ) + drawRect(index * 47 + 9, y - height + 22, 24, 7, '#ffffffaa');
  }) + drawRect(0, y, 1200, 22, WOOD);

const drawBooks = random => [
  drawRect(0, 0, 1200, 1200, random.pickOne(WALLS)),
  repeatShape(5, index => drawShelf(random, 220 + index * 245)),
];

const drawConcert = random => [
  drawGradient(random.pickOne(['#6d5bb5', '#8a4f9e', '#4f68b5']), '#f3a0a8'),
  repeatShape(5, index =>
    drawPath(
      `M${120 + index * 240} -20l${random.pickInteger(-60, 320)} 950h-280z`,
      '#fff5d630',
    ),
  ),
  repeatShape(50, index =>
    drawCircle(
      index * 24,
      random.pickInteger(30, 720),
      random.pickInteger(4, 13),
      '#fff3c499',
    ),
  ),
  repeatShape(11, index => {
    const x = index * 120;
    const y = random.pickInteger(780, 840);
    const fill = index % 2 ? '#5a3f85' : '#47336f';
    const arm = drawLine(`M${x + 50} ${y + 90}l34-100l-8-90`, fill, 28);
    return (
      drawCircle(x, y, 46, fill) +
      drawRect(x - 78, y + 40, 156, 460, fill, 60) +
      (index % 3 ? '' : arm)
    );
  }),
];

function drawPainting(random, x) {
  const y = random.pickInteger(280, 360);
  const [first, second, third] = random.pickSeveral(ACCENTS, 3);
  return (
    drawPath(`M${x + 140} 40l210 700h-420z`, '#ffffff55') +
    drawRect(x, y, 280, 360, '#b3825c', 4) +
    drawRect(x + 14, y + 14, 252, 332, '#fffaf2') +
    drawCircle(x + random.pickInteger(100, 180), y + 110, 58, first) +
    drawPath(`M${x + 40} ${y + 320}v-70a62 62 0 0 1 124 0v70z`, second) +
    drawPath(`M${x + 110} ${y + 320}l70-150l62 150z`, `${third}cc`)
  );
}

const drawGallery = random => [
  drawRect(0, 0, 1200, 1200, random.pickOne(WALLS)),
  repeatShape(3, index => drawPainting(random, 90 + index * 370)),
  drawRect(0, 860, 1200, 340, '#dfbf9f'),
  drawRect(0, 846, 1200, 20, '#fff'),
  drawLine('M450 880v70M750 880v70', '#5a4a48', 14),
  drawRect(400, 836, 400, 50, random.pickOne(ACCENTS), 18),
];

export const INDOOR_SCENES = {
  cafe: drawCafe,
  books: drawBooks,
  concert: drawConcert,
  gallery: drawGallery,
};
