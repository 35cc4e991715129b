import { MEETINGS_UPDATED } from '@amikina/rules/meetings';
import { NOTIFY_MEETINGS } from '@amikina/rules/notifications';
import { refreshAgreedMeetings } from './store/agreedMeetings';
import { startReminderSync } from './store/reminders';

export const meetingsFeature = {
  start(session) {
    const refreshMeetings = () => refreshAgreedMeetings(session);

    // The socket is closed in the background, where only a push reports a change.
    const handlePush = ({ kind }) => {
      if (kind === NOTIFY_MEETINGS && !session.socket.isConnected()) {
        refreshMeetings();
      }
    };

    const cleanups = [
      startReminderSync(session),
      session.socket.on(MEETINGS_UPDATED, refreshMeetings),
      session.onReconnect(refreshMeetings),
      session.services.pushGateway?.onMessage(handlePush),
    ];
    return () => cleanups.forEach(cleanup => cleanup?.());
  },
};
