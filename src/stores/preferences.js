import { useStore } from 'zustand';
import { useUser } from './provider.js';

export function usePreference(name) {
  const { state, change } = useUser().preferences;
  return [useStore(state, (preferences) => preferences[name]), (value) => change({ [name]: value })];
}
