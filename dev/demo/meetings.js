import { HOUR_MS, MINUTE_MS } from '@amikina/rules/durations';
import { openDirectConversation } from '../../server/src/features/chat/actions.js';
import { markConversationRead } from '../../server/src/features/chat/presence.js';
import { startSession } from '../../server/src/features/sign-in/sessions.js';
import { createMessage } from '../../server/test/support/chatFactories.js';
import {
  buildFutureTime,
  createAgreedMeeting,
  createSuggestion,
} from '../../server/test/support/meetingFactories.js';

// `lines` alternate between the friend and the persona. `times` are [days ahead, time].
const SCENARIOS = [
  {
    personaName: 'free',
    hoursAgo: 5,
    lines: [
      'I keep meaning to see the palm house and never get round to it.',
      'Same here! Shall we just pick a day?',
    ],
    place: 'Nymphenburg Botanical Garden',
    times: [[2, '11:00']],
    isAgreed: true,
  },
  {
    personaName: 'free',
    hoursAgo: 1,
    lines: [
      'Have you found a good cinnamon bun in this city yet?',
      'Not yet, and I’ve been looking. Do you know a place?',
    ],
    place: 'Café Frischhut',
    times: [
      [3, '17:00'],
      [4, '09:30'],
      [6, '15:00'],
    ],
  },
  {
    personaName: 'mum',
    hoursAgo: 3,
    lines: [
      'We’re free most mornings before nap time, if you fancy a pram walk.',
      'Yes please, I need the fresh air.',
    ],
    place: 'Westpark, by the rose garden',
    times: [[2, '10:00']],
    isAgreed: true,
  },
];

const signInMember = async (context, { id }) => ({
  id,
  ...(await startSession(context, id)),
});

async function seedScenario(currentContext, demo, scenario) {
  const { personaName, hoursAgo, lines, place, times, isAgreed } = scenario;
  let nowMs = currentContext.clock.now() - hoursAgo * HOUR_MS;
  const context = { ...currentContext, clock: { now: () => new Date(nowMs) } };
  const persona = demo.personas[personaName];
  const [friend] = demo.takeMembers(1, { isMum: persona.isMum });
  const proposer = await signInMember(context, friend);
  const invitee = await signInMember(context, persona);
  const conversationId = await openDirectConversation(
    context,
    proposer.id,
    invitee.id,
  );

  for (const [index, text] of lines.entries()) {
    const sender = index % 2 === 0 ? proposer : invitee;
    await createMessage(context, sender, conversationId, text);
    nowMs += 4 * MINUTE_MS;
  }

  const [dateTime, ...otherDateTimes] = times.map(([dayCount, time]) =>
    buildFutureTime(currentContext, dayCount, time),
  );
  const suggestion = { dateTime, otherDateTimes, place };
  if (isAgreed) {
    await createAgreedMeeting(context, {
      proposer,
      invitee,
      conversationId,
      ...suggestion,
    });
  } else {
    await createSuggestion(context, proposer, conversationId, suggestion);
  }
  await markConversationRead(context, persona, {
    conversationId,
    seq: isAgreed ? lines.length + 1 : lines.length,
  });
}

export async function seedMeetings(context, demo) {
  for (const scenario of SCENARIOS) {
    await seedScenario(context, demo, scenario);
  }
}
