export const moderationJobs = [];
