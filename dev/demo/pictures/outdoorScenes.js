import {
  drawCircle,
  drawGradient,
  drawLine,
  drawPath,
  drawRect,
  repeatShape,
} from './shapes.js';

// Each scene returns the shapes of a 1200 × 1200 picture, back to front.

const SKIES = [
  ['#9fd3f0', '#eaf7fb'],
  ['#ffc7b0', '#fff1d6'],
  ['#cdbdf0', '#ffe1e4'],
  ['#a9e0db', '#fdf6dc'],
  ['#f9c0cf', '#ffedd9'],
];
const FOLIAGE = [
  ['#7fbf8e', '#5ea67b', '#a5d29a'],
  ['#f0b45c', '#e08a4e', '#f3cf7a'],
  ['#f7bfd0', '#ef9fb9', '#9fce9f'],
];
const FACADES = [
  '#f6c89f',
  '#f2a8a0',
  '#fbe3a8',
  '#b9d6d2',
  '#d5c3e6',
  '#fdf0e0',
];

const drawCloud = (x, y) =>
  drawPath(
    `M${x} ${y}a36 36 0 0 1 20-68a62 62 0 0 1 118-8a40 40 0 0 1 22 76z`,
    '#ffffffcc',
  );

function drawSky(random) {
  const sunX = random.pickOne([260, 330, 880, 940]);
  const sunY = random.pickInteger(190, 320);
  return [
    drawGradient(...random.pickOne(SKIES)),
    drawCircle(sunX, sunY, 110, '#ffffff44'),
    drawCircle(sunX, sunY, 72, '#fff7d9'),
    drawCloud(1120 - sunX, random.pickInteger(180, 330)),
    drawCloud(random.pickInteger(300, 700), random.pickInteger(110, 160)),
  ].join('');
}

const drawPeak = (x, y, fill) =>
  drawPath(`M${x} ${y}l560 700h-1120z`, fill) +
  drawPath(`M${x} ${y}l96 120l-52-22l-34 44l-44-46l-62 24z`, '#fff') +
  drawPath(`M${x} ${y}l560 700h-470z`, '#2a2a6018');

const drawFir = (x, y, fill) =>
  drawPath(
    `M${x} ${y}l44 80h-20l40 76h-24l40 80h-160l40-80h-24l40-76h-20z`,
    fill,
  );

const drawMountains = random => [
  drawSky(random),
  repeatShape(4, index =>
    drawPeak(40 + index * 370, random.pickInteger(360, 470), '#aab6dc'),
  ),
  repeatShape(3, index =>
    drawPeak(230 + index * 380, random.pickInteger(420, 560), '#8798c6'),
  ),
  drawPath('M0 820q300-120 620-10t580-40V1200H0z', '#9ccb9b'),
  repeatShape(9, index =>
    drawFir(
      index * 150,
      random.pickInteger(690, 780),
      index % 2 ? '#4f927a' : '#3f7f6d',
    ),
  ),
  drawPath('M0 940q400-70 700-10t500-20V1200H0z', '#7db688'),
];

const drawBoat = (x, y) =>
  drawPath(`M${x} ${y - 12}v-170l96 170zm-12 0v-130l-62 130z`, '#fff') +
  drawPath(`M${x - 84} ${y}h190l-36 36h-124z`, '#d9605f');

const drawLake = random => [
  drawSky(random),
  repeatShape(4, index =>
    drawPeak(90 + index * 340, random.pickInteger(400, 490), '#b3bfe0'),
  ),
  drawPath('M0 600q200-70 460 50q420-110 740-40v90H0z', '#86b99d'),
  drawRect(
    0,
    680,
    1200,
    520,
    random.pickOne(['#7fc4dc', '#83cfcf', '#8db8e3']),
  ),
  repeatShape(22, index =>
    drawRect(
      random.pickInteger(0, 1100),
      705 + index * 22,
      random.pickInteger(70, 170),
      7,
      '#ffffff66',
      4,
    ),
  ),
  drawBoat(random.pickInteger(230, 290), 720),
  drawBoat(random.pickInteger(900, 950), 790),
];

function drawHouse(random, x) {
  const y = random.pickInteger(450, 620);
  return (
    drawPath(
      `M${x - 6} ${y}l${random.pickOne(['81-120l81 120', '30-70h102l30 70'])}z`,
      random.pickOne(['#c9695a', '#a85c5c', '#6fa39a']),
    ) +
    drawRect(x, y, 150, 960 - y, random.pickOne(FACADES)) +
    drawRect(x + 142, y, 8, 960 - y, '#00000012') +
    repeatShape(8, index =>
      drawRect(
        x + 28 + (index % 2) * 58,
        y + 32 + Math.floor(index / 2) * 84,
        32,
        50,
        '#5b6b9066',
        8,
      ),
    )
  );
}

const drawCity = random => [
  drawSky(random),
  repeatShape(8, index => drawHouse(random, index * 150)),
  repeatShape(13, index =>
    drawCircle(
      index * 100,
      950,
      random.pickInteger(44, 74),
      index % 2 ? '#7fbf8e' : '#68ad82',
    ),
  ),
  drawRect(0, 950, 1200, 250, '#e6dcd6'),
];

const drawTree = (x, y, fill) =>
  drawCircle(x, y, 115, fill) +
  drawCircle(x - 75, y + 85, 85, fill) +
  drawCircle(x + 75, y + 80, 92, fill) +
  drawLine(
    `M${x} ${y + 60}V850M${x} ${y + 190}l52-70M${x} ${y + 150}l-44-54`,
    '#8a6552',
    18,
  );

function drawPark(random) {
  const foliage = random.pickOne(FOLIAGE);
  return [
    drawSky(random),
    drawPath('M0 720q300-110 600-20t600-30V1200H0z', '#c5e2ab'),
    repeatShape(6, index =>
      drawTree(
        20 + index * 235,
        random.pickInteger(400, 540),
        foliage[index % 3],
      ),
    ),
    drawPath('M0 840q600-70 1200 0V1200H0z', '#a2d094'),
    repeatShape(40, index =>
      drawCircle(
        index * 30,
        random.pickInteger(860, 1180),
        8,
        index % 2 ? '#fff' : '#ffe28a',
      ),
    ),
  ];
}

export const OUTDOOR_SCENES = {
  mountains: drawMountains,
  lake: drawLake,
  city: drawCity,
  park: drawPark,
};
