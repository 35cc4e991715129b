import { abandonedJobSweepJob } from '../jobs/abandonedJobs.js';
import { mailSweepJob, memberMailJob } from '../jobs/mail.js';
import { erasureJob, erasureRetryJob } from './account/deletion.js';
import { privacyRoutes } from './account/privacyRoutes.js';
import { accountRoutes } from './account/routes.js';
import { supportMailJob } from './account/support.js';
import { chatRoutes } from './chat/routes.js';
import { chatSocketHandlers } from './chat/socketHandlers.js';
import { cheerRoutes } from './cheers/routes.js';
import { cityRoutes } from './cities/routes.js';
import { discoverJobs } from './discover/jobs.js';
import { discoverRoutes } from './discover/routes.js';
import { eventJobs } from './events/jobs.js';
import { eventRoutes } from './events/routes.js';
import { eventSocketHandlers } from './events/socketHandlers.js';
import { meetingJobs } from './meetings/jobs.js';
import { meetingRoutes } from './meetings/routes.js';
import { meetingSocketHandlers } from './meetings/socketHandlers.js';
import { moderationJobs } from './moderation/jobs.js';
import { moderationRoutes } from './moderation/routes.js';
import { mumRoutes } from './mums/routes.js';
import { notificationRoutes } from './notifications/routes.js';
import { photoSweepJob } from './photos/jobs.js';
import { photoRoutes } from './photos/routes.js';
import { purchaseJobs } from './purchases/jobs.js';
import { purchaseRoutes } from './purchases/routes.js';
import { safetyRoutes } from './safety/routes.js';
import { signInSweepJob } from './sign-in/jobs.js';
import { signInRoutes } from './sign-in/routes.js';

export const routePlugins = [
  signInRoutes,
  cityRoutes,
  photoRoutes,
  accountRoutes,
  privacyRoutes,
  safetyRoutes,
  discoverRoutes,
  cheerRoutes,
  chatRoutes,
  meetingRoutes,
  notificationRoutes,
  purchaseRoutes,
  eventRoutes,
  mumRoutes,
  moderationRoutes,
];

export const socketHandlers = [
  ...chatSocketHandlers,
  ...meetingSocketHandlers,
  ...eventSocketHandlers,
];

export const jobDefinitions = [
  abandonedJobSweepJob,
  memberMailJob,
  mailSweepJob,
  supportMailJob,
  erasureJob,
  erasureRetryJob,
  photoSweepJob,
  signInSweepJob,
  ...discoverJobs,
  ...meetingJobs,
  ...purchaseJobs,
  ...eventJobs,
  ...moderationJobs,
];
