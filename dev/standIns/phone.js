import { createStore } from 'zustand/vanilla';

// Android stores a larger value, but can't read it back.
const LARGEST_VALUE = 1024 * 1024;

const GRANTED = { foreground: 'granted', background: 'granted', precise: true, canAskAgain: false };

export const PERMISSIONS = {
  unasked: { ...GRANTED, foreground: 'undetermined', background: 'undetermined' },
  always: GRANTED,
  foreground: { ...GRANTED, background: 'denied' },
  approximate: { ...GRANTED, precise: false },
  denied: { ...GRANTED, foreground: 'denied', background: 'denied' },
};

export const USUAL_WORLD = {
  permission: 'unasked',
  answer: 'always',
  servicesOn: true,
  updating: false,
  inFront: true,
  online: true,
  storageFull: false,
  clockAheadMs: 0,
  lastOpened: null,
};

/**
 * A stand-in for the phone, for the browser and the tests. Its conditions are in `world`, a store
 * that they change. `disk` holds its storage and its keychain.
 */
export function createStandInPhone({ disk, world = createStore(() => USUAL_WORLD), time = Date.now, ...parts }) {
  const now = world.getState;

  const onChange = (pick, listener) =>
    world.subscribe((next, previous) => pick(next) !== pick(previous) && listener(pick(next)));

  const device = {
    clock: { now: () => new Date(time() + now().clockAheadMs) },
    storage: {
      get: async (key) => (await disk.get(key)) ?? null,
      async set(key, value) {
        if (now().storageFull || value.length > LARGEST_VALUE) throw new Error('database or disk is full');
        await disk.set(key, value);
      },
      async remove(key) {
        if (now().storageFull) throw new Error('database or disk is full');
        await disk.delete(key);
      },
      keys: async () => [...(await disk.keys())].filter((key) => key !== 'keychain'),
    },
    secret: {
      get: async () => (await disk.get('keychain')) ?? null,
      set: async (value) => disk.set('keychain', value),
      remove: async () => disk.delete('keychain'),
    },
    location: {
      permissions: async () => ({ ...PERMISSIONS[now().permission], servicesOn: now().servicesOn }),
      request: async () => now().permission === 'unasked' && world.setState({ permission: now().answer }),
      openSettings: async () => world.setState({ lastOpened: 'Settings' }),
      async start() {
        if (PERMISSIONS[now().permission].foreground !== 'granted')
          throw new Error('Not authorized to use location services');
        world.setState({ updating: true });
      },
      stop: async () => world.setState({ updating: false }),
    },
    network: {
      subscribe(listener) {
        listener(now().online);
        return onChange(({ online }) => online, listener);
      },
    },
    // On a phone, these change while the user is away in Settings.
    onForeground: (listener) =>
      onChange(
        ({ permission, servicesOn }) => `${permission} ${servicesOn}`,
        () => listener(),
      ),
    isInFront: () => now().inFront,
    openUrl: async (url) => world.setState({ lastOpened: url }),
    hideSplash() {},
    Map: null,
    ...parts,
  };

  return { device, world };
}
