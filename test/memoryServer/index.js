import { messagesByField } from '@wendwell/core';
import { ZodError } from 'zod';
import { accountCalls } from './accounts.js';
import { entryCalls } from './entries.js';
import { programCalls } from './program.js';

/**
 * The API in memory, for tests of screens and services. Its `http` goes on a device. Set `fault` to
 * `{ delayMs }`, `{ status, body }`, `{ drop: 'request' }` or `{ drop: 'reply' }`, or to a function
 * that picks one for a call such as `POST /metrics`.
 */
export function createMemoryServer(clock = { now: () => new Date() }) {
  const data = { clock, users: new Map(), sessions: new Map(), lastCodes: new Map() };
  const calls = { ...accountCalls(data), ...entryCalls(data), ...programCalls(data) };

  function answer(call, { headers, data: text, params = {} }, id) {
    const token = headers.Authorization?.replace('Bearer ', '');
    const user = data.sessions.get(token);
    if (!user && !call.includes('/auth/')) return [401, { message: 'Please sign in again.' }];
    try {
      return calls[call]({ user, token, id, query: params, body: text && JSON.parse(text) });
    } catch (error) {
      const fields = error instanceof ZodError ? messagesByField(error) : error.fields;
      if (!fields) throw error;
      return [422, { message: Object.values(fields)[0], fields }];
    }
  }

  async function adapter(request) {
    const [id] = request.url.match(/[\da-f-]{36}/) ?? [];
    const call = `${request.method.toUpperCase()} ${request.url.replace(id, ':id')}`;
    server.calls.push(call);
    const fault = (typeof server.fault === 'function' ? await server.fault(call) : server.fault) || {};
    if (fault.drop === 'request') throw new Error('Network Error');
    const [status, body = ''] = fault.status
      ? [fault.status, fault.body ?? { message: `Status ${fault.status}` }]
      : answer(call, request, id);
    const reply = { status, data: JSON.stringify(body), headers: {}, config: request };
    if (fault.delayMs) await new Promise((resolve) => setTimeout(resolve, fault.delayMs));
    if (fault.drop === 'reply') throw new Error('Network Error');
    return reply;
  }

  const server = {
    http: { adapter },
    fault: null,
    calls: [],
    lastCode: (email) => data.lastCodes.get(email),
    endSessions: () => data.sessions.clear(),
    makeCoordinator: (email) =>
      Object.assign(data.users.get(email).profile, { isCoordinator: true, workerStatus: 'approved' }),
  };
  return server;
}
