import { MAX_REPLY_COUNT } from '@amikina/rules/mums';
import { formatCount } from '../../utils/text';

export const formatReplyCount = replyCount => {
  if (replyCount === 0) {
    return 'No replies yet';
  }
  return replyCount >= MAX_REPLY_COUNT
    ? `${MAX_REPLY_COUNT}+ replies`
    : formatCount(replyCount, 'reply', 'replies');
};

// A post's topic and text are empty once its author has deleted her account.
export const getTopic = thread => thread.topic || 'Deleted topic';

export const getPostText = post => post.text || 'This post was deleted.';
