import { randomUUID } from 'node:crypto';
import { KIND_MEMBERSHIP } from '@amikina/rules/chat';
import { MESSAGE_NEW } from '@amikina/rules/socketEvents';
import { sql } from 'kysely';
import { isRecipient } from '../../access/conversations.js';
import { definePreparedQuery } from '../../database/preparedQuery.js';
import { emitToMembers } from '../../realtime/rooms.js';
import { presentMessage, selectSenderName } from './messageReplies.js';

const DRAFT_COLUMNS = [
  'id',
  'conversationId',
  'kind',
  'senderId',
  'clientId',
  'text',
  'photo',
  'meetSuggestion',
  'createdAt',
];

// The filter is always true. It makes the planner expect one row, and so use indexes for every join.
const selectDrafts = (db, param) =>
  db
    .selectFrom(
      sql`json_to_recordset(${param('drafts', 'json')})`.as(sql`drafts (
        id uuid, conversation_id uuid, kind text, sender_id uuid, session_id uuid, client_id uuid,
        text text, photo jsonb, meet_suggestion jsonb, created_at timestamptz, version integer
      )`),
    )
    .where('drafts.version', '=', sql.lit(1));

const toDraftRecord = draft => ({
  id: draft.id,
  conversation_id: draft.conversationId,
  kind: draft.kind,
  sender_id: draft.senderId,
  session_id: draft.sessionId,
  client_id: draft.clientId,
  text: draft.text,
  photo: draft.photo,
  meet_suggestion: draft.meetSuggestion,
  created_at: draft.createdAt.toISOString(),
  version: draft.version,
});

// The row lock on the conversation makes its messages commit in seq order.
const selectPermittedDrafts = (db, param, { condition, skipsLocked }) => {
  const lockedConversation = db
    .selectFrom('conversations')
    .select('conversations.id')
    .whereRef('conversations.id', '=', 'drafts.conversationId')
    .where(condition)
    .forNoKeyUpdate()
    .$if(skipsLocked, query => query.skipLocked());
  return selectDrafts(db, param)
    .crossJoinLateral(lockedConversation.as('locked'))
    .selectAll('drafts');
};

const buildSeqUpdate = db =>
  db
    .updateTable('conversations')
    .from('permitted')
    .set({ lastSeq: sql`last_seq + 1` })
    .whereRef('conversations.id', '=', 'permitted.conversationId')
    .returningAll('permitted')
    .returning([
      'lastSeq as seq',
      'type',
      'title',
      'lowMemberId',
      'highMemberId',
    ]);

const buildMessageInsert = db =>
  db
    .insertInto('messages')
    .columns([...DRAFT_COLUMNS, 'seq'])
    .expression(db.selectFrom('numbered').select([...DRAFT_COLUMNS, 'seq']));

// A row of `numbered` has the conversation's columns that isRecipient reads.
const buildRecipientUpdate = db =>
  db
    .updateTable('conversationMembers')
    .from('numbered as conversations')
    .set(eb => ({
      lastMessageAt: eb.ref('createdAt'),
      receivedSeq: eb
        .case()
        .when(
          eb.or([
            eb('memberId', '=', eb.ref('senderId')),
            eb('kind', '=', sql.lit(KIND_MEMBERSHIP)),
          ]),
        )
        .then(eb.ref('receivedSeq'))
        .else(eb.ref('seq'))
        .end(),
    }))
    .whereRef(
      'conversationMembers.conversationId',
      '=',
      'conversations.conversationId',
    )
    .where(isRecipient(sql.ref('conversations.senderId')))
    .returning(['id', 'seq', 'title', 'senderId', 'memberId']);

/** A message that is not stored yet. `values` holds its `conversationId`, `kind`, `senderId` and content. */
export const createDraft = ({ clock }, values) => ({
  id: randomUUID(),
  conversationId: values.conversationId,
  kind: values.kind,
  senderId: values.senderId,
  sessionId: values.sessionId,
  socketId: values.socketId,
  clientId: values.clientId ?? null,
  text: values.text,
  photo: values.photo ?? null,
  meetSuggestion: values.meetSuggestion ?? null,
  seq: null,
  senderName: null,
  version: 1,
  isRemoved: false,
  createdAt: clock.now(),
});

const deliverMessage = (
  context,
  draft,
  { seq, senderName, recipientIds, title },
) => {
  const message = presentMessage(
    context,
    Object.assign(draft, { seq, senderName }),
  );
  // The socket that sent the message gets it in its ack.
  emitToMembers(context, recipientIds, MESSAGE_NEW, message, {
    exceptSocketId: draft.socketId,
  });
  return { message, recipientIds, groupTitle: title };
};

/**
 * Defines one statement that numbers messages, stores them and updates their
 * recipients' chat lists. It leaves out a draft that fails `condition` (on
 * `drafts` and `conversations`) and, with `skipsLocked`, one whose conversation
 * another transaction holds.
 *
 * The returned `(context, drafts)` takes at most one draft for each
 * conversation. It emits the stored messages, and resolves with `{ message,
 * recipientIds, groupTitle }` or undefined for each draft.
 */
export const defineMessageAppend = (
  name,
  { condition, skipsLocked = false },
) => {
  const executeAppend = definePreparedQuery(name, (db, param) =>
    db
      .with('permitted', cte =>
        selectPermittedDrafts(cte, param, { condition, skipsLocked }),
      )
      .with('numbered', buildSeqUpdate)
      .with('inserted', buildMessageInsert)
      .with('recipients', buildRecipientUpdate)
      .selectFrom('recipients')
      .select([
        'id',
        'seq',
        'title',
        selectSenderName(sql.ref('recipients.senderId')).as('senderName'),
        sql`json_agg(member_id)`.as('recipientIds'),
      ])
      .groupBy(['id', 'seq', 'title', 'senderId']),
  );

  return async (context, drafts) => {
    const rows = await executeAppend(context, {
      drafts: JSON.stringify(drafts.map(toDraftRecord)),
    });
    const rowsById = new Map(rows.map(row => [row.id, row]));
    return drafts.map(draft => {
      const row = rowsById.get(draft.id);
      return row && deliverMessage(context, draft, row);
    });
  };
};
