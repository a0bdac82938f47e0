import { toActivity, weightOnDay } from '@wendwell/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { allowsTracking } from '../services/locationAccess.js';
import { useServices, useUser } from './provider.js';
import { useEntries } from './records.js';

export const useRecorder = () => useUser().recording;
export const useRecording = (selector) => useStore(useRecorder().state, selector);

/** The figures of the session under way, at `now`. */
export function useSessionFigures(session, now) {
  const metrics = useEntries('metrics');
  const weightKg = useMemo(() => weightOnDay(metrics, session.startedAt), [metrics, session.startedAt]);
  return toActivity(session, weightKg, now);
}

export function useLocationAccess() {
  const { state, check, request } = useServices().locationAccess;
  const { access, canAskAgain } = useStore(
    state,
    useShallow((current) => current),
  );
  return {
    access,
    canAskAgain,
    allowed: allowsTracking(access),
    check,
    request: () => request().then(allowsTracking),
  };
}
