import { COLLECTIONS } from '@wendwell/core';
import { subMonths } from 'date-fns/subMonths';
import { useState } from 'react';
import { useNow } from './useNow.js';

const PERIODS = {
  quarter: { label: '3 months', months: 3 },
  year: { label: '1 year', months: 12 },
  all: { label: 'All time' },
};

/** The `rows` within a period, and the props of the segments that choose it. It opens on the shortest with any. */
export function usePeriod(collection, rows) {
  const { timeField } = COLLECTIONS[collection];
  const now = useNow();
  const [chosen, onChange] = useState(null);

  const startOf = (period) => (period === 'all' ? '' : subMonths(now, PERIODS[period].months).toISOString());
  const value =
    chosen ?? Object.keys(PERIODS).find((period) => rows.length === 0 || rows.at(-1)[timeField] >= startOf(period));
  const start = startOf(value);
  return [rows.filter((row) => row[timeField] >= start), { label: 'Period', choices: PERIODS, value, onChange }];
}
