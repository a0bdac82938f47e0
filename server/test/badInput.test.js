import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { startBackend } from './support/backend.js';
import { joinAsCoordinator, signUpDetails, WORKER } from './support/client.js';
import { listRoutes } from './support/routes.js';
import { anArticle, SAMPLES } from './support/rows.js';

const backend = await startBackend();
after(backend.stop);

const AWKWARD = [
  ...['\0', 'a\0b', '\ud800', ' ', "' OR 1=1 --", 'a@b.c\r\nBcc: x@example.com', 'x'.repeat(3000)],
  ...['0000-01-01', '2026-02-30', '0000-01-01T00:00:00Z', '1900-01-01T00:00:00-23:59', '9999-12-31T23:59:59Z'],
  ...[-1, 0, 0.5, 5e-324, 2 ** 31, 2 ** 53, 1e308, null, true, [], {}, [null], [{ lat: 0, lng: 0, t: 1e308 }]],
];
const junk = fc.oneof(fc.constantFrom(...AWKWARD), fc.constantFrom(...AWKWARD), fc.jsonValue({ maxDepth: 2 }));

/** A body that the calls under `resource` accept, so that one bad field gets as deep as it can. */
const validBody = (resource) => ({
  ...{ ...signUpDetails(WORKER), code: '12345678', heightCm: 170, conditions: [], status: 'rejected', reason: 'No' },
  ...{ ...anArticle(), coverUrl: '', type: 'gain', targetWeightKg: 99, paceKgPerWeek: 0.5, id: randomUUID() },
  ...(SAMPLES[resource] && { ...SAMPLES[resource].row(), status: 'saved' }),
});

const fieldsOf = (schema) => Object.keys((schema?.out ?? schema)?.shape ?? { unknown: true });

let { api } = await joinAsCoordinator(backend);

for (const { method, url, schema } of await listRoutes()) {
  test(`${method} ${url} meets bad input with a message, and good input with its documented reply`, async () => {
    const resource = url.split('/')[1];
    if ((await api.get('/requests')).status !== 200) ({ api } = await joinAsCoordinator(backend));
    const { id = randomUUID() } = (await api.post(`/${resource}`, validBody(resource))).data;

    const spoilt = (part) =>
      fc.dictionary(fc.constantFrom(...fieldsOf(schema[part])), junk, { minKeys: 1, maxKeys: 1 });
    const bodies = spoilt('body').map((fields) => ({ data: { ...validBody(resource), ...fields } }));
    const queries = spoilt('querystring').map((fields) => ({ params: new URLSearchParams(fields) }));
    const requests = [
      { data: validBody(resource) },
      ...fc.sample(schema.body ? bodies : queries, { seed: 62, numRuns: 150 }),
      ...['', '{', 'null', '[]', '"text"', '{"__proto__":{}}'].map((text) => ({
        data: Buffer.from(text),
        headers: { 'content-type': 'application/json' },
      })),
      { data: 'a=b', headers: { 'content-type': 'text/plain' } },
      ...['1', '%00', '%', 'x'.repeat(500)].map((badId) => ({ url: url.replace(':id', badId) })),
    ];

    for (const request of requests) {
      const { status, data } = await api.request({ method, url: url.replace(':id', id), ...request });
      const sent = `${status} for ${JSON.stringify(request)}`;
      assert.ok(status < 500, sent);
      if (status >= 400) assert.equal(typeof data.message, 'string', sent);
      else assert.deepEqual(schema.response[status].parse(data || null), data || null, sent);
    }
  });
}
