import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ConfirmDialog, SettingRow } from '../../../components/common';
import { palette, radii, spacing } from '../../../constants/theme';
import { cancelMeeting } from '../../../services/meetingsApi';
import { PermissionBanner } from '../../notifications/components/PermissionBanner';
import { useMeetingResponse } from '../store/meetingResponses';
import {
  CALENDAR_LABEL,
  SHARE_LABEL,
  useMeetingSharing,
} from '../store/useMeetingSharing';
import { ActionRow } from './ActionRow';
import { AgreementHeader } from './AgreementHeader';
import { SafetyNote } from './MeetingNote';
import { MeetingSummary } from './MeetingSummary';

/** An agreed meeting with everything she can do with it. `meeting` includes its `peer`. */
export const AgreedMeetingPanel = ({ meeting, onSuggestAnother }) => {
  const [isConfirming, setIsConfirming] = useState(false);
  const { addToCalendar, shareDetails } = useMeetingSharing(meeting);
  const cancel = useMeetingResponse(meeting.id, cancelMeeting);

  const handleConfirm = async () => {
    await cancel.run();
    setIsConfirming(false);
  };

  return (
    <View style={styles.panel}>
      <View style={styles.agreement}>
        <AgreementHeader peer={meeting.peer} />
        <View style={styles.summary}>
          <MeetingSummary meeting={meeting} />
        </View>
      </View>
      <View>
        <SettingRow
          icon="calendar"
          label={CALENDAR_LABEL}
          isDisabled={addToCalendar.isBusy}
          onPress={addToCalendar.run}
          style={styles.row}
        />
        <SettingRow
          icon="share-social"
          label={SHARE_LABEL}
          onPress={shareDetails.run}
          style={styles.row}
        />
      </View>
      {meeting.isFirstMeeting && <SafetyNote />}
      <PermissionBanner text="Reminders are off." />
      <ActionRow>
        {onSuggestAnother && (
          <Button
            tone="text"
            label="Change"
            accessibilityLabel="Change time or place"
            onPress={onSuggestAnother}
          />
        )}
        <Button
          tone="text"
          label="Cancel meeting"
          onPress={() => setIsConfirming(true)}
        />
      </ActionRow>
      <ConfirmDialog
        isVisible={isConfirming}
        isDanger
        title="Cancel this meeting?"
        message={`We’ll let ${meeting.peer.firstName} know.`}
        confirmLabel="Cancel meeting"
        cancelLabel="Keep it"
        isBusy={cancel.isBusy}
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  summary: { padding: spacing.md },
  agreement: {
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: palette.blush,
  },
  row: {
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: 0,
    paddingVertical: spacing.xs,
  },
});
