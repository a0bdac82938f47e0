import { beforeEach, mock } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { join } from '../../server/test/support/client.js';
import { createMemoryServer } from '../memoryServer/index.js';
import { createTestPhone } from '../support/testPhone.js';

// Retries then run only when a test moves the timers, and none keeps the process alive.
beforeEach(() => {
  mock.timers.reset();
  mock.timers.enable({ apis: ['setTimeout'] });
});

/** Lets all work finish that waits on no timer. */
export const settle = () => setImmediate();

export async function signedInPhone(options) {
  const server = createMemoryServer();
  const login = await join(server);
  const phone = createTestPhone(server, options);
  const user = await phone.signIn(login);
  const onServer = async (collection) => (await login.api.get(`/${collection}`)).data.items;
  return { server, login, phone, onServer, ...user };
}
