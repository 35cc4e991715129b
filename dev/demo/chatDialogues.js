const PERSONA = 'persona';
export const FRIEND = 'friend';

/** A line is `[speaker, text, { scene?, pauseHours? }]`. `unreadCount` is the persona's. */
export const DIALOGUES = {
  hike: {
    hoursAgo: 26,
    unreadCount: 2,
    lines: [
      [FRIEND, 'Hi Lena! Which hike around here would you do again tomorrow?'],
      [PERSONA, 'Herzogstand, no question. You see two lakes from the top.'],
      [PERSONA, 'This was in October', { scene: 'mountains' }],
      [FRIEND, 'Oh wow. Can you get there without a car?'],
      [PERSONA, 'Train to Kochel, then the bus. Under two hours.'],
      [FRIEND, 'I looked it up and I’m in.', { pauseHours: 25 }],
      [FRIEND, 'Coffee first, so we can plan? I’ll bring pastéis de nata.'],
    ],
  },
  books: {
    hoursAgo: 5,
    unreadCount: 1,
    lines: [
      [PERSONA, 'What are you reading at the moment?'],
      [FRIEND, 'Three books at once and finishing none of them.'],
      [PERSONA, 'Sounds as if you need a book club of two.'],
      [FRIEND, 'Pick one and I’ll catch up!', { scene: 'books' }],
    ],
  },
  coffee: {
    hoursAgo: 30,
    lines: [
      [FRIEND, 'Who makes the best coffee in town?'],
      [PERSONA, 'There’s a tiny roastery near Gärtnerplatz. Four seats.'],
      [FRIEND, 'Then we’d better go early.'],
      [PERSONA, 'Deal. I’ll check my shifts and send you a time.'],
    ],
  },
  newInTown: {
    hoursAgo: 100,
    lines: [
      [FRIEND, 'Hello! How long did it take you to feel at home here?'],
      [PERSONA, 'About one summer by the Isar. It gets easier, I promise.'],
      [FRIEND, 'Thank you, I needed to hear that today.'],
    ],
  },
  exhibition: {
    hoursAgo: 3,
    unreadCount: 1,
    lines: [
      [PERSONA, 'Is there an exhibition you’re keen to see?'],
      [FRIEND, 'This one, before it closes!', { scene: 'gallery' }],
    ],
  },
  cooking: {
    hoursAgo: 52,
    lines: [
      [FRIEND, 'You really always cook for six?'],
      [PERSONA, 'Always. My freezer is begging for help.'],
      [FRIEND, 'I volunteer. I’ll bring dessert.'],
    ],
  },
  playground: {
    hoursAgo: 4,
    unreadCount: 1,
    lines: [
      [FRIEND, 'Do you know a playground with both shade and coffee?'],
      [PERSONA, 'Hirschgarten! We’re there most mornings.'],
      [FRIEND, 'Perfect. We’ll be the ones running late.'],
    ],
  },
};
