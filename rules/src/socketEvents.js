export const MESSAGE_SEND = 'message:send';
export const MESSAGE_ACK = 'message:ack';
export const MESSAGE_NEW = 'message:new';
export const CONVERSATION_READ = 'conversation:read';
export const EVENT_UPDATED = 'event:updated';

/** No payload. The reply of GET /me has changed. */
export const ME_UPDATED = 'me:updated';

/** `{ memberId }`. That member is no longer visible to the recipient. */
export const MEMBER_HIDDEN = 'member:hidden';
