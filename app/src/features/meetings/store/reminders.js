import { DAY_MS, HOUR_MS } from '@amikina/rules/durations';
import { DEFAULT_NOTIFICATION_SETTINGS } from '@amikina/rules/notifications';
import { STATUS_SUSPENDED } from '@amikina/rules/profile';
import { getMe } from '../../../store/meStore';
import { useNotificationPermission } from '../../notifications/store/useNotificationPermission';
import { useNotificationSettings } from '../../notifications/store/useNotificationSettings';
import { formatAbsoluteStart } from '../meetingTimes';
import { getAgreedMeetingsStore } from './agreedMeetings';

const ID_PREFIX = 'meeting-reminder:';

const LEAD_TIMES = [
  { leadMs: DAY_MS, wording: 'tomorrow' },
  { leadMs: 2 * HOUR_MS, wording: 'soon' },
];

const buildMeetingReminders = (meeting, me, settings) => {
  const start = formatAbsoluteStart(meeting, me);
  const { conversationId } = meeting;
  return LEAD_TIMES.map(({ leadMs, wording }) => ({
    id: `${ID_PREFIX}${meeting.id}:${wording}`,
    title: `You’re meeting ${meeting.peer.firstName} ${wording}`,
    body: settings.previews ? `${start}, ${meeting.place}` : start,
    link: { screen: 'Conversation', params: { conversationId } },
    at: new Date(Date.parse(meeting.dateTime) - leadMs),
  }));
};

const buildReminders = (session, meetings) => {
  const settings =
    useNotificationSettings.getStore(session).getState().data ??
    DEFAULT_NOTIFICATION_SETTINGS;
  return settings.meetings
    ? meetings.flatMap(meeting =>
        buildMeetingReminders(meeting, getMe(session), settings),
      )
    : [];
};

/** `knownIds` may name reminders that have fired, which the notifier no longer lists. */
const cancelOtherReminders = async (notifier, reminders, knownIds) => {
  const ids = new Set([...knownIds, ...(await notifier.listScheduledIds())]);
  reminders.forEach(reminder => ids.delete(reminder.id));
  await Promise.all(
    [...ids]
      .filter(id => id.startsWith(ID_PREFIX))
      .map(id => notifier.cancelNotification(id)),
  );
};

/** Keeps the scheduled reminders equal to her agreed meetings. Returns the stop function. */
export const startReminderSync = session => {
  const { clock, notifier } = session.services;
  const meetingsStore = getAgreedMeetingsStore(session);
  let appliedReminders = null;
  let isStopped = false;
  let pendingSync = Promise.resolve();

  const applyReminders = async reminders => {
    if (JSON.stringify(reminders) === JSON.stringify(appliedReminders)) {
      return;
    }
    const knownIds = (appliedReminders ?? []).map(reminder => reminder.id);
    await cancelOtherReminders(notifier, reminders, knownIds);
    for (const reminder of reminders) {
      // Sign-out cancels all notifications; none may be scheduled after it.
      if (!isStopped && reminder.at > clock.now()) {
        await notifier.scheduleNotification(reminder);
      }
    }
    appliedReminders = reminders;
  };

  const queueReminders = reminders => {
    pendingSync = pendingSync
      .then(() => applyReminders(reminders))
      .catch(session.reportError);
  };

  const syncReminders = () => {
    const { hasData, items } = meetingsStore.getState();
    const { isGranted } = useNotificationPermission
      .getStore(session)
      .getState();
    // Until both are known, the reminders of the previous run stay as they are.
    if (hasData && isGranted !== null) {
      queueReminders(isGranted ? buildReminders(session, items) : []);
    }
  };

  const unsubscribers = [
    meetingsStore,
    useNotificationSettings.getStore(session),
    useNotificationPermission.getStore(session),
  ].map(store => store.subscribe(syncReminders));
  syncReminders();

  return () => {
    isStopped = true;
    unsubscribers.forEach(unsubscribe => unsubscribe());
    // A suspension cancels her meetings, and she can no longer read the list.
    if (getMe(session)?.status === STATUS_SUSPENDED) {
      meetingsStore.getState().clear();
      queueReminders([]);
    }
  };
};
