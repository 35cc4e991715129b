import { expressionBuilder } from 'kysely';
import { hasBlocked, isVisibleMember } from './members.js';

const eb = expressionBuilder();

/** Condition on `members`: the viewer may report this profile. */
export const isReportableMember = viewerId =>
  eb.or([
    isVisibleMember(viewerId),
    hasBlocked(viewerId, eb.ref('members.id')),
  ]);
