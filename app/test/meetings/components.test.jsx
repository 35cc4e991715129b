import { MINUTE_MS } from '@amikina/rules/durations';
import { screen } from '@testing-library/react-native';
import { AgreedMeetings } from '../../src/features/meetings/components/AgreedMeetings';
import { MeetingCard } from '../../src/features/meetings/components/MeetingCard';
import { MeetingSheet } from '../../src/features/meetings/components/MeetingSheet';
import { PinnedMeeting } from '../../src/features/meetings/components/PinnedMeeting';
import {
  advanceTime,
  buildId,
  enterText,
  pickDateTime,
  pressControl,
  renderInSession,
} from '../support';
import {
  buildMeeting,
  CONVERSATION,
  createPhoneWithMeetings,
} from './meetingBuilders';

const MEETING_LABEL = 'Meeting with Sofia, Sat 13 Mar, 10:00, Café Luitpold';

const setTimeAndTick = async localDateTime => {
  jest.setSystemTime(new Date(localDateTime));
  await advanceTime(MINUTE_MS);
};

describe('MeetingSheet', () => {
  const renderSheet = async (props, phone = createPhoneWithMeetings([])) => {
    const onSubmit = jest.fn();
    await renderInSession(
      phone,
      <MeetingSheet
        isVisible
        conversation={CONVERSATION}
        onSubmit={onSubmit}
        onClose={jest.fn()}
        {...props}
      />,
    );
    return onSubmit;
  };

  const pickFirstTime = async (date, time) => {
    await pressControl('Day 1');
    await pickDateTime(date);
    await pressControl('Time 1');
    await pickDateTime(time);
  };

  test('submits quick times and a place of a shared interest', async () => {
    const onSubmit = await renderSheet();
    await pressControl('Climbing hall', 'checkbox');
    await enterText('Which climbing hall?', ' Boulderwelt ');
    await pressControl('Sunday afternoon', 'checkbox');
    await pressControl('Saturday morning', 'checkbox');
    await pressControl('Send suggestion');
    expect(onSubmit).toHaveBeenCalledWith({
      dateTime: '2027-03-13T10:00',
      otherDateTimes: ['2027-03-14T15:00'],
      place: 'Boulderwelt (climbing hall)',
    });
  });

  test('a counter-suggestion keeps the place and names what it replaces', async () => {
    const meeting = buildMeeting();
    const onSubmit = await renderSheet({ replacedSuggestion: meeting });
    await pickFirstTime('2027-04-02', '19:15');
    await pressControl('Send suggestion');
    expect(onSubmit).toHaveBeenCalledWith({
      dateTime: '2027-04-02T19:15',
      otherDateTimes: [],
      place: 'Café Luitpold',
      replacesId: meeting.id,
    });
  });

  test('a counter to a suggestion from another zone names her own zone', async () => {
    await renderSheet({
      replacedSuggestion: buildMeeting({ timezone: 'Europe/Lisbon' }),
    });
    expect(screen.getByText(/All in Berlin time/)).toBeOnTheScreen();
  });

  test('offers no fourth time', async () => {
    await renderSheet();
    for (const name of [
      'Saturday morning',
      'Saturday afternoon',
      'Sunday morning',
    ]) {
      await pressControl(name, 'checkbox');
    }
    expect(
      screen.getByRole('checkbox', { name: 'Sunday afternoon' }),
    ).toBeDisabled();
    expect(screen.queryByText('Add another time')).toBeNull();
  });

  test('an empty form shows both errors', async () => {
    await renderSheet();
    await pressControl('Send suggestion');
    expect(screen.getByText('Choose a day and a time.')).toBeOnTheScreen();
    expect(screen.getByText('Say where to meet.')).toBeOnTheScreen();
  });

  test('refuses a time that has passed in her search city', async () => {
    const phone = createPhoneWithMeetings([]);
    phone.api.state.utcOffsetMinutes = 9 * 60;
    const onSubmit = await renderSheet(
      { replacedSuggestion: buildMeeting() },
      phone,
    );
    await pickFirstTime('2027-03-10', '18:59');
    await pressControl('Send suggestion');
    expect(screen.getByText(/That time has passed/)).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });
});

