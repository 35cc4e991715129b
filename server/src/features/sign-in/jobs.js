import { sweepAbandonedAccounts } from './actions.js';
import { sweepChallenges } from './challenges.js';
import { sweepSessions } from './sessions.js';

export const signInSweepJob = {
  name: 'sweep_sign_ins',
  schedule: '17 3 * * *',
  async run(context) {
    await sweepChallenges(context);
    await sweepSessions(context);
    await sweepAbandonedAccounts(context);
  },
};
