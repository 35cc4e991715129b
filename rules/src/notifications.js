import {
  defineBoolean,
  defineEnum,
  defineObject,
  defineString,
} from './fields.js';

export const NOTIFY_MESSAGES = 'messages';
export const NOTIFY_CHEERS = 'cheers';
export const NOTIFY_MEETINGS = 'meetings';
export const NOTIFY_EVENTS = 'events';

/** One switch for each kind of notification, and one for message previews. */
export const DEFAULT_NOTIFICATION_SETTINGS = {
  [NOTIFY_MESSAGES]: true,
  [NOTIFY_CHEERS]: true,
  [NOTIFY_MEETINGS]: true,
  [NOTIFY_EVENTS]: true,
  previews: false,
};

export const notificationSettingsSchema = defineObject(
  Object.fromEntries(
    Object.keys(DEFAULT_NOTIFICATION_SETTINGS).map(key => [
      key,
      defineBoolean(),
    ]),
  ),
);

const INVALID_TOKEN_MESSAGE = 'This is not a valid push token.';

export const pushRegistrationSchema = defineObject({
  token: defineString(INVALID_TOKEN_MESSAGE)
    .required(INVALID_TOKEN_MESSAGE)
    .matches(/^[!-~]{1,2048}$/, INVALID_TOKEN_MESSAGE),
  platform: defineEnum(['ios', 'android']).required(
    'Choose one of: ios, android.',
  ),
});
