/**
 * The interface to a push service, handed in as `services.pushGateway`. Without
 * one, the app shows only the reminders that it schedules itself.
 *
 * @typedef {object} PushGateway
 * @property {() => Promise<{ token: string, platform: 'ios' | 'android' }>} register
 *   Returns the token by which the server's `pushSender` reaches this phone.
 *   Called repeatedly, so that a rotated token is picked up.
 * @property {(handler: (message: PushMessage) => void) => () => void} onMessage
 *   Subscribes to incoming messages and returns the unsubscribe function. While
 *   the app is not running there is no handler, and the gateway displays them.
 * @property {() => Promise<void>} unregister
 *   Invalidates the token. It must take effect even if called while offline.
 *
 * @typedef {object} PushMessage
 * @property {string} id A message replaces an earlier one with the same id.
 * @property {'messages' | 'cheers' | 'meetings' | 'events'} kind
 * @property {string} recipientId The member to whom it is addressed.
 * @property {string} title
 * @property {string} body
 * @property {{ screen: string, params?: object }} link The screen that a press opens.
 */
export {};
