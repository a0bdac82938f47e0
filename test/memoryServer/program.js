import { randomUUID } from 'node:crypto';
import { articleSchema, decisionSchema, LIMITS } from '@wendwell/core';

const FORBIDDEN = [403, { message: 'Only coordinators can do that.' }];
const UNKNOWN = [404, { message: 'This article is no longer available.' }];

const forCoordinators = (call) => (request) => (request.user.profile.isCoordinator ? call(request) : FORBIDDEN);

/** A row's place in `all` is its cursor. */
function pageOf(all, isListed, { cursor = 0, limit = LIMITS.pageRows }, show) {
  const listed = all.filter((row, index) => index >= cursor && isListed(row));
  const rows = listed.slice(0, limit);
  return [
    200,
    { items: rows.map(show), cursor: all.indexOf(rows.at(-1)) + 1 || cursor, hasMore: listed.length > limit },
  ];
}

function requestOf({ requestId, profile: { name, employeeNo, unit, workerStatus } }) {
  return { id: requestId, name, employeeNo, unit, status: workerStatus };
}

export function programCalls({ clock, users }) {
  const articles = new Map();
  const isPending = ({ verified, profile }) => verified && profile.workerStatus === 'pending';

  function store(id, changes) {
    const updatedAt = clock.now().toISOString();
    articles.set(id, { id, coverUrl: null, published: false, ...articles.get(id), ...changes, updatedAt });
    return articles.get(id);
  }

  return {
    'GET /requests': forCoordinators(({ user, query }) =>
      pageOf([...users.values()], (other) => other !== user && isPending(other), query, requestOf),
    ),
    'POST /requests/:id/decision': forCoordinators(({ id, body }) => {
      const { status, reason } = decisionSchema.parse(body);
      const worker = [...users.values()].find((other) => other.requestId === id && isPending(other));
      if (!worker) return [409, { message: 'That request is no longer pending.' }];
      Object.assign(worker.profile, { workerStatus: status, rejectReason: reason || null });
      return [200, requestOf(worker)];
    }),

    'GET /articles'({ user, query }) {
      if (query.drafts && !user.profile.isCoordinator) return FORBIDDEN;
      return pageOf(
        [...articles.values()],
        ({ published }) => published || query.drafts,
        query,
        ({ body: _body, ...summary }) => summary,
      );
    },
    'GET /articles/:id'({ user, id }) {
      const article = articles.get(id);
      return article && (article.published || user.profile.isCoordinator) ? [200, article] : UNKNOWN;
    },
    'POST /articles': forCoordinators(({ body }) => [201, store(body.id ?? randomUUID(), articleSchema.parse(body))]),
    'PUT /articles/:id': forCoordinators(({ id, body }) =>
      articles.has(id) ? [200, store(id, articleSchema.partial().parse(body))] : UNKNOWN,
    ),
  };
}
