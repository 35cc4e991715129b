/**
 * Sends push notifications through `context.pushSender`, an optional service:
 *
 * `sendPush({ token, platform, message })` delivers `message` to the phone's
 * PushGateway and resolves to `{ isTokenExpired }`. `message` is `{ id, kind,
 * recipientId, title, body, link }`.
 */
import { DEFAULT_NOTIFICATION_SETTINGS } from '@amikina/rules/notifications';
import { normalizeLine, truncateText } from '@amikina/rules/text';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { isVisibleMember } from '../../access/members.js';
import { defineBatchedLookup } from '../../database/batchedLookup.js';
import { runAfterCommit } from '../../database/transaction.js';
import { deletePushToken } from './pushTokens.js';

const MAX_PREVIEW_LENGTH = 160;

const pendingDeliveries = new Set();

const selectSettings = eb =>
  Object.entries(DEFAULT_NOTIFICATION_SETTINGS).map(([key, defaultValue]) =>
    eb.fn.coalesce(`notificationSettings.${key}`, eb.lit(defaultValue)).as(key),
  );

/** A member's settings and her registered `phones`. */
const findRecipient = defineBatchedLookup(
  'push_recipient',
  ['memberId', 'actorId'],
  (db, { memberId, actorId }) =>
    db
      .selectFrom('members')
      .leftJoin(
        'notificationSettings',
        'notificationSettings.memberId',
        'members.id',
      )
      .select([
        'members.id',
        jsonArrayFrom(
          db
            .selectFrom('sessions')
            .innerJoin('pushTokens', 'pushTokens.sessionId', 'sessions.id')
            .select(['pushTokens.token', 'pushTokens.platform'])
            .where('sessions.accountId', '=', memberId),
        ).as('phones'),
      ])
      .select(selectSettings)
      .where('members.id', '=', memberId)
      .where(isVisibleMember(actorId)),
);

const sendPush = async (context, recipient, phone, notification) => {
  const { id, kind, title, body, preview, link } = notification;
  const { isTokenExpired } = await context.pushSender.sendPush({
    token: phone.token,
    platform: phone.platform,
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
    await deletePushToken(context, phone.token);
  }
};

const deliverNotification = async (context, memberId, notification) => {
  const logFailure = err => context.log.warn({ err }, 'Push delivery failed');
  const { kind, actorId = null } = notification;
  const recipient = await findRecipient(context, { memberId, actorId }).catch(
    logFailure,
  );
  if (recipient?.[kind]) {
    await Promise.all(
      recipient.phones.map(phone =>
        sendPush(context, recipient, phone, notification).catch(logFailure),
      ),
    );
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
    for (const memberId of new Set(memberIds)) {
      const delivery = deliverNotification(
        committedContext,
        memberId,
        notification,
      ).finally(() => pendingDeliveries.delete(delivery));
      pendingDeliveries.add(delivery);
    }
  });
};

/** Resolves when the deliveries that have started are finished. */
export const waitForPushDeliveries = () => Promise.all(pendingDeliveries);
