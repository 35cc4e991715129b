import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@amikina/rules/durations';
import { proposeMeeting } from '../../src/features/meetings/proposeMeeting.js';
import { acceptMeeting } from '../../src/features/meetings/responses.js';
import { getViewer } from './memberFactories.js';

/** Returns the wall-clock `time` on the UTC day that is `dayCount` days ahead. */
export const buildFutureTime = ({ clock }, dayCount, time = '10:00') =>
  `${new Date(clock.now().getTime() + dayCount * DAY_MS).toISOString().slice(0, 10)}T${time}`;

/** Sends a suggestion as `proposer` and returns its card. */
export const createSuggestion = async (
  context,
  proposer,
  conversationId,
  overrides,
) => {
  const message = await proposeMeeting(
    context,
    { memberId: proposer.id, sessionId: proposer.sessionId },
    {
      clientId: randomUUID(),
      conversationId,
      meetSuggestion: {
        dateTime: buildFutureTime(context, 3),
        otherDateTimes: [],
        place: 'Café Luitpold',
        ...overrides,
      },
    },
  );
  return message.meetSuggestion;
};

/** Returns the card of a suggestion that `invitee` has accepted. */
export const createAgreedMeeting = async (
  context,
  { proposer, invitee, conversationId, ...overrides },
) => {
  const { id } = await createSuggestion(
    context,
    proposer,
    conversationId,
    overrides,
  );
  return acceptMeeting(context, await getViewer(context, invitee), id, 0);
};
