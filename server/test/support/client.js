import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import axios from 'axios';

export const PASSWORD = 'walking12';

/** A client that resolves with any status. */
export const clientOf = ({ http }, token) =>
  axios.create({ ...http, validateStatus: null, headers: token && { Authorization: `Bearer ${token}` } });

export const signUpDetails = (changes) => ({
  email: `${randomUUID()}@example.com`,
  password: PASSWORD,
  name: 'Ann Walker',
  birthDate: '1964-03-02',
  accountType: 'general',
  ...changes,
});

/** Resolves with the reply's body, if it has this status. */
export async function answered(status, call) {
  const reply = await call;
  assert.equal(reply.status, status, `Expected ${status}, got ${reply.status}: ${JSON.stringify(reply.data)}`);
  return reply.data;
}

export async function refusedAt(field, call) {
  assert.deepEqual(Object.keys((await answered(422, call)).fields), [field]);
}

/** Signs up, confirms and signs in. */
export async function join(backend, changes) {
  const guest = clientOf(backend);
  const details = signUpDetails(changes);
  const { email, password } = details;
  await answered(201, guest.post('/auth/signup', details));
  await answered(200, guest.post('/auth/verify', { email, code: backend.lastCode(email) }));
  const { token, userId } = await answered(200, guest.post('/auth/signin', { email, password }));
  return { email, password, token, userId, api: clientOf(backend, token) };
}

export const WORKER = { accountType: 'worker', employeeNo: '012345', unit: 'Depot' };

export async function joinAsCoordinator(backend) {
  const coordinator = await join(backend, WORKER);
  await backend.makeCoordinator(coordinator.email);
  return coordinator;
}
