import { randomBytes } from 'node:crypto';
import { HOUR_MS } from '@amikina/rules/durations';
import { UNAUTHORIZED } from '@amikina/rules/refusals';
import { Refusal } from '../../Refusal.js';
import { computeSignature } from '../../signatures.js';
import { issueCode, redeemCode } from '../sign-in/challenges.js';
import { sendCode } from '../sign-in/codeDelivery.js';
import { isModerator } from './moderators.js';

export const MODERATOR_SESSION_LIFETIME_MS = 12 * HOUR_MS;

export const MODERATOR_PURPOSE = 'moderator';
// Other addresses get a code that is never sent, so that their replies are the same.
const UNKNOWN_ADDRESS_PURPOSE = 'unknown-moderator';

const hashToken = (context, token) =>
  computeSignature(context, 'moderator-session', token);

export const requestModeratorCode = async (context, email) => {
  const { resendAfterSeconds } = (await isModerator(context, email))
    ? await sendCode(context, { purpose: MODERATOR_PURPOSE, email })
    : await issueCode(context, { purpose: UNKNOWN_ADDRESS_PURPOSE, email });
  return { resendAfterSeconds };
};

/** Returns the new session's token. */
export const startModeratorSession = async (context, moderatorEmail) => {
  const token = randomBytes(32).toString('base64url');
  await context.db
    .insertInto('moderatorSessions')
    .values({
      moderatorEmail,
      tokenHash: hashToken(context, token),
      expiresAt: new Date(
        context.clock.now().getTime() + MODERATOR_SESSION_LIFETIME_MS,
      ),
    })
    .execute();
  return token;
};

/** Redeems the code and returns a session token. */
export const verifyModeratorCode = async (context, { email, code }) => {
  const isKnown = await isModerator(context, email);
  const purpose = isKnown ? MODERATOR_PURPOSE : UNKNOWN_ADDRESS_PURPOSE;
  await redeemCode(context, { purpose, email }, code);
  if (!isKnown) {
    throw new Refusal(UNAUTHORIZED);
  }
  return startModeratorSession(context, email);
};

/** Returns the moderator `{ email }` of a live session, or throws `unauthorized`. */
export const loadModerator = (context, token) =>
  context.db
    .selectFrom('moderatorSessions')
    .select('moderatorEmail as email')
    .where('tokenHash', '=', hashToken(context, token))
    .where('expiresAt', '>', context.clock.now())
    .executeTakeFirstOrThrow(() => new Refusal(UNAUTHORIZED));

export const endModeratorSession = (context, token) =>
  context.db
    .deleteFrom('moderatorSessions')
    .where('tokenHash', '=', hashToken(context, token))
    .execute();

export const sweepModeratorSessions = ({ db, clock }) =>
  db
    .deleteFrom('moderatorSessions')
    .where('expiresAt', '<=', clock.now())
    .execute();
