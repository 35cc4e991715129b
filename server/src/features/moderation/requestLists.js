import { STATUS_DELETED } from '@amikina/rules/profile';
import { fetchPage } from '../../database/pagination.js';

export const listSupportRequests = ({ db }, cursor) =>
  fetchPage(
    db
      .selectFrom('supportRequests as request')
      .innerJoin('members', 'members.id', 'request.memberId')
      .innerJoin('accounts', 'accounts.id', 'request.memberId')
      .select([
        'request.id',
        'request.subject',
        'request.body',
        'request.createdAt',
        'members.firstName',
        'accounts.email',
        'accounts.phone',
      ])
      .where('members.status', '<>', STATUS_DELETED),
    {
      cursor,
      keys: [
        ['request.createdAt', 'timestamptz'],
        ['request.id', 'uuid'],
      ],
      presentRow: row => row,
    },
  );

export const listDeletionRequests = ({ db }, cursor) =>
  fetchPage(
    db
      .selectFrom('deletionRequests')
      .select(['memberId as id', 'requestedAt', 'completedAt']),
    {
      cursor,
      keys: [
        ['requestedAt', 'timestamptz'],
        ['memberId', 'uuid'],
      ],
      presentRow: row => row,
    },
  );
