import { createStore } from 'zustand/vanilla';
import { unlessFull } from './storage/shelf.js';

const DEFAULTS = { warnedTypes: [], helpCountry: null, mealChoices: {} };

/** Small choices that stay on this phone. */
export async function openPreferences(shelf) {
  const stored = await shelf.read('preferences');
  const state = createStore(() => ({ ...DEFAULTS, ...stored }));
  return {
    state,
    change(changes) {
      state.setState(changes);
      return shelf.write('preferences', state.getState()).catch(unlessFull);
    },
  };
}
