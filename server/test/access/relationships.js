import { STATUS_PENDING } from '@amikina/rules/profile';
import { requestDeletion } from '../../src/features/account/deletion.js';
import { leaveEvent } from '../../src/features/events/attendance.js';
import { updateMember } from '../../src/features/members/actions.js';
import { suspendMember } from '../../src/features/moderation/memberDecisions.js';
import { blockMember } from '../../src/features/safety/blocks.js';
import { endSession } from '../../src/features/sign-in/sessions.js';
import { createMember, getViewer } from '../support/memberFactories.js';
import { reportMember } from '../support/moderationFactories.js';

const SIGNED_OUT_REFUSALS = {
  account: 'unauthorized',
  member: 'unauthorized',
  verified: 'unauthorized',
  socket: 'disconnected',
  delivery: 'disconnected',
  push: 'absent',
};

const applyToOthers =
  applyToOne =>
  async (context, { viewer, others }) => {
    for (const other of others) {
      await applyToOne(context, other, viewer);
    }
  };

const suspendAccount = (context, member) =>
  suspendMember(
    context,
    { email: 'moderator@example.com' },
    { memberId: member.id, reason: 'Spam' },
  );

const addReports =
  reporterCount =>
  async (context, { others }) => {
    for (let index = 0; index < reporterCount; index += 1) {
      const reporter = await createMember(context, { photoCount: 0 });
      for (const other of others) {
        await reportMember(context, reporter, other);
      }
    }
  };

/**
 * `apply` changes the scenario. `hidesOthers` selects a surface's
 * `expected.otherHidden`. `refusals` maps a surface's access level to the
 * outcome that overrides its own expectations.
 */
export const RELATIONSHIPS = {
  unrestricted: {},
  stranger: { actsAsStranger: true },
  notInChat: {
    apply: async (context, { viewer, groupEvent }) =>
      leaveEvent(context, await getViewer(context, viewer), groupEvent.id),
  },
  notMum: {
    apply: (context, { viewer }) =>
      updateMember(context, viewer.id, { isMum: false }),
  },
  blocking: {
    hidesOthers: true,
    apply: applyToOthers((context, other, viewer) =>
      blockMember(context, viewer.id, other.id),
    ),
  },
  blocked: {
    hidesOthers: true,
    apply: applyToOthers((context, other, viewer) =>
      blockMember(context, other.id, viewer.id),
    ),
  },
  otherSuspended: { hidesOthers: true, apply: applyToOthers(suspendAccount) },
  otherDeleted: {
    hidesOthers: true,
    apply: applyToOthers((context, other) =>
      requestDeletion(context, other.id),
    ),
  },
  // An unverified member can have none of the other roles.
  otherUnverified: {
    apply: (context, { candidate }) =>
      updateMember(context, candidate.id, {
        status: STATUS_PENDING,
        verifiedAt: null,
      }),
  },
  twoReporters: { apply: addReports(2) },
  threeReporters: { apply: addReports(3) },
  unverified: {
    actsAsStranger: true,
    apply: (context, { stranger }) =>
      updateMember(context, stranger.id, { status: STATUS_PENDING }),
    refusals: { verified: 'unverified', socket: 'unverified', push: 'absent' },
  },
  suspended: {
    apply: (context, { viewer }) => suspendAccount(context, viewer),
    refusals: {
      member: 'suspended',
      verified: 'suspended',
      socket: 'disconnected',
      delivery: 'disconnected',
      push: 'absent',
    },
  },
  deleted: {
    apply: (context, { viewer }) => requestDeletion(context, viewer.id),
    refusals: SIGNED_OUT_REFUSALS,
  },
  signedOut: {
    apply: (context, { viewer }) => endSession(context, viewer.sessionId),
    refusals: SIGNED_OUT_REFUSALS,
  },
};
