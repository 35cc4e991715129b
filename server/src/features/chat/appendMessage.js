import { randomUUID } from 'node:crypto';
import { KIND_MEMBERSHIP } from '@amikina/rules/chat';
import { MESSAGE_NEW } from '@amikina/rules/socketEvents';
import { sql } from 'kysely';
import { isRecipient } from '../../access/conversations.js';
import { definePreparedQuery } from '../../database/preparedQuery.js';
import { emitToMembers } from '../../realtime/rooms.js';
import { presentMessage, selectSenderName } from './messageReplies.js';

// The row lock on the conversation makes messages commit in seq order.
const buildSeqUpdate = (db, param, condition) =>
  db
    .updateTable('conversations')
    .set({ lastSeq: sql`last_seq + 1` })
    .where('conversations.id', '=', param('conversationId', 'uuid'))
    .where(condition)
    .returning([
      'id',
      'type',
      'title',
      'lowMemberId',
      'highMemberId',
      'lastSeq',
    ]);

const buildMessageInsert = (db, param) => {
  const values = {
    id: param('id', 'uuid'),
    conversationId: sql.ref('numbered.id'),
    seq: sql.ref('numbered.lastSeq'),
    kind: param('kind', 'text'),
    senderId: param('senderId', 'uuid'),
    clientId: param('clientId', 'uuid'),
    text: param('text', 'text'),
    photo: param('photo', 'jsonb'),
    meetSuggestion: param('meetSuggestion', 'jsonb'),
    createdAt: param('createdAt', 'timestamptz'),
  };
  return db
    .insertInto('messages')
    .columns(Object.keys(values))
    .expression(
      db
        .selectFrom('numbered')
        .select(Object.entries(values).map(([name, value]) => value.as(name))),
    );
};

const buildRecipientUpdate = (db, param) =>
  db
    .updateTable('conversationMembers')
    .from('numbered as conversations')
    .set(eb => ({
      lastMessageAt: param('createdAt', 'timestamptz'),
      receivedSeq: eb
        .case()
        .when(
          eb.or([
            eb('conversationMembers.memberId', '=', param('senderId', 'uuid')),
            eb(param('kind', 'text'), '=', sql.lit(KIND_MEMBERSHIP)),
          ]),
        )
        .then(eb.ref('conversationMembers.receivedSeq'))
        .else(eb.ref('conversations.lastSeq'))
        .end(),
    }))
    .whereRef('conversationMembers.conversationId', '=', 'conversations.id')
    .where(isRecipient(param('senderId', 'uuid')))
    .returning('conversationMembers.memberId');

/**
 * Defines one statement that numbers a message, stores it and updates its
 * recipients' chat lists, provided that `buildCondition(param)` holds for the
 * conversation. The returned `(context, values)` also emits the message, and
 * resolves with `{ message, recipientIds, groupTitle }`, or undefined when the
 * condition fails.
 */
export const defineMessageAppend = (name, buildCondition) => {
  const executeAppend = definePreparedQuery(name, (db, param) =>
    db
      .with('numbered', cte =>
        buildSeqUpdate(cte, param, buildCondition(param)),
      )
      .with('inserted', cte => buildMessageInsert(cte, param))
      .with('recipients', cte => buildRecipientUpdate(cte, param))
      .selectFrom('numbered')
      .select([
        'numbered.lastSeq as seq',
        'numbered.title',
        selectSenderName(param('senderId', 'uuid')).as('senderName'),
        sql`(select json_agg(member_id) from recipients)`.as('recipientIds'),
      ]),
  );

  return async (context, values) => {
    const row = {
      id: randomUUID(),
      version: 1,
      clientId: null,
      photo: null,
      meetSuggestion: null,
      isRemoved: false,
      createdAt: context.clock.now().toISOString(),
      ...values,
    };
    const [result] = await executeAppend(context, row);
    if (!result) {
      return undefined;
    }
    const message = presentMessage(context, { ...row, ...result });
    const recipientIds = result.recipientIds ?? [];
    emitToMembers(context, recipientIds, MESSAGE_NEW, message);
    return { message, recipientIds, groupTitle: result.title };
  };
};
