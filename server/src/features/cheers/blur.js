import { computeSignature } from '../../signatures.js';
import { COLOR_GRID } from '../photos/encodePhoto.js';

const CELL_COUNT = COLOR_GRID.width * COLOR_GRID.height;
const QUANTIZATION_STEP = 32;
const TINT_WEIGHT = 0.3;
const NEUTRAL_GRID = Buffer.alloc(CELL_COUNT * COLOR_GRID.channels, 192);

const toHexColor = channels => `#${Buffer.from(channels).toString('hex')}`;

const distortChannel = (value, tint) =>
  (1 - TINT_WEIGHT) * (value - (value % QUANTIZATION_STEP)) +
  TINT_WEIGHT * tint;

/**
 * Returns the colours that stand for the hidden sender of `cheerId`. A plain
 * reduction of her photo could be recomputed from the photos in the stack, so
 * the cells of `colorGrid` are quantized, tinted and shuffled by a keyed hash
 * of the cheer's id.
 */
export const createBlur = (context, cheerId, colorGrid) => {
  const grid = colorGrid ?? NEUTRAL_GRID;
  const hash = Buffer.from(
    computeSignature(context, 'cheer-blur', cheerId),
    'base64url',
  );
  const tint = [...hash.subarray(-COLOR_GRID.channels)];
  return Array.from({ length: CELL_COUNT }, (_value, cellIndex) => cellIndex)
    .sort((first, second) => hash[first] - hash[second])
    .map(cellIndex =>
      toHexColor(
        tint.map((tintValue, channelIndex) =>
          distortChannel(
            grid[cellIndex * COLOR_GRID.channels + channelIndex],
            tintValue,
          ),
        ),
      ),
    );
};
