export const MODERATOR_EMAIL = 'moderator@example.com';

/** The members that the panel signs in as. All live in Munich. */
export const PERSONAS = {
  free: {
    firstName: 'Lena',
    email: 'lena@example.com',
    description: 'Free member',
    age: 31,
    interests: ['hiking', 'yoga', 'coffee', 'books', 'cooking', 'travel'],
    bio: 'Moved here from Hamburg for work and still get excited every time I see the Alps. Looking for friends for Saturday hikes and slow Sunday coffees.',
  },
  premium: {
    firstName: 'Sofia',
    email: 'sofia@example.com',
    description: 'Premium',
    age: 34,
    interests: [
      'travel',
      'cooking',
      'coffee',
      'hiking',
      'museums',
      'concerts',
      'photography',
    ],
    bio: 'Architect from Porto. I always cook for six, even when it’s just me, so I need more people at my table.',
  },
  mum: {
    firstName: 'Amira',
    email: 'amira@example.com',
    description: 'Mum',
    age: 36,
    isMum: true,
    interests: ['coffee', 'yoga', 'baking', 'books', 'swimming'],
    bio: 'Mum of two (4 and 1), pharmacist, expert in cold coffee. Up for playground mornings, and the odd evening with no playground at all.',
  },
  unverified: {
    firstName: 'Nora',
    email: 'nora@example.com',
    description: 'Not yet verified',
    status: 'pending_verification',
    age: 26,
    interests: ['climbing', 'coffee', 'concerts', 'travel'],
    bio: 'Just started my first job here and know exactly two people. Show me your favourite café?',
  },
  suspended: {
    firstName: 'Vera',
    email: 'vera@example.com',
    description: 'Suspended',
    age: 39,
    interests: ['yoga', 'running', 'travel'],
    bio: 'Wellness coach. Ask me about the supplements that changed my life!',
  },
};
