import { advanceSeries } from './schedule.js';

// Keeps the backlog small for the first list request after a quiet period.
const advanceSeriesJob = {
  name: 'advance_event_series',
  schedule: '1,31 * * * *',
  run: advanceSeries,
};

export const eventJobs = [advanceSeriesJob];
