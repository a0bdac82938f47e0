import { activitySchema } from './activity.js';
import { metricSchema } from './metric.js';

/** The kinds of entry that the phone and the server sync, by their name in the API. */
export const COLLECTIONS = {
  metrics: { schema: metricSchema, timeField: 'recordedAt' },
  activities: { schema: activitySchema, timeField: 'startedAt' },
};
