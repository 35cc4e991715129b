import { DEFAULT_NOTIFICATION_SETTINGS } from '@amikina/rules/notifications';

const SETTING_COLUMNS = Object.keys(DEFAULT_NOTIFICATION_SETTINGS);

export const getNotificationSettings = async ({ db }, memberId) =>
  (await db
    .selectFrom('notificationSettings')
    .select(SETTING_COLUMNS)
    .where('memberId', '=', memberId)
    .executeTakeFirst()) ?? DEFAULT_NOTIFICATION_SETTINGS;

/** Writes only the settings in `changes` and returns all of them. */
export const updateNotificationSettings = ({ db }, memberId, changes) =>
  db
    .insertInto('notificationSettings')
    .values({ ...DEFAULT_NOTIFICATION_SETTINGS, ...changes, memberId })
    .onConflict(conflict =>
      conflict.column('memberId').doUpdateSet({ ...changes, memberId }),
    )
    .returning(SETTING_COLUMNS)
    .executeTakeFirstOrThrow();
