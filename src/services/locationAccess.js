import { createStore } from 'zustand/vanilla';
import { createShelf, unlessFull } from './storage/shelf.js';

export const allowsTracking = (access) => access === 'always' || access === 'foreground';

/** What the phone lets the tracker do, as one word in `state.access`. */
export function createLocationAccess({ location, storage }) {
  const shelf = createShelf(storage);
  const state = createStore(() => ({ access: 'unknown' }));
  let lastAnswer = null;

  function summarise({ foreground, canAskAgain, background, precise, servicesOn }) {
    // With services off, iOS reports every app's permission as denied.
    if (!servicesOn) return 'off';
    // Android reports a lapsed "Only this time" as denied, although the user said yes.
    if (foreground === 'denied') return canAskAgain && lastAnswer === 'granted' ? 'unasked' : 'denied';
    if (foreground !== 'granted' || (background === 'undetermined' && lastAnswer !== 'granted')) return 'unasked';
    if (!precise) return 'approximate';
    return background === 'granted' ? 'always' : 'foreground';
  }

  async function check() {
    const stored = lastAnswer ?? (await shelf.read('location-answer'));
    lastAnswer ??= stored;
    const permissions = await location.permissions();
    const access = summarise(permissions);
    state.setState({ access, canAskAgain: access === 'denied' && permissions.canAskAgain });
    return access;
  }

  /** Shows the system's prompts, and keeps the answer so that they don't come back in a loop. */
  async function request() {
    await location.request();
    lastAnswer = (await location.permissions()).foreground;
    await shelf.write('location-answer', lastAnswer).catch(unlessFull);
    return check();
  }

  return { state, check, request };
}
