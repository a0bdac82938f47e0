import { METRIC_MEASURES, toShown } from '@wendwell/core';

/** One field of the entries that have it, as a chart's points in the user's unit. */
export const seriesOf = (metrics, field, prefs) =>
  metrics
    .filter((entry) => entry[field] != null)
    .map((entry) => ({ t: Date.parse(entry.recordedAt), value: toShown(METRIC_MEASURES[field], entry[field], prefs) }));
