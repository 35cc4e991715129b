import { sql } from 'kysely';
import { fetchPage } from '../../database/pagination.js';
import {
  MEMBER_PROFILE_COLUMNS,
  presentMemberProfile,
} from '../members/replies.js';
import { selectStatusVersion } from './decisionLog.js';

/** The members as a moderator sees them, for `presentModeratedMember`. */
export const selectModeratedMembers = ({ db }) =>
  db
    .selectFrom('members')
    .select([
      ...MEMBER_PROFILE_COLUMNS,
      'members.status',
      'members.verifiedAt',
      'members.suspensionReason',
      'members.createdAt',
      selectStatusVersion().as('statusVersion'),
      sql`md5(jsonb_build_array(first_name, birth_date, bio, photos)::text)`.as(
        'profileDigest',
      ),
    ]);

export const presentModeratedMember = (context, row) => ({
  ...row,
  ...presentMemberProfile(context, row),
});

/** Lists the members with `status`, oldest account first. */
export const listMembersByStatus = (context, status, cursor) =>
  fetchPage(
    context,
    selectModeratedMembers(context)
      .innerJoin('accounts', 'accounts.id', 'members.id')
      .select(({ fn }) =>
        fn.coalesce('accounts.email', 'accounts.phone').as('address'),
      )
      .where('members.status', '=', status),
    {
      cursor,
      direction: 'asc',
      listName: 'members_by_status',
      keys: ['members.createdAt', 'members.id'],
      presentRow: row => presentModeratedMember(context, row),
    },
  );
