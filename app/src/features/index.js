import { chatFeature } from './chat/feature';
import { cheersFeature } from './cheers/feature';
import { discoverFeature } from './discover/feature';
import { eventsFeature } from './events/feature';
import { meFeature } from './me/feature';
import { meetingsFeature } from './meetings/feature';
import { mumsFeature } from './mums/feature';
import { notificationsFeature } from './notifications/feature';
import { safetyFeature } from './safety/feature';
import { shopFeature } from './shop/feature';

/**
 * What a member with a profile can use, in tab order. A feature may have:
 * - `tab`: `{ name, component, useBadgeCount }`;
 * - `screens`: stack screens, `[{ name, component, options }]`;
 * - `Overlay`: a component mounted beside the navigator;
 * - `start(session)`: begins background work and returns its stop function;
 * - `countUnsentMessages(session)`: how many messages a sign-out would discard;
 * - `beforeSignOut(session)`: runs while the tokens are still valid.
 */
export const FEATURES = [
  discoverFeature,
  cheersFeature,
  chatFeature,
  eventsFeature,
  meFeature,
  meetingsFeature,
  mumsFeature,
  notificationsFeature,
  safetyFeature,
  shopFeature,
];
