import { sweepModeratorSessions } from './sessions.js';

export const moderationJobs = [
  {
    name: 'sweep_moderator_sessions',
    schedule: '47 3 * * *',
    run: sweepModeratorSessions,
  },
];
