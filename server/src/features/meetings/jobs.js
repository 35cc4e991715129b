export const meetingJobs = [];
