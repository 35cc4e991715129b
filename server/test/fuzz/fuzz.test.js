/** FUZZ_SEED chooses the mutations. FUZZ_SAMPLES is their number per field; 100 includes every edge value. */
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import { socketHandlers } from '../../src/features/registry.js';
import { createScenario, saveUrls } from '../access/scenario.js';
import { startLocalAppStore } from '../purchases/support/localAppStore.js';
import { createModerator } from '../support/moderationFactories.js';
import { createTestClock } from '../support/standIns.js';
import { startTestServer } from '../support/testServer.js';
import { connectTestSocket } from '../support/testSocket.js';
import { listMutations } from './mutations.js';
import { listRequestBuilders, PAYLOAD_BUILDERS } from './validInputs.js';

let nextSeed = Number(process.env.FUZZ_SEED ?? 1);
const FUZZ_OPTIONS = {
  drawSeed: () => nextSeed++,
  sampleCount: Number(process.env.FUZZ_SAMPLES ?? 12),
};

// These routes use up what others need, so each gets a scenario of its own.
const DESTRUCTIVE_ROUTE_PATTERN = /^POST \/(blocks|cheers.*dismiss|.*cancel)$/;

const MALFORMED_BODIES = [
  ['application/json', '{"a":'],
  ['application/json', '{"__proto__":{"a":1}}'],
  ['application/json', Buffer.from([0xff, 0xfe, 0x7b, 0])],
  ['text/plain', 'text'],
  ['application/x-www-form-urlencoded', 'a=1'],
  ['multipart/form-data', 'no boundary'],
  ['multipart/form-data; boundary=b', '--b--'],
  [
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ntruncated',
  ],
  [';', '{}'],
];

const BODY_MUTATIONS = MALFORMED_BODIES.map(
  ([contentType, content]) =>
    input => ({
      ...input,
      body: Buffer.from(content),
      headers: { ...input.headers, 'content-type': contentType },
    }),
);

const CREDENTIAL_MUTATIONS = ['', 'e30.e30.', '%ff%00'].map(token => input => ({
  ...input,
  headers: {
    ...input.headers,
    authorization: `Bearer ${token}`,
    cookie: `amikina_moderator=${token}`,
  },
}));

const clock = createTestClock();
const appStore = await startLocalAppStore(clock);
const server = await startTestServer({
  clock,
  rateLimiter: { enforceLimit() {} },
  storeVerifiers: { ios: appStore.createVerifier() },
});
after(() => Promise.all([server.close(), appStore.close()]));

const createFuzzScenario = async () => {
  const scenario = await createScenario(server.context);
  return {
    ...scenario,
    server,
    appStore,
    savedUrls: await saveUrls(server, scenario),
    moderator: await createModerator(server.context),
  };
};

const sharedScenario = await createFuzzScenario();

/** Splits a request into the parts that are mutated. */
const toInput = (path, { url = path, ...request }) => {
  const { pathname, searchParams } = new URL(url, server.url);
  const segments = pathname.split('/');
  const params = path
    .split('/')
    .map((name, index) => [name, segments[index]])
    .filter(([name]) => name.startsWith('{'));
  return {
    ...request,
    params: Object.fromEntries(params),
    query: Object.fromEntries(searchParams),
  };
};

const encodeUrlValue = value =>
  encodeURIComponent(String(value).toWellFormed());

const sendInput = (scenario, { method, path }, input) => {
  const { member = scenario.viewer, params, query, body } = input;
  const queryText = Object.entries(query)
    .flatMap(([name, values]) =>
      [values].flat().map(value => `${name}=${encodeUrlValue(value)}`),
    )
    .join('&');
  return server.sendRequest(
    member,
    method,
    `${path.replace(/\{\w+\}/g, name => encodeUrlValue(params[name]))}?${queryText}`,
    Buffer.isBuffer(body) ? body : JSON.stringify(body),
    {
      'content-type': 'application/json',
      ...scenario.moderator.headers,
      ...input.headers,
    },
  );
};

