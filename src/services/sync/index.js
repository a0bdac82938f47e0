import { createStore } from 'zustand/vanilla';
import { openEntries } from './entries.js';
import { openProfile } from './profile.js';
import { createRounds } from './rounds.js';

/** One user's records: `state` holds what is stored, and the network only changes what is stored. */
export async function openRecords({ api, cacheShelf, outboxShelf, signal, alsoFetch }) {
  const state = createStore(() => ({ refreshing: false, problem: null }));
  const entries = await openEntries({ api, cacheShelf, outboxShelf, state });
  const profile = await openProfile({ api, cacheShelf, state });

  // The profile comes last. Pages wait for it, so a new phone gives no advice from half of the readings.
  const fetch = () => entries.fetchChanges().then(profile.fetch).then(alsoFetch);
  const rounds = createRounds({ send: entries.sendOutbox, fetch, state, signal });

  const thenSend =
    (write) =>
    async (...args) => {
      await write(...args);
      rounds.flush();
    };
  const writes = Object.fromEntries(Object.entries(entries.writes).map(([name, write]) => [name, thenSend(write)]));

  // The server judges a goal against its latest weight, so it must have the phone's first.
  async function sendWeights() {
    if (state.getState().metrics.some(({ unsent }) => unsent)) await rounds.flush();
  }

  return {
    state,
    ...writes,
    refresh: rounds.refresh,
    idle: rounds.idle,
    readRoute: entries.readRoute,
    saveProfile: profile.saveProfile,
    saveGoal: (goal) => sendWeights().then(() => profile.saveGoal(goal)),

    /** Safe to repeat: a second try corrects the first try's entry. */
    async onboard({ profile: changes, entry, goal }) {
      const { metrics } = state.getState();
      const firstTry = metrics.length === 1 && metrics[0];
      await (firstTry
        ? writes.edit('metrics', firstTry, { weightKg: entry.weightKg })
        : writes.create('metrics', entry));
      await sendWeights();
      await profile.saveBoth(changes, goal);
    },
  };
}
