import { finished } from 'node:stream';
import { promisify } from 'node:util';
import { Semaphore } from 'async-mutex';

const MIB = 1024 * 1024;
// So that one user's stalled uploads can't take all the room.
const BYTES_PER_USER = 4 * MIB;
const BYTES_IN_MEMORY = 64 * MIB;
// One long route at a time. While PostgreSQL stores it, the event loop is free to accept connections.
const BYTES_AT_WORK = MIB;

/** Returns a function that waits for room in an owner's budget, and holds it until the reply is over. */
function byteBudget(total) {
  const semaphores = new Map();
  return async (reply, bytes, owner = 'everyone') => {
    if (!semaphores.has(owner)) semaphores.set(owner, new Semaphore(total));
    const semaphore = semaphores.get(owner);
    const [, release] = await semaphore.acquire(Math.min(bytes + 1, total));
    finished(reply.raw, () => {
      release();
      if (semaphore.getValue() === total) semaphores.delete(owner);
    });
  };
}

/**
 * Makes uploads to these routes wait their turn twice: to be read, which bounds memory, and to be
 * parsed and stored, which leaves CPU and connections for other calls. A slow sender holds only the first.
 */
export function queueLargeBodies(app) {
  const [waitForOwn, waitToRead, waitToWork] = [BYTES_PER_USER, BYTES_IN_MEMORY, BYTES_AT_WORK].map(byteBudget);
  const parseJson = promisify(app.getDefaultJsonParser('error', 'error'));

  app.addHook('preParsing', async ({ headers, routeOptions, userId }, reply) => {
    const { schema, bodyLimit } = routeOptions;
    const bytes = Number(headers['content-length'] ?? bodyLimit);
    if (!schema.body || bytes > bodyLimit) return;
    await waitForOwn(reply, bytes, userId);
    await waitToRead(reply, bytes);
  });
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, async (_request, bytes) => bytes);
  app.addHook('preValidation', async (request, reply) => {
    if (!Buffer.isBuffer(request.body)) return;
    await waitToWork(reply, request.body.length);
    request.body = await parseJson(request, request.body.toString());
  });
}
