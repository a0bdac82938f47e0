import { isOnboarded } from '@wendwell/core';
import { createStore, useStore } from 'zustand';
import { useServices, useUser } from './provider.js';

export const useAccountActions = () => useServices().account;
export const useAccount = (selector) => useStore(useAccountActions().state, selector);

const NO_RECORDS = createStore(() => ({ profile: null }));

/** How far signing in has come, which decides the pages that exist. */
export function useStage() {
  const { started, failure } = useAccount((state) => state);
  const user = useUser();
  const profile = useStore(user?.records.state ?? NO_RECORDS, (state) => state.profile);
  if (!started) return failure ? 'failed' : 'starting';
  if (!user) return 'guest';
  if (!profile) return 'syncing';
  return isOnboarded(profile) ? 'ready' : 'onboarding';
}
