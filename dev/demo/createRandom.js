import { createHash } from 'node:crypto';

/** A deterministic generator: the same `seed` gives the same sequence. */
export function createRandom(seed) {
  let counter = 0;

  function nextFraction() {
    const digest = createHash('sha256').update(`${seed}:${counter++}`).digest();
    return digest.readUInt32BE() / 2 ** 32;
  }

  const pickInteger = (min, max) =>
    min + Math.floor(nextFraction() * (max - min + 1));

  return {
    pickInteger,
    pickBoolean: probability => nextFraction() < probability,
    pickOne: items => items[pickInteger(0, items.length - 1)],
    pickSeveral: (items, count) =>
      items
        .map(item => ({ item, rank: nextFraction() }))
        .sort((a, b) => a.rank - b.rank)
        .slice(0, count)
        .map(({ item }) => item),
  };
}
