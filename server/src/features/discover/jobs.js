import { deleteExpiredSkips } from './skips.js';

export const discoverJobs = [
  { name: 'sweep_skips', schedule: '23 * * * *', run: deleteExpiredSkips },
];
