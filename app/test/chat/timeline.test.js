import {
  buildTimeline,
  ROW_GROUP_HEADER,
} from '../../src/features/chat/timeline';

const OWN_ID = 'own';

const buildMessages = (...overrides) =>
  overrides.map((fields, index) => ({
    id: `message-${index + 1}`,
    clientId: `client-${index + 1}`,
    seq: index + 1,
    kind: 'message',
    state: 'sent',
    senderId: OWN_ID,
    createdAt: '2027-03-10T12:20:00.000Z',
    ...fields,
  }));

const buildRows = options =>
  buildTimeline({
    entries: [],
    ownId: OWN_ID,
    peerReadSeq: 0,
    firstUnreadSeq: null,
    ...options,
  });

const listHeaders = options =>
  buildRows(options).filter(row => row.type === ROW_GROUP_HEADER);

const listStatuses = options =>
  buildRows(options)
    .filter(row => row.hasStatus)
    .map(row => row.deliveryState);

test('a group ends at another sender and after a pause', () => {
  const messages = buildMessages(
    {},
    {},
    { senderId: 'peer' },
    { senderId: 'peer', createdAt: '2027-03-10T12:26:00.000Z' },
  );
  expect(listHeaders({ messages }).map(row => row.message.seq)).toEqual([
    1, 3, 4,
  ]);
});

test('each day has one separator', () => {
  const messages = buildMessages(
    {},
    { senderId: 'peer' },
    { createdAt: '2027-03-11T12:20:00.000Z' },
  );
  expect(listHeaders({ messages }).map(row => row.startsDay)).toEqual([
    true,
    false,
    true,
  ]);
});

test('a group shows one status for each delivery state in it', () => {
  const messages = buildMessages({}, {}, {}, {});
  const entries = [
    { clientId: 'unsent', state: 'queued', createdAt: messages[0].createdAt },
  ];
  expect(listStatuses({ messages, entries, peerReadSeq: 2 })).toEqual([
    'read',
    'sent',
    'queued',
  ]);
});

test('an entry that the history already holds is not shown twice', () => {
  const messages = buildMessages({});
  const entries = [{ ...messages[0], state: 'queued' }];
  expect(listStatuses({ messages, entries })).toEqual(['sent']);
});
