import { createCalendarLink } from '../../../services/meetingsApi';
import { useMe } from '../../../store/meStore';
import { useSession } from '../../../store/sessionContext';
import { useAction } from '../../../utils/useAction';
import { formatAbsoluteStart } from '../meetingTimes';

export const CALENDAR_LABEL = 'Add to calendar';
export const SHARE_LABEL = 'Tell someone where I’ll be';

const buildShareText = (meeting, me) =>
  [
    `I’m meeting ${meeting.peer.firstName}, who I know from Amikina.`,
    `When: ${formatAbsoluteStart(meeting, me)}`,
    `Where: ${meeting.place}`,
    'I’ll check in with you afterwards.',
  ].join('\n');

/** Actions that hand an agreed meeting to her calendar and to the share sheet. */
export const useMeetingSharing = meeting => {
  const { client, services } = useSession();
  const me = useMe();

  const addToCalendar = useAction(async () => {
    const { url } = await createCalendarLink(client, meeting.id);
    await services.system.openUrl(url);
  });
  const shareDetails = useAction(() =>
    services.system.shareText(buildShareText(meeting, me)),
  );

  return { addToCalendar, shareDetails };
};
