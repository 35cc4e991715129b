import { randomBytes, randomUUID } from 'node:crypto';
import { DAY_MS } from '@amikina/rules/durations';
import { UUID_PATTERN } from '@amikina/rules/fields';
import { UNAUTHORIZED } from '@amikina/rules/refusals';
import { sql } from 'kysely';
import {
  disconnectRoom,
  getMemberRoom,
  getSessionRoom,
} from '../../realtime/rooms.js';
import { Refusal } from '../../Refusal.js';
import { computeSignature } from '../../signatures.js';
import { signAccessToken } from './accessTokens.js';

const SESSION_IDLE_TIMEOUT_MS = 180 * DAY_MS;

const hashToken = (context, refreshToken) =>
  computeSignature(context, 'refresh-hash', refreshToken);
const getIdleCutoff = ({ clock }) =>
  new Date(clock.now() - SESSION_IDLE_TIMEOUT_MS);

const presentTokens = (context, { accountId, sessionId, refreshToken }) => ({
  accountId,
  refreshToken,
  accessToken: signAccessToken(context, { memberId: accountId, sessionId }),
});

export const startSession = async (context, accountId) => {
  const sessionId = randomUUID();
  const refreshToken = `${sessionId}.${randomBytes(32).toString('base64url')}`;
  await context.db
    .insertInto('sessions')
    .values({
      id: sessionId,
      accountId,
      tokenHash: hashToken(context, refreshToken),
      refreshedAt: context.clock.now(),
    })
    .execute();
  return {
    sessionId,
    ...presentTokens(context, { accountId, sessionId, refreshToken }),
  };
};

export const endSession = async (context, sessionId) => {
  await context.db.deleteFrom('sessions').where('id', '=', sessionId).execute();
  disconnectRoom(context, getSessionRoom(sessionId));
};

export const endAllSessions = async (context, accountId) => {
  await context.db
    .deleteFrom('sessions')
    .where('accountId', '=', accountId)
    .execute();
  disconnectRoom(context, getMemberRoom(accountId));
};

/**
 * Exchanges `refreshToken` for its successor. The successor is derived from the
 * token, so repeating a request whose reply was lost gives the same one. A
 * token older than the previous one ends the session.
 */
export const refreshSession = async (context, refreshToken) => {
  const [sessionId] = refreshToken.split('.');
  if (!UUID_PATTERN.test(sessionId)) {
    throw new Refusal(UNAUTHORIZED);
  }
  const presentedHash = hashToken(context, refreshToken);
  const successor = `${sessionId}.${computeSignature(context, 'refresh-successor', refreshToken)}`;
  const session = await context.db
    .updateTable('sessions')
    .set({
      previousTokenHash: presentedHash,
      tokenHash: hashToken(context, successor),
      refreshedAt: context.clock.now(),
    })
    .where('id', '=', sessionId)
    .where(sql`${presentedHash} in (token_hash, previous_token_hash)`)
    .where('refreshedAt', '>', getIdleCutoff(context))
    .returning('accountId')
    .executeTakeFirst();
  if (!session) {
    await endSession(context, sessionId);
    throw new Refusal(UNAUTHORIZED);
  }
  return presentTokens(context, {
    accountId: session.accountId,
    sessionId,
    refreshToken: successor,
  });
};

export const sweepSessions = context =>
  context.db
    .deleteFrom('sessions')
    .where('refreshedAt', '<=', getIdleCutoff(context))
    .execute();
