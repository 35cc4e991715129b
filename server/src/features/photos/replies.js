import { DAY_MS } from '@amikina/rules/durations';
import { describeObject, INTEGER, STRING } from '../../http/replySchemas.js';
import { computeSignature, isValidSignature } from '../../signatures.js';

const URL_LIFETIME_DAYS = 7;

export const photoReply = describeObject({
  id: STRING,
  url: STRING,
  cardUrl: STRING,
  thumbnailUrl: STRING,
  width: INTEGER,
  height: INTEGER,
});

const getEpochDay = ({ clock }) => Math.floor(clock.now() / DAY_MS);

/**
 * Turns a stored reference `{ id, width, height }` (or null) into a
 * `photoReply`. The URLs stay the same for a UTC day, so that they can be cached.
 */
export const presentPhoto = (context, photo) => {
  if (!photo) {
    return null;
  }
  const { id, width, height } = photo;
  const expires = getEpochDay(context) + URL_LIFETIME_DAYS;
  const baseUrl = `${context.config.PUBLIC_URL}/photos/${id}`;
  const query = `expires=${expires}&signature=${computeSignature(context, 'photo', `${id}:${expires}`)}`;
  return {
    id,
    width,
    height,
    url: `${baseUrl}/full?${query}`,
    cardUrl: `${baseUrl}/card?${query}`,
    thumbnailUrl: `${baseUrl}/thumbnail?${query}`,
  };
};

export const isValidPhotoUrl = (context, { id, expires, signature }) =>
  Number(expires) >= getEpochDay(context) &&
  isValidSignature(context, 'photo', `${id}:${expires}`, signature);
