import { toActivity, weightOnDay } from '@wendwell/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';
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
  const access = useStore(state, (current) => current.access);
  return {
    access,
    allowed: allowsTracking(access),
    check,
    request: () => request().then(allowsTracking),
  };
}
