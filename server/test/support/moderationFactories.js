import { randomUUID } from 'node:crypto';
import { addModerator } from '../../src/features/moderation/moderators.js';
import { startModeratorSession } from '../../src/features/moderation/sessions.js';
import { SESSION_COOKIE_NAME } from '../../src/features/moderation/signInRoutes.js';
import { createReport } from '../../src/features/safety/reports.js';
import { getViewer } from './memberFactories.js';

/** A signed-in moderator. Pass `headers` with each of her requests. */
export const createModerator = async (
  context,
  { email = `${randomUUID()}@example.com` } = {},
) => {
  await addModerator(context, email);
  const token = await startModeratorSession(context, email);
  return {
    email,
    token,
    headers: { cookie: `${SESSION_COOKIE_NAME}=${token}` },
  };
};

export const reportMember = async (
  context,
  reporter,
  member,
  { reason = 'spam', note = '' } = {},
) =>
  createReport(context, await getViewer(context, reporter), {
    targetType: 'user',
    targetId: member.id,
    reason,
    note,
  });
