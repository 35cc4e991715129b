import { array, mixed, number, string } from 'yup';

/** A URL whose scheme is one of `schemes`. */
export const defineUrlSetting = (schemes = ['http', 'https']) =>
  string().test({
    message: ({ path }) =>
      `${path} must be a URL with the scheme ${schemes.join(' or ')}`,
    skipAbsent: true,
    test: value =>
      URL.canParse(value) &&
      schemes.includes(new URL(value).protocol.slice(0, -1)),
  });

export const defineIntegerSetting = () =>
  number()
    .typeError(({ path }) => `${path} must be an integer`)
    .integer();

/** A comma-separated list of `itemSchema` values. */
export const defineListSetting = itemSchema =>
  array(itemSchema).transform((_value, text) =>
    text
      .split(',')
      .map(item => item.trim())
      .filter(Boolean),
  );

export const defineJsonObjectSetting = () =>
  mixed(value => value.constructor === Object)
    .transform(text => {
      try {
        return JSON.parse(text);
      } catch {
        return text;
      }
    })
    .typeError(({ path }) => `${path} must be a JSON object`);

/** Makes each of `fields` required as soon as one of them is set. */
export const requireTogether = fields =>
  Object.fromEntries(
    Object.entries(fields).map(([name, schema]) => [
      name,
      schema.test({
        message: `${name} is required with this store's other settings`,
        test: (value, { parent }) =>
          Boolean(value) || Object.keys(fields).every(other => !parent[other]),
      }),
    ]),
  );
