import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App.js';
import { join } from '../../server/test/support/client.js';
import { aMetric } from '../../server/test/support/rows.js';
import { createMemoryServer } from '../memoryServer/index.js';
import { createTestPhone } from '../support/testPhone.js';

configure({ asyncUtilTimeout: 1500 });
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function press(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await pass(50);
}

export function fill(fields) {
  for (const [label, text] of Object.entries(fields))
    fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
}

async function openApp(phone) {
  render(<App device={phone.device} />);
  await pass(50);
}

export async function openAsGuest() {
  const server = createMemoryServer();
  await openApp(createTestPhone(server));
  return server;
}

/** Opens Home for an onboarded woman of 165 cm and 70 kg. */
export async function openSignedIn({ entries = {}, ...deviceParts } = {}) {
  const server = createMemoryServer();
  const login = await join(server);
  await login.api.put('/profile', { sex: 'female', heightCm: 165, activityLevel: 'light' });
  for (const [name, row] of Object.entries({ metrics: aMetric(), ...entries })) await login.api.post(`/${name}`, row);
  const phone = createTestPhone(server, deviceParts);
  await phone.signIn(login);
  await openApp(phone);
  return { server, phone, login };
}
