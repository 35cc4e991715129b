/** The chat functions that other features call. */
export { updateMeetSuggestion } from './changeMessage.js';
export {
  addConversationMember,
  createEventConversation,
  deleteConversation,
  openDirectConversation,
  removeConversationMember,
  updateEventConversation,
} from './membership.js';
export { postNotice } from './notices.js';
export {
  findSentMessage,
  getWritableConversation,
  sendMessage,
} from './sendMessage.js';
