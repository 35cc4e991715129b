import { HOUR_MS, MINUTE_MS } from '@amikina/rules/durations';
import {
  createReply,
  createThread,
} from '../../server/src/features/mums/actions.js';

const REPLY_INTERVAL_MS = 23 * MINUTE_MS;

const THREADS = [
  {
    ageHours: 96,
    topic: 'Two languages at home',
    text: 'I speak Spanish to my daughter and she answers in German. Did yours come round in the end, or should I be stricter?',
    replies: [
      'Keep going. Mine switched after two weeks with her grandparents.',
      'Audio stories in the car did more than any of my nagging.',
    ],
  },
  {
    ageHours: 50,
    topic: 'Back at work next month',
    text: 'Fourteen months at home and I’m equal parts excited and sick about it. What do you wish you had known?',
    replies: [
      'Start on a Wednesday if you can. A short first week helps a lot.',
      'Everyone will be ill until spring. It isn’t you doing it wrong.',
      'You get to drink a whole coffee while it’s hot. Enjoy that part!',
    ],
  },
  {
    ageHours: 27,
    topic: 'Cafés with room for a double pram',
    text: 'Twins, five months. I’d love to sit down somewhere without rearranging the furniture first.',
    replies: [],
  },
  {
    ageHours: 9,
    topic: 'Up at five, every single day',
    text: 'Earlier bedtime, later bedtime, blackout blinds: nothing helps. Mostly I’d like to hear that it ends.',
    replies: [
      'It ends. Mine is eleven and I have to drag her out of bed.',
      'Same here. If you ever want a very early walk, I’m in.',
    ],
  },
  {
    ageHours: 3,
    topic: 'Rainy day ideas for a toddler',
    text: 'Third wet day in a row and we have built every possible sofa fort. Where do you go when it pours?',
    replies: [
      'The children’s floor at the city library. Free, warm, and nobody minds noise.',
      'We ride the tram to the last stop and back. He thinks it’s a holiday.',
      'Waterproof trousers and the biggest puddle you can find. Best nap of the week.',
      'Stealing the tram idea. Anyone fancy joining on Friday?',
    ],
  },
];

export async function seedMums(context, demo) {
  const mums = [
    demo.personas.mum,
    ...demo.members.filter(({ isMum }) => isMum),
  ];
  const takeAuthor = () => ({ ...mums.shift(), isVerified: true });
  const backdateContext = ageMs => ({
    ...context,
    clock: { now: () => new Date(context.clock.now() - ageMs) },
  });

  for (const { ageHours, replies, ...fields } of THREADS) {
    let ageMs = ageHours * HOUR_MS;
    const thread = await createThread(
      backdateContext(ageMs),
      takeAuthor(),
      fields,
    );
    for (const text of replies) {
      ageMs -= REPLY_INTERVAL_MS;
      await createReply(backdateContext(ageMs), takeAuthor(), thread.id, {
        text,
      });
    }
  }
}
