import { toUtcDate } from '@amikina/rules/age';
import { DAY_MS } from '@amikina/rules/durations';
import { newEventSchema } from '@amikina/rules/events';
import { openDirectConversation } from '../../server/src/features/chat/actions.js';
import { createEvent } from '../../server/src/features/events/actions.js';
import {
  inviteFriend,
  joinEvent,
} from '../../server/src/features/events/attendance.js';
import { startSession } from '../../server/src/features/sign-in/sessions.js';
import { createMessage } from '../../server/test/support/chatFactories.js';
import { EVENT_PLANS } from './community/eventPlans.js';

function getLocalStart({ inDays, weekday, time }, now) {
  const dayCount = inDays ?? ((weekday - now.getUTCDay() + 6) % 7) + 1;
  return `${toUtcDate(new Date(now.getTime() + dayCount * DAY_MS))}T${time}`;
}

/** Returns the host, followed by the guests. */
function pickAttendees({ members, personas }, plan, planIndex) {
  const { area = 'munich', category, host, guests = [] } = plan;
  const candidates = members.filter(
    member => member.area === area && (category !== 'mums' || member.isMum),
  );
  const [otherHost, ...otherGuests] = Array.from(
    { length: plan.otherGuestCount + 1 },
    (_, offset) => candidates[(planIndex * 9 + offset) % candidates.length],
  );
  return [
    personas[host] ?? otherHost,
    ...guests.map(key => personas[key]),
    ...otherGuests,
  ];
}

async function seedEvent(context, demo, plan, attendees) {
  const now = context.clock.now();
  const yesterday = {
    ...context,
    clock: { now: () => new Date(now - DAY_MS) },
  };
  const [host, ...guests] = attendees;
  const input = newEventSchema.cast({
    ...plan,
    cityId: demo.cityIds[plan.area ?? 'munich'],
    localStart: getLocalStart(plan, now),
    photoId: plan.scene && (await demo.createScenePhoto(host.id, plan.scene)),
  });

  const eventId = await createEvent(yesterday, host, input);
  for (const guest of guests) {
    await joinEvent(yesterday, guest, eventId);
  }
  for (const key of plan.invitees ?? []) {
    await openDirectConversation(yesterday, host.id, demo.personas[key].id);
    await inviteFriend(yesterday, host, eventId, demo.personas[key].id);
  }

  const { conversationId } = await context.db
    .selectFrom('events')
    .select('conversationId')
    .where('id', '=', eventId)
    .executeTakeFirstOrThrow();
  for (const [index, text] of (plan.messages ?? []).entries()) {
    const { id } = attendees[index];
    const sender = { id, ...(await startSession(context, id)) };
    await createMessage(yesterday, sender, conversationId, text);
  }
}

export async function seedEvents(context, demo) {
  for (const [index, plan] of EVENT_PLANS.entries()) {
    await seedEvent(context, demo, plan, pickAttendees(demo, plan, index));
  }
}
