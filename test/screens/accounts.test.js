import { screen } from '@testing-library/react-native';
import { join } from '../../server/test/support/client.js';
import { fill, openAsGuest, openSignedIn, pass, press } from './support.js';

async function signUpWith(fault) {
  const server = await openAsGuest();
  await press('Create account');
  fill({ Name: 'Ann', 'E-mail': 'ann@example.com', Password: 'walking12', Day: '2', Month: '3', Year: '1964' });
  server.fault = fault;
  await press('Create account');
  return server;
}

test.each([
  [
    { status: 409, body: { fields: { email: 'Account exists, sign in instead.' } } },
    'Account exists, sign in instead.',
  ],
  [{ status: 422, body: { fields: { birthDate: 'You must be 18 or over.' } } }, 'You must be 18 or over.'],
  [{ drop: 'request' }, /can’t reach its server/],
])('sign-up shows %j and keeps what was typed', async (fault, message) => {
  await signUpWith(fault);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('walking12')).toBeOnTheScreen();
});

test('a slow sign-up is sent once, however often it is tapped', async () => {
  const server = await signUpWith({ delayMs: 3000 });
  expect(screen.getByRole('button', { name: 'Create account' })).toBeBusy();
  await press('Create account');
  await pass(3000);
  expect(await screen.findByText('Check your inbox')).toBeOnTheScreen();
  expect(server.calls).toEqual(['POST /auth/signup']);
});

test('a mail that did not go out is reported on the code page', async () => {
  await signUpWith({ status: 201, body: { mailSent: false, message: 'We couldn’t send the e-mail.' } });
  expect(await screen.findByText('We couldn’t send the e-mail.')).toBeOnTheScreen();
});

test('a new phone gives no advice until its first sync is whole', async () => {
  const server = await openAsGuest();
  const { email, password } = await join(server);
  server.fault = (call) => call === 'GET /metrics' && { drop: 'request' };
  await press('Sign in');
  fill({ 'E-mail': email, Password: password });
  await press('Sign in');
  expect(screen.getByText('Couldn’t load your records')).toBeOnTheScreen();
  server.fault = null;
  await press('Try again');
  expect(screen.getByText('Your health profile')).toBeOnTheScreen();
});

test('an outage is shown as an outage, and only a 401 returns to Welcome', async () => {
  const { server } = await openSignedIn();
  server.fault = { status: 500 };
  await press('Refresh');
  expect(screen.getByText(/The server can’t be reached/)).toBeOnTheScreen();
  server.fault = { status: 401 };
  await press('Refresh');
  expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen();
});

test('signing out warns of unsent entries', async () => {
  const { server } = await openSignedIn();
  server.fault = { drop: 'request' };
  await press(/Health data/);
  await press('Add entry');
  fill({ 'Weight (kg)': '69' });
  for (const button of ['Save', 'Go back', 'Profile', 'Sign out']) await press(button);
  expect(screen.getByText(/1 entry has not been uploaded/)).toBeOnTheScreen();
});
