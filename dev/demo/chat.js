import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@amikina/rules/durations';
import {
  openDirectConversation,
  sendMessage,
} from '../../server/src/features/chat/actions.js';
import { markConversationRead } from '../../server/src/features/chat/presence.js';
import { startSession } from '../../server/src/features/sign-in/sessions.js';
import { DIALOGUES, FRIEND } from './chatDialogues.js';

const MESSAGE_INTERVAL_MS = 2 * MINUTE_MS;

const withTime = (context, timeMs) => ({
  ...context,
  clock: { now: () => new Date(timeMs) },
});

async function seedDialogue(context, demo, persona, friend, dialogue) {
  const { hoursAgo, lines = [], unreadCount = 0 } = dialogue;
  let timeMs = context.clock.now() - hoursAgo * HOUR_MS;
  const conversationId = await openDirectConversation(
    withTime(context, timeMs),
    persona.id,
    friend.id,
  );
  const sessions = new Map();
  for (const { id: memberId } of [persona, friend]) {
    const { sessionId } = await startSession(context, memberId);
    sessions.set(memberId, { memberId, sessionId });
  }

  for (const [speaker, text, { scene, pauseHours = 0 } = {}] of lines) {
    const sender = speaker === FRIEND ? friend : persona;
    timeMs += MESSAGE_INTERVAL_MS + pauseHours * HOUR_MS;
    await sendMessage(withTime(context, timeMs), sessions.get(sender.id), {
      clientId: randomUUID(),
      conversationId,
      text,
      photoId: scene && (await demo.createScenePhoto(sender.id, scene)),
    });
  }
  await markConversationRead(context, friend, {
    conversationId,
    seq: lines.length,
  });
  await markConversationRead(context, persona, {
    conversationId,
    seq: lines.length - unreadCount,
  });
}

export async function seedChat(context, demo) {
  const { free, premium, mum } = demo.personas;
  await seedDialogue(context, demo, free, premium, DIALOGUES.hike);

  const dialoguesByPersona = [
    [free, [DIALOGUES.books, DIALOGUES.coffee, DIALOGUES.newInTown]],
    [premium, [DIALOGUES.exhibition, DIALOGUES.cooking]],
    [mum, [DIALOGUES.playground]],
  ];
  for (const [persona, dialogues] of dialoguesByPersona) {
    const silentDialogues = dialogues.map((_dialogue, index) => ({
      hoursAgo: 2 + index * 20,
    }));
    for (const dialogue of [...dialogues, ...silentDialogues]) {
      const [friend] = demo.takeMembers(
        1,
        persona.isMum ? { isMum: true } : {},
      );
      await seedDialogue(context, demo, persona, friend, dialogue);
    }
  }
}
