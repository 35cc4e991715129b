import { defineId, defineObject, defineText } from './fields.js';
import { defineRefusal } from './refusals.js';

export const MIN_TOPIC_LENGTH = 3;
export const MAX_TOPIC_LENGTH = 80;
export const MAX_POST_LENGTH = 2000;

/** A thread's `replyCount` stops at this value, which means "or more". */
export const MAX_REPLY_COUNT = 100;

export const MUMS_ONLY = defineRefusal(
  'mums_only',
  403,
  'The Mums corner opens when “I am a mum” is on in your profile.',
);

const postText = defineText({ maxLength: MAX_POST_LENGTH, isMultiline: true });

/** The body of POST /mum-posts. */
export const newThreadSchema = defineObject({
  clientId: defineId(),
  topic: defineText({
    minLength: MIN_TOPIC_LENGTH,
    maxLength: MAX_TOPIC_LENGTH,
  }).required('Enter a topic.'),
  text: postText.required('Write your post.'),
});

/** The body of POST /mum-posts/:id/replies. */
export const newReplySchema = defineObject({
  clientId: defineId(),
  text: postText.required('Write your reply.'),
});
