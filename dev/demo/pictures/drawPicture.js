import sharp from 'sharp';
import { createRandom } from '../createRandom.js';
import { drawFigure } from './figure.js';
import { INDOOR_SCENES } from './indoorScenes.js';
import { OUTDOOR_SCENES } from './outdoorScenes.js';

const SCENES = { ...OUTDOOR_SCENES, ...INDOOR_SCENES };

export const SCENE_NAMES = Object.keys(SCENES);

export const PORTRAIT_SIZE = { width: 900, height: 1200 };
export const LANDSCAPE_SIZE = { width: 1200, height: 800 };

function placeFigure(person, random) {
  const scale = random.pickInteger(72, 80) / 100;
  const direction = random.pickOne([1, -1]);
  const transform = `translate(600 1230) rotate(${random.pickInteger(-3, 3)}) scale(${scale * direction} ${scale}) translate(-480 -1500)`;
  return `<g transform="${transform}">${drawFigure(person, random)}</g>`;
}

/**
 * Draws `scene` as SVG, with `person` (`{ seed, age }`) in front if given.
 * The same arguments always give the same picture.
 */
export function drawPicture({ seed, scene, person, width, height }) {
  const random = createRandom(seed);
  const svg = [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 1200 1200" preserveAspectRatio="xMidYMid slice">`,
    ...SCENES[scene](random),
    person ? placeFigure(person, random) : '',
    '</svg>',
  ].join('');
  return Buffer.from(svg);
}

export const renderJpeg = svg => sharp(svg).jpeg({ quality: 90 }).toBuffer();
