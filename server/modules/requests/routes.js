import { decisionSchema } from '@wendwell/core';
import { z } from 'zod';
import { Refusal } from '../../errors.js';
import { idParams, pageOf, pageQuery, readPage } from '../../paging.js';

// All that a coordinator ever learns about a worker.
const REQUEST = 'request.id, name, employee_no AS "employeeNo", unit, status';
const request = z.object({
  id: z.guid(),
  name: z.string(),
  employeeNo: z.string(),
  unit: z.string(),
  status: z.string(),
});

const PENDING = `
  SELECT ${REQUEST}, seq FROM worker_requests request JOIN users ON users.id = user_id
  WHERE status = 'pending' AND verified AND seq > $1 AND user_id <> $3 ORDER BY seq LIMIT $2`;

const DECIDE = `
  UPDATE worker_requests request SET status = $3, reject_reason = $4 FROM users
  WHERE request.id = $1 AND users.id = user_id AND status = 'pending' AND user_id <> $2 RETURNING ${REQUEST}`;

const config = { access: 'coordinator' };

export async function requestRoutes(app) {
  const { db } = app;

  app.get(
    '/requests',
    {
      config,
      schema: {
        summary: 'List other workers’ pending requests, oldest first',
        querystring: pageQuery,
        response: { 200: pageOf(request) },
      },
    },
    async ({ userId, query }) => {
      const page = await readPage(db, PENDING, query, userId);
      return { ...page, items: page.items.map(({ seq: _seq, ...item }) => item) };
    },
  );

  app.post(
    '/requests/:id/decision',
    {
      config,
      schema: {
        summary: 'Approve or reject a request. 409 unless it is pending',
        params: idParams,
        body: decisionSchema,
        response: { 200: request },
      },
    },
    async ({ userId, params: { id }, body: { status, reason } }) => {
      const decided = await db.one(DECIDE, [id, userId, status, (status === 'rejected' && reason) || null]);
      if (decided) return decided;
      const found = await db.one('SELECT user_id = $2 AS own FROM worker_requests WHERE id = $1', [id, userId]);
      if (!found) throw new Refusal(404, 'There is no such request.');
      throw found.own
        ? new Refusal(403, 'Another coordinator must decide on your own request.')
        : new Refusal(409, 'That request is no longer pending.');
    },
  );
}
