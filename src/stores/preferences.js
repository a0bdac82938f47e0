import { useStore } from 'zustand';
import { useDevice, useUser } from './provider.js';

export function usePreference(name) {
  const { state, change } = useUser().preferences;
  return [useStore(state, (preferences) => preferences[name]), (value) => change({ [name]: value })];
}

/** The country whose crisis line is shown: the phone's region, until the user picks another. */
export function useHelpCountry() {
  const { country } = useDevice();
  const [chosen, choose] = usePreference('helpCountry');
  return [chosen ?? country, choose];
}
