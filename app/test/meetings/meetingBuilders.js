import { parseISO } from 'date-fns/parseISO';
import { buildId, createTestPhone, TEST_START_TIME } from '../support';

export const CONVERSATION = {
  id: buildId(),
  peer: { id: buildId(), firstName: 'Sofia', photo: null },
  sharedInterests: ['climbing'],
  canMessage: true,
};

/** A meeting whose `localDateTimes` are in the time zone of the test host. */
export const buildMeeting = ({
  localDateTimes = ['2027-03-13T10:00'],
  ...overrides
} = {}) => {
  const id = buildId();
  const options = localDateTimes.map(localDateTime => ({
    localDateTime,
    dateTime: parseISO(localDateTime).toISOString(),
  }));
  return {
    id,
    threadId: id,
    conversationId: CONVERSATION.id,
    peer: CONVERSATION.peer,
    version: 1,
    status: 'accepted',
    place: 'Café Luitpold',
    timezone: 'Europe/Berlin',
    ...options[0],
    options,
    isFirstMeeting: true,
    ...overrides,
  };
};

export const createPhoneWithMeetings = (meetings, phoneOptions) => {
  const phone = createTestPhone(phoneOptions);
  phone.api.state.meetings = meetings.map(meeting => ({ ...meeting }));
  phone.api.state.utcOffsetMinutes = -TEST_START_TIME.getTimezoneOffset();
  return phone;
};
