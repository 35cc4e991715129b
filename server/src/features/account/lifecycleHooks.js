/**
 * What each lower-tier feature does when something happens to a member. Every
 * hook is optional, and all but `exportData` run in the caller's transaction.
 *
 * - `exportData(context, memberId)`: returns properties for her data export.
 * - `handleBlock(context, blockerId, blockedId)`: both members are locked.
 * - `withdrawMember(context, memberId, status)`: she was suspended or deleted.
 * - `eraseData(context, memberId)`: erases what foreign-key cascades do not.
 * - `reportTargets[targetType]`:
 *   - `captureSnapshot(context, viewer, targetId)` returns `{ authorId, title?,
 *     text, photos }`, or undefined when the viewer may not see the target.
 *   - `removeContent(context, targetId)` takes down actioned content.
 */
import { chatLifecycle } from '../chat/lifecycle.js';
import { cheerLifecycle } from '../cheers/lifecycle.js';
import { discoverLifecycle } from '../discover/lifecycle.js';
import { eventLifecycle } from '../events/lifecycle.js';
import { meetingLifecycle } from '../meetings/lifecycle.js';
import { mumLifecycle } from '../mums/lifecycle.js';
import { notificationLifecycle } from '../notifications/lifecycle.js';
import { purchaseLifecycle } from '../purchases/lifecycle.js';

// Higher tiers come first, because their hooks call into lower ones.
const LIFECYCLES = [
  discoverLifecycle,
  cheerLifecycle,
  eventLifecycle,
  mumLifecycle,
  meetingLifecycle,
  chatLifecycle,
  purchaseLifecycle,
  notificationLifecycle,
];

/** Calls `hookName` on each feature in turn and returns the results. */
export const runLifecycleHooks = async (hookName, context, ...args) => {
  const results = [];
  for (const lifecycle of LIFECYCLES) {
    results.push(await lifecycle[hookName]?.(context, ...args));
  }
  return results;
};

/** Returns the feature's `reportTargets[targetType]`, or undefined for 'user'. */
export const findReportTarget = targetType =>
  LIFECYCLES.map(lifecycle => lifecycle.reportTargets?.[targetType]).find(
    Boolean,
  );
