import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { NOW } from '../../core/test/support.js';
import { trace } from '../../core/test/traces.js';
import { join } from '../../server/test/support/client.js';
import { createPhone } from '../../src/device/index.js';
import { defineLocationTask } from '../../src/device/location.js';
import { servicesOf } from '../../src/services/index.js';
import { createMemoryServer } from '../memoryServer/index.js';
import { deliver, resetSystem, system } from './doubles.js';

jest.mock('expo-location', () => ({ ...jest.requireActual('expo-location'), ...require('./doubles.js').expoLocation }));
jest.mock('expo-task-manager', () => require('./doubles.js').expoTaskManager);
jest.mock('expo-secure-store', () => require('./doubles.js').expoSecureStore);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasGoogleMapsKey: false } } }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'NZ' }] }));
jest.mock('react-native-maps', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));

let server;

/** Starts the app's process, as the phone's entry does. */
function launch() {
  const services = servicesOf({ ...createPhone(), http: server.http });
  defineLocationTask(services.takeFixes);
  return services;
}

async function launchSignedIn() {
  const services = launch();
  await services.account.start();
  await services.account.signIn(await join(server).then(({ email, password }) => ({ email, password })));
  await services.wake();
  return { ...services, user: services.account.state.getState().user };
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  AppState.currentState = 'active';
  server = createMemoryServer();
  resetSystem();
  await AsyncStorage.clear();
});

test('with foreground permission only, the task records with no screen and in a new process', async () => {
  const { user, locationAccess } = await launchSignedIn();
  expect(await locationAccess.request()).toBe('foreground');
  await user.recording.start('walk');
  expect(system.updates.options).toMatchObject({ distanceInterval: 0, pausesUpdatesAutomatically: false });

  const fixes = trace([[300, 1.5]]);
  AppState.currentState = 'background';
  jest.setSystemTime(fixes.at(-1).t);
  await deliver(fixes.slice(0, 150).reverse());
  const { account } = launch();
  await system.tasks.get(system.updates.task)({ data: null, error: { message: 'Location unknown' } });
  await Promise.all([deliver(fixes.slice(140, 220)), deliver(fixes.slice(200))]);

  const { recording } = await account.start();
  await recording.stop();
  expect(recording.state.getState().session.odometer.distanceM).toBeCloseTo(450, -1);
  expect(system.updates).toBeNull();
});

test('updates that outlived their session are stopped at the first fix', async () => {
  await launchSignedIn();
  system.updates = { task: [...system.tasks.keys()][0] };
  launch();
  await deliver(trace([[1, 1]]));
  expect(system.updates).toBeNull();
});

test.each([
  [{ precise: false }, 'approximate'],
  [{ servicesOn: false }, 'off'],
  [{ background: 'granted' }, 'always'],
  [{ foreground: Platform.OS === 'ios' ? 'undetermined' : 'denied' }, 'unasked'],
])('after a yes, %j reads as %s', async (change, access) => {
  const { locationAccess } = launch();
  await locationAccess.request();
  Object.assign(system, change);
  expect(await locationAccess.check()).toBe(access);
});

test('the token is in the keychain only, where a locked phone can read it', async () => {
  await launchSignedIn();
  const [{ value, keychainAccessible }] = system.keychain.values();
  expect(keychainAccessible).toBe('after first unlock');
  expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(JSON.parse(value).token);
});

test('nothing probes Google, and Android mounts no map without a key', () => {
  expect(createPhone().Map === null).toBe(Platform.OS === 'android');
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
