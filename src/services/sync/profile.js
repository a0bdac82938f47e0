import { unlessFull } from '../storage/shelf.js';
import { takeTurns } from '../turns.js';

/** The profile and the goal. They are read from a stored copy, and changed only through the server. */
export async function openProfile({ api, cacheShelf, state }) {
  // One call at a time, so that a slow read can't land on top of a later write.
  const inTurn = takeTurns();
  state.setState((await cacheShelf.read('profile')) ?? { profile: null, goal: null });

  const take = inTurn(async (ask) => {
    const { profile, goal } = state.getState();
    const next = { profile, goal, ...(await ask()) };
    if (JSON.stringify(next) === JSON.stringify({ profile, goal })) return;
    await cacheShelf.write('profile', next).catch(unlessFull);
    state.setState(next);
  });

  return {
    fetch: () =>
      take(async () => {
        const [profile, goal] = await Promise.all([api.readProfile(), api.readGoal()]);
        return { profile, goal };
      }),

    // The goal is read again because ticking pregnancy changes it.
    saveProfile: (changes) =>
      take(async () => ({
        profile: await api.writeProfile(changes),
        ...(changes.conditions && { goal: await api.readGoal() }),
      })),

    saveGoal: (goal) => take(async () => ({ goal: await api.writeGoal(goal) })),

    // The activity level completes a profile, so it goes last: a failure part-way leaves the form open.
    saveBoth: ({ activityLevel, ...changes }, goal) =>
      take(async () => {
        await api.writeProfile(changes);
        return { goal: await api.writeGoal(goal), profile: await api.writeProfile({ activityLevel }) };
      }),
  };
}
