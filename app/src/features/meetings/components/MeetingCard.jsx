import {
  MEETING_ACCEPTED,
  MEETING_CANCELLED,
  MEETING_DECLINED,
  MEETING_EXPIRED,
  MEETING_PROPOSED,
  MEETING_REPLACED,
} from '@amikina/rules/meetings';
import { Pressable, StyleSheet } from 'react-native';
import { Button } from '../../../components/common';
import { palette, radii, spacing } from '../../../constants/theme';
import { useMe } from '../../../store/meStore';
import { formatDay, formatTime } from '../../../utils/dates';
import {
  formatOption,
  getZoneLabel,
  hasEnded,
  hasStarted,
} from '../meetingTimes';
import { useLatestCard } from '../store/meetingResponses';
import { useCurrentTime } from '../store/useCurrentTime';
import { ActionRow } from './ActionRow';
import { AgreedMeetingPanel } from './AgreedMeetingPanel';
import { CardHeader } from './CardHeader';
import { OpenSuggestion } from './OpenSuggestion';
import { TimeOption } from './TimeOption';

const EXPIRED_APPEARANCE = { icon: 'time', title: 'Expired', canRetry: true };

// A proposed or accepted meeting is closed once its time has passed.
const CLOSED_APPEARANCES = {
  [MEETING_PROPOSED]: EXPIRED_APPEARANCE,
  [MEETING_EXPIRED]: EXPIRED_APPEARANCE,
  [MEETING_ACCEPTED]: { icon: 'checkmark', title: 'Past meeting' },
  [MEETING_REPLACED]: { icon: 'swap-horizontal', title: 'Replaced' },
  [MEETING_DECLINED]: { icon: 'close', title: 'Declined', canRetry: true },
  [MEETING_CANCELLED]: { icon: 'close', title: 'Cancelled', canRetry: true },
};

const getClosedAppearance = ({ status, wasAgreed }) =>
  status === MEETING_CANCELLED && !wasAgreed
    ? { icon: 'arrow-undo', title: 'Suggestion withdrawn' }
    : CLOSED_APPEARANCES[status];

const ClosedSuggestion = ({ meeting, now, canMessage, onSuggestAnother }) => {
  const { icon, title, canRetry } = getClosedAppearance(meeting);
  const detailLines = [
    meeting.place,
    ...meeting.options.map(option => formatOption(option, now)),
    getZoneLabel(meeting, useMe()),
  ];
  return (
    <>
      <CardHeader
        isMuted
        icon={icon}
        title={title}
        detail={detailLines.filter(Boolean).join('\n')}
      />
      {canRetry && canMessage && (
        <ActionRow>
          <Button
            tone="text"
            label="Suggest another time"
            onPress={onSuggestAnother}
          />
        </ActionRow>
      )}
    </>
  );
};

const UnsentSuggestion = ({ input, now }) => (
  <>
    <CardHeader icon="location" title="Your suggestion" detail={input.place} />
    {[input.dateTime, ...input.otherDateTimes].map(localDateTime => (
      <TimeOption
        key={localDateTime}
        day={formatDay(localDateTime, now)}
        time={formatTime(localDateTime)}
      />
    ))}
  </>
);

const SentSuggestion = ({
  card,
  isOwn,
  conversation,
  now,
  onSuggestAnother,
}) => {
  const meeting = { ...useLatestCard(card), peer: conversation.peer };
  const contentProps = { meeting, onSuggestAnother };

  if (
    meeting.status === MEETING_PROPOSED &&
    !hasStarted(meeting.options.at(-1), now)
  ) {
    return <OpenSuggestion isOwn={isOwn} now={now} {...contentProps} />;
  }
  if (meeting.status === MEETING_ACCEPTED && !hasEnded(meeting, now)) {
    return <AgreedMeetingPanel {...contentProps} />;
  }
  return (
    <ClosedSuggestion
      canMessage={conversation.canMessage}
      now={now}
      {...contentProps}
    />
  );
};

/** The suggestion that `message` carries: the server's card once sent, her input until then. */
export const MeetingCard = ({
  message,
  isOwn,
  conversation,
  onSuggestAnother,
  onLongPress,
}) => {
  const now = useCurrentTime();
  const { meetSuggestion } = message;
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onLongPress={onLongPress}
      style={styles.card}
    >
      {meetSuggestion.id ? (
        <SentSuggestion
          // The list recycles rows, so the key resets per-meeting state.
          key={meetSuggestion.id}
          card={meetSuggestion}
          isOwn={isOwn}
          conversation={conversation}
          now={now}
          onSuggestAnother={() => onSuggestAnother(meetSuggestion)}
        />
      ) : (
        <UnsentSuggestion input={meetSuggestion} now={now} />
      )}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  card: {
    width: 304,
    maxWidth: '100%',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radii.card,
    backgroundColor: palette.page,
  },
});
