import { COLLECTIONS, LIMITS } from '@wendwell/core';

const UNKNOWN = [404, { message: 'There is no such entry.' }];
const GONE = [410, { message: 'This entry was deleted.' }];

const withoutRoute = ({ route: _route, ...row }) => row;

function collectionCalls(name, clock) {
  const { schema, complete = (row) => row } = COLLECTIONS[name];
  const body = schema(clock);
  const check = (row) => complete(body.parse(row));
  const rowsOf = (user) => (user.rows[name] ??= new Map());

  function store(user, row) {
    const stored = { ...row, userId: user.profile.id, seq: (user.lastSeq += 1) };
    rowsOf(user).delete(row.id);
    rowsOf(user).set(row.id, stored);
    return withoutRoute(stored);
  }

  return {
    [`GET /${name}`]({ user, query: { cursor = 0, limit = LIMITS.pageRows } }) {
      const changed = [...rowsOf(user).values()].filter(({ seq }) => seq > cursor);
      const page = changed.slice(0, limit);
      const items = page.filter(({ deleted }) => !deleted).map(withoutRoute);
      const deletedIds = page.filter(({ deleted }) => deleted).map(({ id }) => id);
      return [200, { items, deletedIds, cursor: page.at(-1)?.seq ?? cursor, hasMore: changed.length > limit }];
    },
    [`POST /${name}`]({ user, body: sent }) {
      const row = check(sent);
      const stored = rowsOf(user).get(row.id);
      if (!stored) return [201, store(user, row)];
      return stored.deleted ? GONE : [200, withoutRoute(stored)];
    },
    [`GET /${name}/:id`]({ user, id }) {
      const stored = rowsOf(user).get(id);
      return !stored || stored.deleted ? UNKNOWN : [200, stored];
    },
    [`PUT /${name}/:id`]({ user, id, body: changes }) {
      const stored = rowsOf(user).get(id);
      if (!stored) return UNKNOWN;
      return stored.deleted ? GONE : [200, store(user, check({ ...stored, ...changes, id }))];
    },
    [`DELETE /${name}/:id`]({ user, id }) {
      store(user, { id, deleted: true });
      return [204];
    },
  };
}

export const entryCalls = ({ clock }) =>
  Object.assign({}, ...Object.keys(COLLECTIONS).map((name) => collectionCalls(name, clock)));
