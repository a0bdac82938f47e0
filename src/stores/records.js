import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useNow } from '../hooks/useNow.js';
import { useUser } from './provider.js';

export const useRecordActions = () => useUser().records;
export const useRecords = (selector) => useStore(useRecordActions().state, selector);

export const useProfile = () => useRecords((state) => state.profile);

/** A collection's rows, oldest first. */
export const useEntries = (collection) => useRecords((state) => state[collection]);

/** What the rules read. */
export const useHealthRecords = () =>
  useRecords(useShallow(({ profile, metrics, goal, activities }) => ({ profile, metrics, goal, activities })));

/** The result of `rule(records, now)`, worked out again as records change and time passes. */
export function useRule(rule) {
  const records = useHealthRecords();
  const now = useNow();
  return useMemo(() => rule(records, now), [rule, records, now]);
}

/** Why the last refresh failed, unless another is under way. */
export const useRefreshProblem = () => useRecords((state) => (state.refreshing ? null : state.problem));
