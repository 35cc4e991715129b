/**
 * Sends push notifications through `context.pushSender`, an optional service:
 *
 * `sendPush({ token, platform, message })` delivers `message` to the phone's
 * PushGateway and resolves to `{ isTokenExpired }`. `message` is `{ id, kind,
 * recipientId, title, body, link }`.
 */
import { DEFAULT_NOTIFICATION_SETTINGS } from '@amikina/rules/notifications';
import { normalizeLine, truncateText } from '@amikina/rules/text';
import { isVisibleMember } from '../../access/members.js';
import { definePreparedQuery } from '../../database/preparedQuery.js';
import { runAfterCommit } from '../../database/transaction.js';
import { deletePushToken } from './pushTokens.js';

const MAX_PREVIEW_LENGTH = 160;

const pendingDeliveries = new Set();

const selectSettings = eb =>
  Object.entries(DEFAULT_NOTIFICATION_SETTINGS).map(([key, defaultValue]) =>
    eb.fn.coalesce(`notificationSettings.${key}`, eb.lit(defaultValue)).as(key),
  );

/** One row for each registered phone, with its member's settings. */
const fetchRecipients = definePreparedQuery('push_recipients', (db, param) =>
  db
    .selectFrom('members')
    .innerJoin('sessions', 'sessions.accountId', 'members.id')
    .innerJoin('pushTokens', 'pushTokens.sessionId', 'sessions.id')
    .leftJoin(
      'notificationSettings',
      'notificationSettings.memberId',
      'members.id',
    )
    .select(['members.id', 'pushTokens.token', 'pushTokens.platform'])
    .select(selectSettings)
    .where(eb => eb('members.id', '=', eb.fn.any(param('memberIds', 'uuid[]'))))
    .where(isVisibleMember(param('actorId', 'uuid'))),
);

const sendPush = async (context, recipient, notification) => {
  const { id, kind, title, body, preview, link } = notification;
  const { isTokenExpired } = await context.pushSender.sendPush({
    token: recipient.token,
    platform: recipient.platform,
    message: {
      id,
      kind,
      recipientId: recipient.id,
      title,
      body:
        recipient.previews && preview
          ? truncateText(normalizeLine(preview), MAX_PREVIEW_LENGTH)
          : body,
      link,
    },
  });
  if (isTokenExpired) {
    await deletePushToken(context, recipient.token);
  }
};

const deliverNotification = async (context, memberIds, notification) => {
  const logFailure = err => context.log.warn({ err }, 'Push delivery failed');
  try {
    const { kind, actorId = null } = notification;
    const recipients = await fetchRecipients(context, { memberIds, actorId });
    await Promise.all(
      recipients
        .filter(recipient => recipient[kind])
        .map(recipient =>
          sendPush(context, recipient, notification).catch(logFailure),
        ),
    );
  } catch (error) {
    logFailure(error);
  }
};

/**
 * Pushes `notification` to the phones of the active members in `memberIds` who
 * have its kind turned on. Delivery starts after the current transaction
 * commits and runs in the background.
 *
 * `notification` is `{ kind, id, title, body, link, preview?, actorId? }`. On the
 * phone it replaces an earlier one with the same `id`. `preview` is text that a
 * member wrote; it replaces `body` for recipients who have previews on. Members
 * with a block to or from `actorId` are skipped.
 */
export const notifyMembers = (context, memberIds, notification) => {
  if (!context.pushSender || memberIds.length === 0) {
    return;
  }
  runAfterCommit(context, committedContext => {
    const delivery = deliverNotification(
      committedContext,
      memberIds,
      notification,
    ).finally(() => pendingDeliveries.delete(delivery));
    pendingDeliveries.add(delivery);
  });
};

/** Resolves when the deliveries that have started are finished. */
export const waitForPushDeliveries = () => Promise.all(pendingDeliveries);
