import { STATUS_DELETED } from '@amikina/rules/profile';
import { fetchPage } from '../../database/pagination.js';

export const listSupportRequests = (context, cursor) =>
  fetchPage(
    context,
    context.db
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
      listName: 'support_requests',
      keys: ['request.createdAt', 'request.id'],
    },
  );

export const listDeletionRequests = (context, cursor) =>
  fetchPage(
    context,
    context.db
      .selectFrom('deletionRequests')
      .select(['memberId as id', 'requestedAt', 'completedAt']),
    {
      cursor,
      listName: 'deletion_requests',
      keys: ['requestedAt', 'memberId'],
    },
  );
