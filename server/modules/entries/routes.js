import { COLLECTIONS, LIMITS } from '@wendwell/core';
import { z } from 'zod';
import { Refusal } from '../../errors.js';
import { idParams, pageOf, pageQuery } from '../../paging.js';
import { lockProfile } from '../profile/queries.js';
import { queueLargeBodies } from './largeBodies.js';
import { entryTable } from './table.js';

const unknownEntry = () => new Refusal(404, 'There is no such entry.');

function writable(stored) {
  if (!stored) throw unknownEntry();
  const { deleted, ...row } = stored;
  if (deleted) throw new Refusal(410, 'This entry was deleted.');
  return row;
}

/** The calls of one synced collection. */
export async function entryRoutes(app, { name }) {
  const { db } = app;
  const { schema, derived = {}, complete = (row) => row } = COLLECTIONS[name];
  const body = schema(app.clock);
  const given = Object.keys(body.shape).filter((field) => field !== 'id');
  const table = entryTable(name, [...given, ...Object.keys(derived)]);

  const whole = z.object({ ...body.shape, ...derived, userId: z.guid(), seq: z.int() });
  const hasRoute = given.includes('route');
  const summary = hasRoute ? whole.omit({ route: true }) : whole;
  const bodyLimit = hasRoute ? LIMITS.routeBytes : LIMITS.bodyBytes;
  if (hasRoute) queueLargeBodies(app);
  // An edit is checked once it is laid over the stored row, since its fields depend on each other.
  const changes = z.object(Object.fromEntries(given.map((field) => [field, z.unknown().optional()])));

  app.get(
    `/${name}`,
    {
      schema: {
        summary: 'List what changed since a cursor',
        querystring: pageQuery,
        response: { 200: pageOf(summary).extend({ deletedIds: z.array(z.guid()) }) },
      },
    },
    async ({ userId, query }, reply) => reply.type('application/json').send(await table.changes(db, userId, query)),
  );

  app.post(
    `/${name}`,
    {
      bodyLimit,
      schema: { summary: 'Store an entry. A repeat changes nothing', body, response: { 200: summary, 201: summary } },
    },
    async ({ userId, body: row }, reply) => {
      const created = await table.insert(db, userId, complete(row));
      return created ? reply.code(201).send(created) : writable(await table.findSummary(db, userId, row.id));
    },
  );

  app.get(
    `/${name}/:id`,
    { schema: { summary: 'Read one entry, whole', params: idParams, response: { 200: whole } } },
    async ({ userId, params: { id } }) => {
      const stored = await table.find(db, userId, id);
      if (stored?.deleted) throw unknownEntry();
      return writable(stored);
    },
  );

  app.put(
    `/${name}/:id`,
    {
      bodyLimit,
      schema: {
        summary: 'Change some of an entry’s fields. Null clears one',
        params: idParams,
        body: changes,
        response: { 200: summary },
      },
    },
    ({ userId, params: { id }, body: changed }) =>
      db.transaction(async (tx) => {
        await lockProfile(tx, userId);
        const stored = writable(await table.find(tx, userId, id));
        return table.update(tx, userId, complete(body.parse({ ...stored, ...changed })));
      }),
  );

  app.delete(
    `/${name}/:id`,
    {
      schema: {
        summary: 'Delete an entry, even one that has yet to arrive',
        params: idParams,
        response: { 204: z.null() },
      },
    },
    async ({ userId, params: { id } }, reply) => {
      await table.erase(db, userId, id);
      return reply.code(204).send();
    },
  );
}
