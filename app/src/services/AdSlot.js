/**
 * The interface to an ad vendor: a component injected as `services.AdSlot`.
 * Without it the app shows no banner. It fills the width of its parent, is
 * `AD_SLOT_HEIGHT` points high, and receives no data about the member.
 *
 * @typedef {object} AdSlotProps
 * @property {'discover' | 'events'} placement
 * @property {() => void} onUnavailable Called when there is no ad to show. The
 *   banner is then removed until its tab is opened again.
 */

export const AD_SLOT_HEIGHT = 50;
