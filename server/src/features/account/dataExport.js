import { presentPhoto } from '../photos/replies.js';
import { exportSafetyData } from '../safety/lifecycle.js';
import { signAccessToken } from '../sign-in/accessTokens.js';
import { runLifecycleHooks } from './lifecycleHooks.js';
import { getMe } from './me.js';

export const EXPORT_TOKEN_PURPOSE = 'export';

/** A link for the phone's browser. Its token opens only the export, and ends with her sign-in. */
export const createExportLink = (context, viewer) => {
  const token = signAccessToken(
    context,
    { memberId: viewer.id, sessionId: viewer.sessionId },
    EXPORT_TOKEN_PURPOSE,
  );
  return {
    url: `${context.config.PUBLIC_URL}/exports/download?token=${token}`,
  };
};

export const exportMemberData = async (context, memberId) => {
  const { db, clock } = context;
  const profile = await getMe(context, memberId);
  const photos = await db
    .selectFrom('photos')
    .select(['id', 'width', 'height'])
    .where('ownerId', '=', memberId)
    .where('state', '<>', 'released')
    .execute();
  const coreData = {
    exportedAt: clock.now(),
    profile,
    photoUrls: photos.map(photo => presentPhoto(context, photo).url),
    signIns: await db
      .selectFrom('sessions')
      .select('refreshedAt')
      .where('accountId', '=', memberId)
      .execute(),
    supportRequests: await db
      .selectFrom('supportRequests')
      .select(['subject', 'body', 'createdAt'])
      .where('memberId', '=', memberId)
      .execute(),
    ...(await exportSafetyData(context, memberId)),
  };
  return Object.assign(
    coreData,
    ...(await runLifecycleHooks('exportData', context, memberId)),
  );
};
