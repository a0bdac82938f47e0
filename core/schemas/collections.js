import { scoreMood } from '../mood.js';
import { activitySchema } from './activity.js';
import { metricSchema } from './metric.js';
import { MOOD_RESULT_FIELDS, moodSchema } from './mood.js';

/**
 * The kinds of entry that the phone and the server sync, by their name in the API.
 * `complete` adds the `derived` fields, which the server never takes on trust.
 */
export const COLLECTIONS = {
  metrics: { schema: metricSchema, timeField: 'recordedAt' },
  activities: { schema: activitySchema, timeField: 'startedAt' },
  moods: {
    schema: moodSchema,
    timeField: 'takenAt',
    derived: MOOD_RESULT_FIELDS,
    complete: (row) => ({ ...row, ...scoreMood(row.answers) }),
  },
};
