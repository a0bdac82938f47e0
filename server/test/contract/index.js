import { describe } from 'node:test';
import { authContract } from './auth.js';
import { entriesContract } from './entries.js';
import { profileContract } from './profile.js';
import { programContract } from './program.js';

/** What the app relies on. The real server and the in-memory one both have to pass it. */
export function describeContract(backend) {
  describe('accounts', () => authContract(backend));
  describe('profile and goal', () => profileContract(backend));
  describe('entries', () => entriesContract(backend));
  describe('workers and articles', () => programContract(backend));
}
