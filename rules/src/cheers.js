import { defineId, defineObject } from './fields.js';

export const CHEER_SENT = 'sent';
export const CHEER_RETURNED = 'returned';
export const CHEER_DISMISSED = 'dismissed';

/** The columns of a hidden sender's `blur`, which lists its colours row by row. */
export const BLUR_COLUMN_COUNT = 3;

/** Socket event with no payload. The recipient's lists of cheers have changed. */
export const CHEERS_UPDATED = 'cheers:updated';

/** Socket event `{ memberId }`. The recipient has cheered that member. */
export const CHEER_CREATED = 'cheer:created';

/** Socket event `{ conversationId, member }`. That member returned the recipient's cheer. */
export const FRIEND_NEW = 'friend:new';

export const cheerSchema = defineObject({ toUserId: defineId().required() });
