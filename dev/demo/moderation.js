import { DAY_MS, HOUR_MS } from '@amikina/rules/durations';
import { STATUS_PENDING } from '@amikina/rules/profile';
import { suspendMember } from '../../server/src/features/moderation/memberDecisions.js';
import { addModerator } from '../../server/src/features/moderation/moderators.js';
import { createReport } from '../../server/src/features/safety/reports.js';
import { seedMember } from './community/seedMembers.js';
import { MODERATOR_EMAIL } from './personas.js';

const APPLICANTS = [
  {
    firstName: 'Marisol',
    age: 29,
    interests: ['dancing', 'languages', 'brunch'],
    photoCount: 3,
    bio: 'From Valencia, three weeks in. I’d love some company for dance classes and long breakfasts.',
  },
  {
    firstName: 'Gudrun',
    age: 63,
    interests: ['walking', 'museums', 'gardening'],
    photoCount: 2,
    bio: 'Newly retired and not planning to sit still. My daughter told me to try this.',
  },
  {
    firstName: 'Alex',
    age: 35,
    interests: ['hiking'],
    photoCount: 1,
    hasOnlyScenery: true,
    bio: 'Just looking.',
  },
];

const REPORTED_PROFILES = [
  {
    profile: {
      firstName: 'Crystal',
      age: 27,
      interests: ['business', 'travel'],
      bio: 'I quit my job and now earn from my phone. Message me to join my team!',
    },
    reports: [
      ['spam', 'Her whole profile is an advert.'],
      ['spam', 'She only wants to sign people up for an investment.'],
      ['fake_profile', ''],
    ],
  },
  {
    profile: {
      firstName: 'Jette',
      age: 33,
      interests: ['wine', 'concerts'],
      bio: 'Friends first, and then let’s see what happens.',
    },
    reports: [['flirting', 'This doesn’t sound platonic to me.']],
  },
];

const SUPPORT_REQUESTS = [
  {
    subject: 'An idea for rainy days',
    body: 'Could events show whether they are indoors? Thank you, I have met two lovely friends here already.',
    ageMs: 5 * HOUR_MS,
  },
  {
    subject: 'My village is missing',
    body: 'I live in a very small place and can’t find it in the list. Should I choose the nearest town?',
    ageMs: 2 * DAY_MS,
  },
];

export async function seedModeration(context, demo) {
  const seedInBerlin = profile =>
    seedMember(context, {
      ...profile,
      email: `${profile.firstName.toLowerCase()}@example.com`,
      cityId: demo.cityIds.berlin,
    });
  const berliners = demo.members.filter(({ area }) => area === 'berlin');

  await addModerator(context, MODERATOR_EMAIL);
  await suspendMember(
    context,
    { email: MODERATOR_EMAIL },
    {
      memberId: demo.personas.suspended.id,
      reason: 'Advertising and selling aren’t allowed on Amikina.',
    },
  );

  for (const applicant of APPLICANTS) {
    await seedInBerlin({ ...applicant, status: STATUS_PENDING });
  }

  for (const { profile, reports } of REPORTED_PROFILES) {
    const { id: targetId } = await seedInBerlin(profile);
    for (const [index, [reason, note]] of reports.entries()) {
      const reporter = { id: berliners[index].id, isVerified: true };
      await createReport(context, reporter, {
        targetType: 'user',
        targetId,
        reason,
        note,
      });
    }
  }

  await context.db
    .insertInto('supportRequests')
    .values(
      SUPPORT_REQUESTS.map(({ ageMs, ...request }, index) => ({
        ...request,
        memberId: berliners[index].id,
        createdAt: new Date(context.clock.now() - ageMs),
      })),
    )
    .execute();
}
