import { createAvatar } from '@dicebear/core';
import * as lorelei from '@dicebear/lorelei';
import { createRandom } from '../createRandom.js';
import { drawCircle, drawLine, drawPath, repeatShape } from './shapes.js';

const toVariants = (prefix, numbers) =>
  numbers.map(number => prefix + String(number).padStart(2, '0'));

const FACE_VARIANTS = {
  hair: toVariants(
    'variant',
    [13, 14, 15, 16, 18, 19, 21, 23, 24, 29, 32, 35, 42, 48],
  ),
  head: toVariants('variant', [2, 4]),
  eyes: toVariants('variant', [2, 4, 6, 11, 21]),
  eyebrows: toVariants('variant', [5, 7, 9]),
  nose: toVariants('variant', [2, 3, 4, 6]),
  glasses: toVariants('variant', [1, 3, 4]),
};
const MOUTHS = toVariants('happy', [1, 3, 5]);

const DARK_HAIR = ['2b2024', '3d2a26', '53332a'];
const ANY_HAIR = [
  ...DARK_HAIR,
  '7a4a2e',
  '9a6236',
  'b5532f',
  'd9a552',
  'e3bd74',
];
const COMPLEXIONS = [
  { skinColor: ['fbdcc6', 'f8d2b8'], hairColor: ANY_HAIR },
  { skinColor: ['fbdcc6', 'f5c9ab'], hairColor: ANY_HAIR },
  { skinColor: ['f2c3a0', 'edb992'], hairColor: ANY_HAIR },
  { skinColor: ['e3aa80', 'd69a6e'], hairColor: DARK_HAIR },
  { skinColor: ['c2855c', 'a86d4a'], hairColor: DARK_HAIR },
];
const GREY_HAIR_AGE = 58;

const CLOTHING_COLORS = [
  '#d9534f',
  '#e8a33d',
  '#2f7f79',
  '#38598f',
  '#8a4f9e',
  '#e58aa0',
  '#5b8a52',
  '#c4623f',
  '#34384a',
  '#6fa8d6',
];

// Coordinates are those of the 980-unit head, whose neck ends at y = 910.
const TORSO =
  'M330 812C270 850 150 858 104 960C66 1050 50 1250 40 1500H890C884 1250 872 1050 836 960C792 856 680 842 612 806z';

const CLOTHING_PATTERNS = [
  // Stripes
  () =>
    repeatShape(9, index =>
      drawLine(`M0 ${880 + index * 68}q470 110 940 0`, '#fffaf2', 22),
    ),
  // Dots
  () =>
    repeatShape(77, index =>
      drawCircle(
        (index % 11) * 90 + (Math.floor(index / 11) % 2) * 45,
        880 + Math.floor(index / 11) * 85,
        11,
        '#fffaf2cc',
      ),
    ),
  // An open jacket
  () =>
    drawPath('M300 820h340q-30 300 10 680H310q30-380-10-680z', '#fffaf2') +
    drawPath(
      'M300 820l-76 130l56 30l-30 50l66 130zM640 820l76 130l-56 30l30 50l-62 130z',
      '#00000026',
    ),
  // A necklace
  () =>
    drawLine('M340 860q40 150 140 170q96-20 124-170', '#f7d58a', 7) +
    drawCircle(480, 1046, 20, '#f7d58a'),
  // A ribbed jumper
  () =>
    repeatShape(21, index =>
      drawLine(`M${50 + index * 42} 800v700`, '#00000014', 10),
    ) + drawLine('M284 842c40 104 350 104 380-10', '#ffffff55', 44),
];

/**
 * Draws a woman from the waist up. `seed` and `age` fix her face and hair;
 * `random` chooses her expression and clothes for this picture.
 */
export function drawFigure({ seed, age }, random) {
  const faceRandom = createRandom(`face:${seed}`);
  const variants = { ...FACE_VARIANTS, ...faceRandom.pickOne(COMPLEXIONS) };
  const head = createAvatar(lorelei, {
    ...Object.fromEntries(
      Object.entries(variants).map(([name, values]) => [
        name,
        [faceRandom.pickOne(values)],
      ]),
    ),
    ...(age >= GREY_HAIR_AGE && { hairColor: ['b9b4b8'] }),
    seed,
    size: 980,
    mouth: [random.pickOne(MOUTHS)],
    mouthColor: ['7d1f30'],
    eyesColor: ['24161a'],
    earringsColor: ['f2bf5e'],
    beardProbability: 0,
    earringsProbability: 55,
    frecklesProbability: 10,
    glassesProbability: 15,
    hairAccessoriesProbability: 0,
  });

  return [
    `<clipPath id="torso">${drawPath(TORSO, '#000')}</clipPath>`,
    drawPath(TORSO, random.pickOne(CLOTHING_COLORS)),
    `<g clip-path="url(#torso)">${random.pickOne(CLOTHING_PATTERNS)()}</g>`,
    drawLine(
      `${TORSO}M214 1120q-8 200 0 380M724 1120q8 200 0 380`,
      '#1c1416',
      9,
    ),
    head.toString(),
  ].join('');
}
