import { AppState, Platform } from 'react-native';

/** What the doubles know of the phone. They fail, or stay silent, where the real modules do. */
export const system = { keychain: new Map(), tasks: new Map() };

export const resetSystem = () =>
  Object.assign(system, {
    foreground: 'undetermined',
    background: 'undetermined',
    precise: true,
    servicesOn: true,
    updates: null,
  });

const isIos = Platform.OS === 'ios';

function foregroundPermission() {
  const status = isIos && !system.servicesOn ? 'denied' : system.foreground;
  const details = isIos
    ? { ios: { accuracy: system.precise ? 'full' : 'reduced' } }
    : { android: { accuracy: system.precise ? 'fine' : 'coarse' } };
  return { status, granted: status === 'granted', canAskAgain: !isIos || status !== 'denied', ...details };
}

export const expoLocation = {
  getForegroundPermissionsAsync: async () => foregroundPermission(),
  getBackgroundPermissionsAsync: async () => ({ status: system.background }),
  async requestForegroundPermissionsAsync() {
    system.foreground = 'granted';
    return foregroundPermission();
  },
  requestBackgroundPermissionsAsync: async () => ({ status: (system.background = 'denied') }),
  hasServicesEnabledAsync: async () => system.servicesOn,
  hasStartedLocationUpdatesAsync: async () => system.updates !== null,
  async startLocationUpdatesAsync(task, options) {
    if (system.foreground !== 'granted') throw new Error('Not authorized');
    if (isIos && !system.servicesOn) throw new Error('Location services are disabled');
    if (!isIos && !options.foregroundService) throw new Error('Not authorized to use background location');
    if (!isIos && AppState.currentState === 'background') throw new Error('Foreground service cannot be started');
    system.updates = { task, options };
  },
  async stopLocationUpdatesAsync() {
    if (!system.updates) throw new Error('Task not found');
    system.updates = null;
  },
};

export const expoTaskManager = { defineTask: (name, run) => system.tasks.set(name, run) };

export const expoSecureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
  getItemAsync: async (key) => system.keychain.get(key)?.value ?? null,
  setItemAsync: async (key, value, options) => system.keychain.set(key, { value, ...options }),
  deleteItemAsync: async (key) => system.keychain.delete(key),
};

/** Runs the location task as the system would, with its own mark for an unknown speed. */
export function deliver(fixes) {
  const locations = fixes.map(({ lat, lng, t, acc }) => ({
    coords: { latitude: lat, longitude: lng, accuracy: acc, speed: isIos ? -1 : 0 },
    timestamp: isIos ? t + 0.25 : t,
  }));
  return system.tasks.get(system.updates.task)({ data: { locations }, error: null });
}
