import { after, before, beforeEach } from 'node:test';
import { createHostedEvent } from '../support/eventFactories.js';
import { createMember } from '../support/memberFactories.js';
import { createRecordingPushSender } from '../support/notificationFactories.js';
import { TEST_START_TIME } from '../support/standIns.js';
import { startTestServer } from '../support/testServer.js';

/**
 * Starts one server for the test file. Each test gets a reset clock, no
 * events, and the new members `host`, `guest` and `stranger`.
 */
export const setUpEventFixture = () => {
  const fixture = {
    addMember: options =>
      createMember(fixture.context, { photoCount: 0, ...options }),

    addEvent: options =>
      createHostedEvent(fixture.context, fixture.host, options),

    sendRequest: (...args) => fixture.server.sendRequest(...args),

    sendCommand: (member, event, command, body) =>
      fixture.sendRequest(
        member,
        'POST',
        `/events/${event.id}/${command}`,
        body,
      ),

    editEvent: (event, changes, member = fixture.host) =>
      fixture.sendRequest(member, 'PATCH', `/events/${event.id}`, changes),

    blockMember: (blocker, blocked) =>
      fixture.sendRequest(blocker, 'POST', '/blocks', { userId: blocked.id }),

    readBody: async (member, url) =>
      (await fixture.sendRequest(member, 'GET', url)).body,

    readEvent: (member, event) =>
      fixture.readBody(member, `/events/${event.id}`),

    listTitles: async (member, url = '/events') =>
      (await fixture.readBody(member, url)).items.map(item => item.title),
  };

  before(async () => {
    fixture.server = await startTestServer({
      pushSender: createRecordingPushSender(),
    });
    fixture.context = fixture.server.context;
  });

  beforeEach(async () => {
    fixture.context.clock.setTime(TEST_START_TIME);
    await fixture.context.db.deleteFrom('events').execute();
    [fixture.host, fixture.guest, fixture.stranger] = await Promise.all(
      ['Lena', 'Sofia', 'Mia'].map(firstName =>
        fixture.addMember({ firstName }),
      ),
    );
  });

  after(() => fixture.server.close());

  return fixture;
};
