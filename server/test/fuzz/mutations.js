import fc from 'fast-check';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

const EDGE_STRINGS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '\u202e\ufeff', '%', '\\', '../..'],
  ...["<b>'; --", 'a\r\nBcc: b@example.com', '__proto__', 'constructor'],
  ...['0', '-1', '1e9', '2147483648', '9'.repeat(30), 'NaN', 'null'],
  ...['0000-00-00', '0000-01-01', '2027-02-31', '9999-12-31'],
  ...['0001-01-01T00:00', '2027-03-28T24:00', '9999-12-31T23:59'],
  '🌸'.repeat(450),
  '\ufdfa'.repeat(70),
  'x'.repeat(3000),
  NIL_UUID,
];

const EDGE_VALUES = [
  ...EDGE_STRINGS,
  ...[undefined, null, true, 0, -1, 1.5, 2 ** 31 - 1, 2 ** 31, 1e308],
  ...[[], [null], [[]], [NIL_UUID, NIL_UUID], {}, { length: 1e9 }],
  ...[{ toString: 1 }, { valueOf: 1, constructor: 1, toJSON: 1 }],
];

const listNearMisses = value =>
  typeof value === 'string'
    ? [
        value.toUpperCase(),
        ` ${value}\n`,
        `${value}\0`,
        `${value}\ud800`,
        value.slice(0, -1),
        [value, value],
      ]
    : [String(value), [value]];

const isContainer = value => typeof value === 'object' && value !== null;

/** Lists the key path of every value in `value` and of every property of its JSON Schema. */
const listPaths = (value, schema) => {
  const keys = new Set([
    ...Object.keys(isContainer(value) ? value : {}),
    ...Object.keys(schema?.properties ?? {}),
  ]);
  return [...keys].flatMap(key => [
    [key],
    ...listPaths(value?.[key], schema?.properties?.[key]).map(path => [
      key,
      ...path,
    ]),
  ]);
};

const readPath = (value, path) =>
  path.reduce((parent, key) => parent?.[key], value);

const replacePath = (value, [key, ...rest], replacement) =>
  key === undefined
    ? replacement
    : Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
        [key]: replacePath(value?.[key], rest, replacement),
      });

const drawReplacements = (path, validValue, { seed, sampleCount }) => {
  const drawSamples = (arbitrary, numRuns = Math.ceil(sampleCount / 8)) =>
    fc.sample(arbitrary, { seed, numRuns });
  const candidates = [
    ...listNearMisses(validValue),
    ...drawSamples(fc.string({ unit: 'binary' })),
    // Values outside the body become strings in a URL.
    ...(path[0] === 'body'
      ? [...EDGE_VALUES, ...drawSamples(fc.jsonValue())]
      : EDGE_STRINGS),
  ];
  const length = Math.min(sampleCount, candidates.length);
  const [replacements] = drawSamples(
    fc.shuffledSubarray(candidates, { minLength: length, maxLength: length }),
    1,
  );
  return replacements;
};

/**
 * Returns up to `sampleCount` functions for each field. Each replaces only that
 * field of a valid input, so that the rest still passes validation.
 */
export const listMutations = (validInput, schema, { drawSeed, sampleCount }) =>
  listPaths(validInput, schema)
    .filter(path => path.length > 1 || path[0] === 'body')
    .flatMap(path =>
      drawReplacements(path, readPath(validInput, path), {
        seed: drawSeed(),
        sampleCount,
      }).map(replacement => input => replacePath(input, path, replacement)),
    );
