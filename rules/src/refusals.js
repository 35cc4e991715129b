/** A refusal's wire `code`, HTTP `status` and default user-facing `message`. */
export const defineRefusal = (code, status, message) => ({
  code,
  status,
  message,
});

export const INVALID = defineRefusal(
  'invalid',
  400,
  'Please check what you entered.',
);
export const UNAUTHORIZED = defineRefusal(
  'unauthorized',
  401,
  'Please sign in again.',
);
export const FORBIDDEN = defineRefusal(
  'forbidden',
  403,
  'You can’t do that here.',
);
export const UNVERIFIED = defineRefusal(
  'unverified',
  403,
  'This opens once our team has verified your profile.',
);
export const SUSPENDED = defineRefusal(
  'suspended',
  403,
  'Your account is suspended.',
);
export const PREMIUM_REQUIRED = defineRefusal(
  'premium_required',
  403,
  'This is part of Premium.',
);
export const BLOCKED = defineRefusal(
  'blocked',
  403,
  'You can no longer send messages in this chat.',
);
export const DAILY_CAP = defineRefusal(
  'daily_cap',
  403,
  'Daily cheers used up',
);
export const NOT_FOUND = defineRefusal(
  'not_found',
  404,
  'This is no longer available.',
);
export const PROFILE_REQUIRED = defineRefusal(
  'profile_required',
  404,
  'Please set up your profile first.',
);
export const CONFLICT = defineRefusal(
  'conflict',
  409,
  'This has changed in the meantime. Please take another look.',
);
export const EVENT_FULL = defineRefusal(
  'event_full',
  409,
  'This event is full.',
);
export const TOO_LARGE = defineRefusal(
  'too_large',
  413,
  'That is too large to send.',
);
export const RATE_LIMITED = defineRefusal(
  'rate_limited',
  429,
  'That was a lot at once. Please try again in a moment.',
);
export const SERVER_ERROR = defineRefusal(
  'server_error',
  500,
  'Something went wrong on our side. Please try again.',
);
export const UNAVAILABLE = defineRefusal(
  'unavailable',
  503,
  'This isn’t available right now. Please try again later.',
);
