export const eventJobs = [];
