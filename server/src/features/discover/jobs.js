export const discoverJobs = [];
