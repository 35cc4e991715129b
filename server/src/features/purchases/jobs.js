import { claimRetryJob } from './claimRetries.js';
import { acknowledgementJob, voidedPurchasesJob } from './googlePlayJobs.js';
import { sandboxSweepJob } from './testers.js';

export const purchaseJobs = [
  claimRetryJob,
  acknowledgementJob,
  voidedPurchasesJob,
  sandboxSweepJob,
];
