import { Button, Sheet } from '../../../components/common';
import { AgreedMeetingPanel } from './AgreedMeetingPanel';

export const MeetingDetailSheet = ({
  isVisible,
  meeting,
  onOpenChat,
  onSuggestAnother,
  onClose,
}) => {
  const closeBefore = handler => () => {
    onClose();
    handler(meeting);
  };

  return (
    <Sheet
      isVisible={isVisible}
      title={`Meeting ${meeting.peer.firstName}`}
      onClose={onClose}
      footer={
        onOpenChat && (
          <Button label="Open chat" onPress={closeBefore(onOpenChat)} />
        )
      }
    >
      <AgreedMeetingPanel
        meeting={meeting}
        onSuggestAnother={onSuggestAnother && closeBefore(onSuggestAnother)}
      />
    </Sheet>
  );
};