describe('MeetingCard', () => {
  const SUGGESTION = {
    status: 'proposed',
    localDateTimes: ['2027-03-13T10:00', '2027-03-20T15:00'],
  };

  const renderCard = async (overrides, isOwn = false) => {
    const meetSuggestion = buildMeeting(overrides);
    const phone = createPhoneWithMeetings([meetSuggestion]);
    await renderInSession(
      phone,
      <MeetingCard
        message={{ meetSuggestion }}
        isOwn={isOwn}
        conversation={CONVERSATION}
        onSuggestAnother={jest.fn()}
      />,
    );
    return phone;
  };

  test('picking one of the times accepts it', async () => {
    await renderCard(SUGGESTION);
    await pressControl('Accept Sat 20 Mar, 15:00');
    expect(screen.getByText('It’s a plan!')).toBeOnTheScreen();
    expect(screen.getByText('Sat 20 Mar, 15:00')).toBeOnTheScreen();
  });

  test('declining offers another time', async () => {
    await renderCard(SUGGESTION);
    await pressControl('Decline');
    expect(screen.getByText('Declined')).toBeOnTheScreen();
    expect(screen.getByText('Suggest another time')).toBeOnTheScreen();
  });

  test('the proposer can withdraw but not accept', async () => {
    await renderCard(SUGGESTION, true);
    expect(screen.queryByText('Accept')).toBeNull();
    await pressControl('Withdraw');
    expect(screen.getByText('Suggestion withdrawn')).toBeOnTheScreen();
  });

  test('a refused answer shows the reason', async () => {
    const phone = await renderCard(SUGGESTION);
    const message = 'This meeting was cancelled.';
    phone.api.refuseNext('POST /meetings/:id/accept', {
      status: 409,
      code: 'conflict',
      message,
    });
    await pressControl('Accept Sat 13 Mar, 10:00');
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('options lapse one by one until the card has expired', async () => {
    await renderCard(SUGGESTION);
    await setTimeAndTick('2027-03-13T10:00');
    expect(screen.getAllByText('Accept')).toHaveLength(1);
    await setTimeAndTick('2027-03-20T15:00');
    expect(screen.getByText('Expired')).toBeOnTheScreen();
  });

  test.each([
    [true, 1],
    [false, 0],
  ])(
    'isFirstMeeting=%s shows %i lines of safety advice',
    async (isFirstMeeting, expectedCount) => {
      await renderCard({ ...SUGGESTION, isFirstMeeting });
      expect(screen.queryAllByText(/Meet in public/)).toHaveLength(
        expectedCount,
      );
    },
  );

  test.each([
    ['search city', { timezone: 'America/New_York' }, 'New York time'],
    ['phone', { dateTime: '2027-03-13T09:50:00.000Z' }, 'Berlin time'],
  ])(
    'names the zone when that of her %s differs',
    async (_source, overrides, expectedLabel) => {
      await renderCard(overrides);
      expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
    },
  );
});

describe('PinnedMeeting', () => {
  const renderPinned = async (meeting = buildMeeting()) => {
    const phone = createPhoneWithMeetings([meeting]);
    await renderInSession(phone, <PinnedMeeting conversation={CONVERSATION} />);
    return phone;
  };

  test('ignores a meeting of another chat', async () => {
    await renderPinned(buildMeeting({ conversationId: buildId() }));
    expect(screen.queryByLabelText(MEETING_LABEL)).toBeNull();
  });

  test('one press shares who, when and where', async () => {
    const phone = await renderPinned();
    await pressControl('Tell someone where I’ll be');
    expect(phone.services.system.shareText.mock.lastCall[0]).toMatch(
      /Sofia.*\nWhen: Saturday 13 March at 10:00\nWhere: Café Luitpold/,
    );
  });

  test('one press opens the calendar file', async () => {
    const phone = await renderPinned();
    await pressControl('Add to calendar');
    expect(phone.services.system.openUrl.mock.lastCall[0]).toMatch(
      /calendar\.ics$/,
    );
  });

  test('cancelling needs a confirmation', async () => {
    const phone = await renderPinned();
    await pressControl(MEETING_LABEL);
    await pressControl('Cancel meeting');
    expect(phone.api.state.meetings[0].status).toBe('accepted');
    await pressControl('Cancel meeting');
    expect(phone.api.state.meetings[0].status).toBe('cancelled');
  });
});

describe('AgreedMeetings', () => {
  const restartOffline = async () => {
    const phone = createPhoneWithMeetings([buildMeeting()]);
    const { unmount } = await renderInSession(phone, <AgreedMeetings />);
    unmount();
    phone.setOnline(false);
    await renderInSession(phone, <AgreedMeetings />);
  };

  test('lists a meeting after a restart while offline', async () => {
    await restartOffline();
    expect(screen.getByLabelText(MEETING_LABEL)).toBeOnTheScreen();
  });

  test('drops a cached meeting once it has ended', async () => {
    await restartOffline();
    await setTimeAndTick('2027-03-13T12:00');
    expect(screen.queryByText('Coming up')).toBeNull();
  });
});
