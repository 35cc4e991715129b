import { CHEER_SENT } from '@amikina/rules/cheers';
import { DAY_MS, HOUR_MS } from '@amikina/rules/durations';

const RECEIVED_CHEER_COUNTS = { free: 5, premium: 6, mum: 3 };
const SENT_CHEER_COUNT = 2;
const CHEER_INTERVAL_MS = 11 * HOUR_MS;

const buildCheer = (sender, recipient, createdAtMs) => ({
  fromUserId: sender.id,
  toUserId: recipient.id,
  status: CHEER_SENT,
  createdAt: new Date(createdAtMs),
});

/** Gives the personas waiting cheers, and sent ones from earlier days. */
export async function seedDiscover({ db, clock }, demo) {
  const nowMs = clock.now().getTime();
  const cheers = Object.entries(RECEIVED_CHEER_COUNTS).flatMap(
    ([personaName, receivedCount]) => {
      const persona = demo.personas[personaName];
      const receivedCheers = demo
        .takeMembers(receivedCount)
        .map((sender, index) =>
          buildCheer(sender, persona, nowMs - index * CHEER_INTERVAL_MS),
        );
      const sentCheers = demo
        .takeMembers(SENT_CHEER_COUNT)
        .map((recipient, index) =>
          buildCheer(persona, recipient, nowMs - (index + 1) * DAY_MS),
        );
      return [...receivedCheers, ...sentCheers];
    },
  );
  await db.insertInto('cheers').values(cheers).execute();
}
