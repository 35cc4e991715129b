import { KIND_MESSAGE, STATE_SENT } from '@amikina/rules/chat';
import { DELETED_MEMBER_NAME, STATUS_DELETED } from '@amikina/rules/profile';
import { expressionBuilder, sql } from 'kysely';
import {
  BOOLEAN,
  describeNullable,
  describeObject,
  INSTANT,
  INTEGER,
  STRING,
} from '../../http/replySchemas.js';
import { photoReply, presentPhoto } from '../photos/replies.js';

export const messageReply = describeObject({
  id: STRING,
  conversationId: STRING,
  seq: INTEGER,
  version: INTEGER,
  kind: STRING,
  clientId: describeNullable(STRING),
  senderId: describeNullable(STRING),
  senderName: describeNullable(STRING),
  text: STRING,
  photo: describeNullable(photoReply),
  imageUrl: describeNullable(STRING),
  meetSuggestion: describeNullable({
    ...describeObject({ dateTime: INSTANT, place: STRING }),
    additionalProperties: true,
  }),
  isRemoved: BOOLEAN,
  state: STRING,
  createdAt: INSTANT,
});

/** Subquery: the first name of `senderId`, or null once she is deleted. */
export const selectSenderName = senderId =>
  expressionBuilder()
    .selectFrom('members as sender')
    .select('sender.firstName')
    .where('sender.id', '=', senderId)
    .where('sender.status', '<>', sql.lit(STATUS_DELETED));

/** The select list on `messages` for `presentMessage`. */
export const MESSAGE_COLUMNS = [
  'messages.id',
  'messages.conversationId',
  'messages.seq',
  'messages.version',
  'messages.kind',
  'messages.clientId',
  'messages.senderId',
  'messages.text',
  'messages.photo',
  'messages.meetSuggestion',
  'messages.isRemoved',
  'messages.createdAt',
  selectSenderName(sql.ref('messages.senderId')).as('senderName'),
];

/** The same reply serves every reader. A deleted member's content is withheld before it is erased. */
export const presentMessage = (context, row) => {
  const hasSender = row.kind === KIND_MESSAGE || row.senderId !== null;
  const isSenderDeleted = hasSender && row.senderName === null;
  const isRemoved = row.isRemoved || isSenderDeleted;
  const photo = isRemoved ? null : presentPhoto(context, row.photo);
  return {
    id: row.id,
    conversationId: row.conversationId,
    seq: row.seq,
    version: row.version,
    kind: row.kind,
    clientId: row.clientId,
    senderId: isSenderDeleted ? null : row.senderId,
    senderName: isSenderDeleted ? DELETED_MEMBER_NAME : row.senderName,
    text: isRemoved ? '' : row.text,
    photo,
    imageUrl: photo?.url ?? null,
    meetSuggestion: isRemoved ? null : row.meetSuggestion,
    isRemoved,
    state: STATE_SENT,
    createdAt: new Date(row.createdAt).toISOString(),
  };
};
