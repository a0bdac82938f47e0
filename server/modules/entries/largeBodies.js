import { finished } from 'node:stream';
import { promisify } from 'node:util';
import { Semaphore } from 'async-mutex';

const MIB = 1024 * 1024;
const BYTES_IN_MEMORY = 64 * MIB;
// One long route at a time. While PostgreSQL stores it, the event loop is free to accept connections.
const BYTES_AT_WORK = MIB;

/** Returns a function that waits for room in the budget, and holds it until the reply is over. */
function byteBudget(total) {
  const semaphore = new Semaphore(total);
  return async (reply, bytes) => {
    const [, release] = await semaphore.acquire(Math.min(bytes + 1, total));
    finished(reply.raw, () => release());
  };
}

/**
 * Makes uploads to these routes wait their turn twice: to be read, which bounds memory, and to be
 * parsed and stored, which leaves CPU and connections for other calls. A slow sender holds only the first.
 */
export function queueLargeBodies(app) {
  const [waitToRead, waitToWork] = [BYTES_IN_MEMORY, BYTES_AT_WORK].map(byteBudget);
  const parseJson = promisify(app.getDefaultJsonParser('error', 'error'));

  app.addHook('preParsing', async ({ headers, routeOptions }, reply) => {
    const { schema, bodyLimit } = routeOptions;
    const bytes = Number(headers['content-length'] ?? bodyLimit);
    if (schema.body && bytes <= bodyLimit) await waitToRead(reply, bytes);
  });
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, async (_request, bytes) => bytes);
  app.addHook('preValidation', async (request, reply) => {
    if (!Buffer.isBuffer(request.body)) return;
    await waitToWork(reply, request.body.length);
    request.body = await parseJson(request, request.body.toString());
  });
}
