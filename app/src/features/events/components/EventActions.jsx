import {
  EVENT_STATUS_FULL,
  isUpcomingEvent,
  RECURRENCE_NONE,
  ROLE_HOST,
  ROLE_INVITED,
} from '@amikina/rules/events';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  ConfirmDialog,
  VerificationBanner,
} from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { joinEvent, leaveEvent } from '../../../services/eventsApi';
import { useIsVerified } from '../../../store/meStore';
import { useIsOffline } from '../../../store/runtimeContext';
import { useSession } from '../../../store/sessionContext';
import { useEventCommand } from '../store/useEventCommand';

const JoinButtons = ({ event }) => {
  const isOffline = useIsOffline();
  const join = useEventCommand(
    event.id,
    joinEvent,
    'You’re going. Say hello in the group chat.',
  );
  const decline = useEventCommand(event.id, leaveEvent, 'Invitation declined');

  return (
    <View style={styles.row}>
      {event.role === ROLE_INVITED && (
        <Button
          label="Decline"
          tone="outline"
          isBusy={decline.isBusy}
          isDisabled={isOffline}
          onPress={decline.run}
          style={styles.secondary}
        />
      )}
      {/* Enabled when full, because a place may have opened since the last refresh. */}
      <Button
        label="Join"
        tone={event.status === EVENT_STATUS_FULL ? 'secondary' : 'primary'}
        isBusy={join.isBusy}
        isDisabled={isOffline}
        onPress={join.run}
        style={styles.primary}
      />
    </View>
  );
};

const LeaveButton = ({ event }) => {
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const leave = useEventCommand(event.id, leaveEvent, 'You’ve left the event');
  const scope =
    event.recurrence === RECURRENCE_NONE ? '' : ' in the whole series';

  const handleConfirm = () => {
    setIsConfirming(false);
    leave.run();
  };

  return (
    <>
      <Button
        label="Leave"
        tone="outline"
        isBusy={leave.isBusy}
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
        style={styles.secondary}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Leave this event?"
        message={`You’ll give up your place${scope} and leave the group chat.`}
        confirmLabel="Leave event"
        cancelLabel="Stay"
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};

const AttendeeButtons = ({ event }) => {
  const { navigate } = useSession();
  const isOffline = useIsOffline();
  const isHost = event.role === ROLE_HOST;

  return (
    <View style={styles.row}>
      {!isHost && <LeaveButton event={event} />}
      {isHost && isUpcomingEvent(event) && (
        <Button
          label="Invite"
          accessibilityLabel="Invite friends"
          tone="secondary"
          isDisabled={isOffline}
          onPress={() => navigate('InviteFriends', { eventId: event.id })}
          style={styles.secondary}
        />
      )}
      <Button
        label="Group chat"
        icon="chatbubbles"
        onPress={() =>
          navigate('Conversation', { conversationId: event.conversationId })
        }
        style={styles.primary}
      />
    </View>
  );
};

/** The detail screen's main buttons, by her role in the event. */
export const EventActions = ({ event }) => {
  const isVerified = useIsVerified();
  if (event.conversationId) {
    return <AttendeeButtons event={event} />;
  }
  if (!isUpcomingEvent(event)) {
    return null;
  }
  return isVerified ? (
    <JoinButtons event={event} />
  ) : (
    <VerificationBanner text="You can join events once you’re verified." />
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  primary: { flexGrow: 3 },
  secondary: { flexGrow: 1 },
});