const listRouteMutations = ({ method, operation }, { params, query, body }) => {
  const queryNames = (operation.parameters ?? [])
    .filter(parameter => parameter.in === 'query')
    .map(({ name }) => [name, {}]);
  const bodySchema = operation.requestBody?.content['application/json']?.schema;
  const properties = {
    query: { properties: Object.fromEntries(queryNames) },
    ...(bodySchema && { body: bodySchema }),
  };
  return [
    ...listMutations(
      { params, query, ...(bodySchema && { body }) },
      { properties },
      FUZZ_OPTIONS,
    ),
    ...CREDENTIAL_MUTATIONS,
    ...(method === 'GET' ? [] : BODY_MUTATIONS),
  ];
};

/**
 * Sends each mutation of `buildInput()`, and then the valid input. `send`
 * resolves with the refusal, if any. An accepted input is not used again.
 */
const assertNoServerError = async ({
  buildInput,
  listInputMutations,
  send,
}) => {
  let input = await buildInput();
  for (const mutate of listInputMutations(input)) {
    const mutant = mutate(input);
    const refusal = await send(mutant);
    const { params, query, body } = mutant;
    assert.ok(
      !refusal?.isServerError,
      JSON.stringify({ params, query, body }).slice(0, 500),
    );
    input = refusal ? input : await buildInput();
  }
  const refusal = await send(input);
  assert.ok(
    !['invalid', 'unauthorized', 'not_found'].includes(refusal?.code),
    `The unmutated input was refused: ${refusal?.message}`,
  );
};

const fuzzRoute = async (route, buildRequest) => {
  const scenario = DESTRUCTIVE_ROUTE_PATTERN.test(route.key)
    ? await createFuzzScenario()
    : sharedScenario;
  await assertNoServerError({
    buildInput: async () => toInput(route.path, await buildRequest(scenario)),
    listInputMutations: input => listRouteMutations(route, input),
    async send(input) {
      const { status, body } = await sendInput(scenario, route, input);
      return status >= 400
        ? { ...body.error, isServerError: status >= 500 }
        : undefined;
    },
  });
};

for (const { event, schema } of socketHandlers) {
  test(`malformed input causes no server error: ${event}`, async () => {
    const scenario = await createFuzzScenario();
    const socket = await server.connectSocket(scenario.viewer);
    for (const buildPayload of PAYLOAD_BUILDERS[event]) {
      await assertNoServerError({
        buildInput: () => ({ body: buildPayload(scenario) }),
        listInputMutations: input => [
          ...listMutations(
            input,
            {
              properties: {
                body: convertSchema(schema.resolve({ value: input.body })),
              },
            },
            FUZZ_OPTIONS,
          ),
          () => ({ body: Buffer.from('binary') }),
          ({ body }) => ({ body: { ...body, text: Buffer.from('binary') } }),
        ],
        async send({ body }) {
          const { error } = await socket.emitWithAck(event, body);
          return (
            error && { ...error, isServerError: error.code === 'server_error' }
          );
        },
      });
    }
  });
}

for (const [path, operations] of Object.entries(server.app.swagger().paths)) {
  for (const [methodName, operation] of Object.entries(operations)) {
    const method = methodName.toUpperCase();
    const key = `${method} ${path}`;
    test(`malformed input causes no server error: ${key}`, async () => {
      for (const buildRequest of listRequestBuilders(key)) {
        await fuzzRoute({ key, method, path, operation }, buildRequest);
      }
    });
  }
}

test('the jobs that the accepted input queued succeed', async () => {
  await server.runJobs();
  const { rows } = await server.context.pool.query(
    'select last_error from graphile_worker.jobs where last_error is not null',
  );
  assert.deepEqual(rows, []);
});

test('a socket token of any type is refused as unauthorized', async () => {
  for (const token of [null, 1, {}, ['a'], '\0', 'e30.e30.']) {
    await assert.rejects(
      connectTestSocket(server.url, token),
      error => error.data.code === 'unauthorized',
    );
  }
});

test('a malformed Socket.IO packet closes only its own connection', async () => {
  const { viewer, conversationId } = sharedScenario;
  const otherSocket = await server.connectSocket(viewer);
  for (const packet of [
    '2{',
    '2[]',
    '2[{}]',
    '2["disconnect"]',
    '9',
    '5x-["a"]',
  ]) {
    const socket = await server.connectSocket(viewer);
    socket.io.engine.write(packet);
    await socket.disconnection;
  }
  const reply = await otherSocket.emitWithAck('conversation:typing', {
    conversationId,
  });
  assert.deepEqual(reply, {});
});
