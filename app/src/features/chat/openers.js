import { findInterest } from '@amikina/rules/interests';

const OPENER_COUNT = 3;

const QUESTIONS_BY_INTEREST = {
  hiking: 'Which hike around here would you do again tomorrow?',
  walking: 'Where’s your favourite place for a long walk?',
  cycling: 'Do you have a favourite route to cycle?',
  camping: 'What’s the best spot you’ve ever camped at?',
  gardening: 'What are you growing this year?',
  nature: 'Where do you go when you need some green?',
  skiing: 'Where do you usually go skiing?',
  sailing: 'How did you get into sailing?',
  travel: 'Where would you go if you had next week off?',
  yoga: 'Have you found a yoga class you’d recommend?',
  pilates: 'Pilates on the mat or on the reformer?',
  running: 'Where do you usually run?',
  fitness: 'What’s your favourite way to work out?',
  swimming: 'Lake, sea or pool?',
  climbing: 'Bouldering or ropes?',
  dancing: 'What kind of dancing do you do?',
  tennis: 'How long have you been playing tennis?',
  football: 'Do you play football, watch it, or both?',
  volleyball: 'Volleyball on the beach or indoors?',
  coffee: 'Who makes the best coffee in town?',
  brunch: 'Where’s your favourite place for brunch?',
  cooking: 'What do you cook when friends come round?',
  baking: 'What’s the last thing you baked?',
  wine: 'Do you know a good wine bar?',
  restaurants: 'Which restaurant is next on your list?',
  vegan: 'Where’s the best vegan food around here?',
  picnics: 'What’s your favourite picnic spot?',
  books: 'What are you reading at the moment?',
  cinema: 'What’s the last film that stayed with you?',
  theatre: 'Have you seen a good play lately?',
  museums: 'Which museum should I not miss?',
  art: 'Is there an exhibition you’re keen to see?',
  concerts: 'What’s the best concert you’ve been to?',
  history: 'Which bit of history could you talk about for hours?',
  podcasts: 'Which podcast should I try next?',
  series: 'What are you watching at the moment?',
  photography: 'What do you photograph most?',
  painting: 'What are you painting at the moment?',
  writing: 'What kind of things do you write?',
  pottery: 'Do you know a good pottery studio?',
  knitting: 'What’s on your needles right now?',
  crafts: 'What’s the last thing you made?',
  singing: 'Choir, band or karaoke?',
  music: 'Which instrument do you play?',
  festivals: 'Any festivals planned this year?',
  parties: 'Where do you go for a good night out?',
  comedy: 'Who always makes you laugh?',
  boardgames: 'Which board game do you never get tired of?',
  gaming: 'What are you playing at the moment?',
  quizzes: 'What’s your strongest quiz round?',
  markets: 'What’s your best flea market find?',
  fashion: 'Where do you find your favourite clothes?',
  languages: 'Which language are you learning?',
  volunteering: 'Where do you volunteer?',
  meditation: 'How did you get into meditation?',
  sustainability: 'Which green habit has really stuck for you?',
  dogs: 'Do you have a dog, or do you greet everyone else’s?',
  science: 'What’s the most surprising thing you’ve learnt lately?',
  technology: 'Are you tinkering with anything at the moment?',
  business: 'What are you working on these days?',
};

const GENERAL_OPENERS = [
  { icon: 'wave', text: 'Hi! What brought you to Amikina?' },
  { icon: 'sunny', text: 'What’s your idea of a good weekend?' },
  { icon: 'map', text: 'Which place in town would you show a new friend?' },
];

/** First messages `{ icon, text }`, drawn from `sharedInterests` before general ones. */
export const listOpeners = sharedInterests =>
  [
    ...sharedInterests
      .filter(key => key in QUESTIONS_BY_INTEREST)
      .map(key => ({
        icon: findInterest(key).icon,
        text: QUESTIONS_BY_INTEREST[key],
      })),
    ...GENERAL_OPENERS,
  ].slice(0, OPENER_COUNT);
