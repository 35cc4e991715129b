import {
  defineBoolean,
  defineId,
  defineObject,
  pageQuerySchema,
} from './fields.js';

export const SKIP_DURATION_DAYS = 30;
export const RADIUS_STEP_KM = 5;

/** The `memberCount` of an alternative city stops at this value. */
export const MAX_COUNTED_MEMBERS = 50;

// A profile's `relationship` to the viewer.
export const RELATIONSHIP_NONE = 'none';
export const RELATIONSHIP_SELF = 'self';
export const RELATIONSHIP_CHEER_SENT = 'cheer_sent';
export const RELATIONSHIP_CHEER_RECEIVED = 'cheer_received';
export const RELATIONSHIP_FRIEND = 'friend';

const searchFields = { mumsOnly: defineBoolean().default(false) };

export const searchQuerySchema = defineObject(searchFields);
export const searchPageQuerySchema = pageQuerySchema.shape(searchFields);

export const skipSchema = defineObject({ userId: defineId().required() });
