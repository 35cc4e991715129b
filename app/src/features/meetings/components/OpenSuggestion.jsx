import { useState } from 'react';
import { Button } from '../../../components/common';
import {
  acceptMeeting,
  cancelMeeting,
  declineMeeting,
} from '../../../services/meetingsApi';
import { useMe } from '../../../store/meStore';
import { formatTime } from '../../../utils/dates';
import {
  formatOptionDay,
  formatRelativeStart,
  getZoneLabel,
  hasStarted,
} from '../meetingTimes';
import { useAgreedMeetingsState } from '../store/agreedMeetings';
import { useMeetingResponse } from '../store/meetingResponses';
import { ActionRow } from './ActionRow';
import { CardHeader } from './CardHeader';
import { MeetingNote, SafetyNote } from './MeetingNote';
import { TimeOption } from './TimeOption';

const TimeOptions = ({ meeting, now, canAccept }) => {
  const accept = useMeetingResponse(meeting.id, acceptMeeting);
  const [chosenIndex, setChosenIndex] = useState(null);

  const handleAccept = index => {
    if (!accept.isBusy) {
      setChosenIndex(index);
      accept.run(index);
    }
  };

  return meeting.options.map((option, index) => (
    <TimeOption
      key={option.dateTime}
      day={formatOptionDay(option, now)}
      time={formatTime(option.localDateTime)}
      hasPassed={hasStarted(option, now)}
      isBusy={accept.isBusy && index === chosenIndex}
      onAccept={canAccept ? () => handleAccept(index) : undefined}
    />
  ));
};

const ResponseButton = ({ label, meeting, sendRequest }) => {
  const { run, isBusy } = useMeetingResponse(meeting.id, sendRequest);
  return <Button tone="text" label={label} isBusy={isBusy} onPress={run} />;
};

const getTitle = ({ isOwn, isChange, peerName }) => {
  if (isOwn) {
    return `Waiting for ${peerName}`;
  }
  return isChange ? 'Change of plan?' : 'Shall we meet?';
};

/** The content of a card that waits for an answer. `meeting` includes its `peer`. */
export const OpenSuggestion = ({ meeting, isOwn, now, onSuggestAnother }) => {
  const me = useMe();
  const zoneLabel = getZoneLabel(meeting, me);
  const agreedMeeting = useAgreedMeetingsState(({ items }) =>
    items.find(
      ({ id, threadId }) => threadId === meeting.threadId && id !== meeting.id,
    ),
  );

  return (
    <>
      <CardHeader
        icon="location"
        title={getTitle({
          isOwn,
          isChange: Boolean(agreedMeeting),
          peerName: meeting.peer.firstName,
        })}
        detail={meeting.place}
      />
      <TimeOptions meeting={meeting} now={now} canAccept={!isOwn} />
      {zoneLabel && <MeetingNote icon="globe-outline" text={zoneLabel} />}
      {agreedMeeting && (
        <MeetingNote
          icon="calendar-outline"
          text={`Until this is accepted, your plan stays: ${formatRelativeStart(agreedMeeting, me, now)}.`}
        />
      )}
      {meeting.isFirstMeeting && <SafetyNote />}
      {isOwn ? (
        <ActionRow>
          <Button
            tone="text"
            label="Change"
            accessibilityLabel="Change time or place"
            onPress={onSuggestAnother}
          />
          <ResponseButton
            label="Withdraw"
            meeting={meeting}
            sendRequest={cancelMeeting}
          />
        </ActionRow>
      ) : (
        <ActionRow>
          <Button
            tone="text"
            label="Another time"
            accessibilityLabel="Suggest another time"
            onPress={onSuggestAnother}
          />
          <ResponseButton
            label="Decline"
            meeting={meeting}
            sendRequest={declineMeeting}
          />
        </ActionRow>
      )}
    </>
  );
};
