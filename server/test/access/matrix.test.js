/** Crosses every relationship with every route, socket event, push and count. */
import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { after, beforeEach, test } from 'node:test';
import {
  createPushToken,
  createRecordingPushSender,
} from '../support/notificationFactories.js';
import { waitForPushDeliveries } from '../../src/features/notifications/notifyMembers.js';
import { clearDatabase } from '../support/testDatabase.js';
import { startTestServer } from '../support/testServer.js';
import { collectEvents } from '../support/testSocket.js';
import { LIVE_SURFACES, performOthersActions } from './liveSurfaces.js';
import { getSurfaceKey } from './probes.js';
import { READ_SURFACES } from './readSurfaces.js';
import { RELATIONSHIPS } from './relationships.js';
import { createScenario, saveUrls } from './scenario.js';
import { WRITE_SURFACES } from './writeSurfaces.js';

const SURFACES = [...READ_SURFACES, ...LIVE_SURFACES, ...WRITE_SURFACES];

const server = await startTestServer({
  pushSender: createRecordingPushSender(),
});
const { context } = server;
after(() => server.close());
beforeEach(() => clearDatabase(context.pool));

/** The actor's phone is connected before the relationship begins. */
const arrangeScenario = async relationship => {
  const scenario = await createScenario(context);
  const actor = relationship.actsAsStranger
    ? scenario.stranger
    : scenario.viewer;
  const savedUrls = await saveUrls(server, scenario);
  await createPushToken(context, actor);
  const socket = await server.connectSocket(actor);

  await relationship.apply?.(context, scenario);
  await (relationship.refusals?.socket === 'disconnected'
    ? socket.disconnection
    : collectEvents(socket));
  await waitForPushDeliveries();
  socket.receivedEvents.length = 0;
  context.pushSender.sentPushes.length = 0;
  return { ...scenario, server, actor, socket, savedUrls };
};

const probeSurfaces = async (surfaces, scenario) => {
  const outcomes = {};
  for (const surface of surfaces) {
    outcomes[surface.name] = await surface.probe(scenario);
  }
  return outcomes;
};

const getExpectedOutcome = ({ access, expected }, relationshipName) => {
  const { refusals, hidesOthers, actsAsStranger } =
    RELATIONSHIPS[relationshipName];
  return (
    refusals?.[access] ??
    expected[relationshipName] ??
    (hidesOthers ? expected.otherHidden : undefined) ??
    (actsAsStranger ? expected.stranger : undefined) ??
    expected.otherwise
  );
};

for (const [name, relationship] of Object.entries(RELATIONSHIPS)) {
  test(`every surface has the expected outcome: ${name}`, async () => {
    const scenario = await arrangeScenario(relationship);
    const readOutcomes = await probeSurfaces(READ_SURFACES, scenario);
    await performOthersActions(scenario);
    const laterOutcomes = await probeSurfaces(
      [...LIVE_SURFACES, ...WRITE_SURFACES],
      scenario,
    );
    assert.deepEqual(
      { ...readOutcomes, ...laterOutcomes },
      Object.fromEntries(
        SURFACES.map(surface => [
          surface.name,
          getExpectedOutcome(surface, name),
        ]),
      ),
    );
  });
}

const listUncovered = keys =>
  keys.filter(key => !SURFACES.map(getSurfaceKey).includes(key));

test('the table covers every route', () => {
  const routes = Object.entries(server.app.swagger().paths).flatMap(
    ([path, operations]) =>
      Object.keys(operations).map(method => `${method.toUpperCase()} ${path}`),
  );
  assert.deepEqual(listUncovered(routes), []);
});

test('the table covers every socket event and push kind', async () => {
  const rulesDirectory = new URL('../../../rules/src/', import.meta.url);
  const modules = await Promise.all(
    (await fs.readdir(rulesDirectory)).map(
      file => import(new URL(file, rulesDirectory)),
    ),
  );
  const constants = modules
    .flatMap(Object.entries)
    .filter(([, value]) => typeof value === 'string');
  const events = constants
    .map(([, value]) => value)
    .filter(value => /^[a-z]+:[a-z]+$/.test(value));
  const pushKinds = constants
    .filter(([name]) => name.startsWith('NOTIFY_'))
    .map(([, kind]) => `push:${kind}`);
  assert.ok(events.includes('message:new'));
  assert.deepEqual(listUncovered([...events, ...pushKinds]), []);
});
