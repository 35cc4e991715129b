import { MEETINGS_UPDATED } from '@amikina/rules/meetings';
import { ME_UPDATED } from '@amikina/rules/socketEvents';
import { INTEREST_KEYS } from '@amikina/rules/interests';
import {
  composePlace,
  listPlaceKinds,
} from '../../src/features/meetings/placeKinds';
import { listQuickTimes } from '../../src/features/meetings/quickTimes';
import { advanceTime, startSession } from '../support';
import { buildMeeting, createPhoneWithMeetings } from './meetingBuilders';

describe('quick times and places', () => {
  test('on a Saturday the quick times run from tomorrow to next Saturday', () => {
    expect(
      listQuickTimes('2027-03-27').map(
        ({ dayName, date, time }) => `${dayName} ${date} ${time}`,
      ),
    ).toEqual([
      'Tomorrow 2027-03-28 10:00',
      'Tomorrow 2027-03-28 15:00',
      'Tomorrow 2027-03-28 18:30',
      'Friday 2027-04-02 18:30',
      'Next Saturday 2027-04-03 10:00',
      'Next Saturday 2027-04-03 15:00',
    ]);
  });

  test('places of shared interests come before the general ones', () => {
    expect(
      listPlaceKinds(['climbing', 'dogs']).map(kind => kind.label),
    ).toEqual(['Park', 'Climbing hall', 'Café', 'Museum']);
  });

  test('every kind of place refers to interests in the catalogue', () => {
    const referencedKeys = INTEREST_KEYS.flatMap(key =>
      listPlaceKinds([key]),
    ).flatMap(kind => kind.interests);
    expect(INTEREST_KEYS).toEqual(expect.arrayContaining(referencedKeys));
  });

  test.each([
    ['Luitpold', 'Luitpold (café)'],
    ['Cafe Luitpold', 'Cafe Luitpold'],
    ['a'.repeat(120), 'a'.repeat(120)],
  ])('composePlace case %#', (name, expectedPlace) => {
    expect(composePlace(name, 'Café')).toBe(expectedPlace);
  });
});

describe('reminders', () => {
  const listReminders = phone => [
    ...phone.services.notifier.scheduled.values(),
  ];
  const listReminderTimes = phone =>
    listReminders(phone).map(reminder => reminder.at);

  const startWithMeeting = async (settings, phoneOptions) => {
    const phone = createPhoneWithMeetings([buildMeeting()], phoneOptions);
    Object.assign(phone.api.state.notificationSettings, settings);
    return { phone, ...(await startSession(phone)) };
  };

  const replaceMeetings = async (phone, meetings) => {
    phone.api.state.meetings = meetings;
    phone.emitter.push(MEETINGS_UPDATED, {});
    await advanceTime();
  };

  test('are set for a day and for two hours before the meeting', async () => {
    const { phone } = await startWithMeeting();
    expect(listReminderTimes(phone)).toEqual([
      new Date('2027-03-12T10:00'),
      new Date('2027-03-13T08:00'),
    ]);
  });

  test.each([
    [false, 'Saturday 13 March at 10:00'],
    [true, 'Saturday 13 March at 10:00, Café Luitpold'],
  ])('with previews=%s the body is "%s"', async (previews, expectedBody) => {
    const { phone } = await startWithMeeting({ previews });
    expect(listReminders(phone)[0].body).toBe(expectedBody);
  });

  test('move with the meeting', async () => {
    const { phone } = await startWithMeeting();
    await replaceMeetings(phone, [
      buildMeeting({ localDateTimes: ['2027-03-20T15:00'] }),
    ]);
    expect(listReminderTimes(phone)).toEqual([
      new Date('2027-03-19T15:00'),
      new Date('2027-03-20T13:00'),
    ]);
  });

  test('go with the meeting, and leave other reminders', async () => {
    const { phone } = await startWithMeeting();
    await phone.services.notifier.scheduleNotification({ id: 'event:1' });
    await replaceMeetings(phone, []);
    expect(listReminders(phone)).toEqual([{ id: 'event:1' }]);
  });

  test('go when the meeting was cancelled while the app was closed', async () => {
    const { phone, stop } = await startWithMeeting();
    stop();
    phone.api.state.meetings = [];
    await startSession(phone);
    expect(listReminders(phone)).toEqual([]);
  });

  test('go when a push reports a cancellation in the background', async () => {
    const handlers = [];
    const pushGateway = {
      register: async () => ({ token: 'token', platform: 'ios' }),
      onMessage: handler => {
        handlers.push(handler);
        return () => {};
      },
    };
    const { phone, setForeground } = await startWithMeeting(
      {},
      { services: { pushGateway } },
    );
    await setForeground(false);
    phone.api.state.meetings = [];
    handlers.forEach(handler => handler({ kind: 'meetings' }));
    await advanceTime();
    expect(listReminders(phone)).toEqual([]);
  });

  test('stay after a restart while offline', async () => {
    const { phone, stop } = await startWithMeeting();
    stop();
    phone.setOnline(false);
    await startSession(phone);
    expect(listReminders(phone)).toHaveLength(2);
  });

  test('are not set when meeting notifications are off', async () => {
    const { phone } = await startWithMeeting({ meetings: false });
    expect(listReminders(phone)).toEqual([]);
  });

  test('go when she is suspended', async () => {
    const { phone } = await startWithMeeting();
    phone.api.state.me.status = 'suspended';
    phone.emitter.push(ME_UPDATED, {});
    await advanceTime();
    expect(listReminders(phone)).toEqual([]);
  });
});
