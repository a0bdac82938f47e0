import { createClient } from './client.js';

export { ApiError } from './client.js';

const REQUESTS_PER_PAGE = 50;

// The timeout covers the whole transfer, and a six-hour route is over 1 MB.
const patienceFor = (collection) => (collection === 'activities' ? { timeout: 120_000 } : {});

export function createGuestApi(http) {
  const call = createClient(http);
  const post = (path) => (body) => call('post', `/auth/${path}`, body);
  return {
    signUp: post('signup'),
    verify: post('verify'),
    resend: post('resend'),
    signIn: post('signin'),
    forgot: post('forgot'),
    reset: post('reset'),
  };
}

export function createUserApi(http, signIn) {
  const call = createClient(http, signIn);

  /** Every page, newest first. */
  async function readArticles(params) {
    const { items, cursor, hasMore } = await call('get', '/articles', undefined, { params });
    return [...(hasMore ? await readArticles({ ...params, cursor }) : []), ...items.reverse()];
  }

  return {
    signOut: () => call('post', '/auth/signout', {}),
    deleteAccount: () => call('delete', '/account'),

    readProfile: () => call('get', '/profile'),
    writeProfile: (changes) => call('put', '/profile', changes),
    readGoal: () => call('get', '/goal').catch((error) => (error.status === 404 ? null : Promise.reject(error))),
    writeGoal: (goal) => call('put', '/goal', goal),

    readChanges: (collection, cursor) => call('get', `/${collection}`, undefined, { params: { cursor } }),
    readEntry: (collection, id) => call('get', `/${collection}/${id}`, undefined, patienceFor(collection)),
    createEntry: (collection, row) => call('post', `/${collection}`, row, patienceFor(collection)),
    editEntry: (collection, id, changes) => call('put', `/${collection}/${id}`, changes),
    deleteEntry: (collection, id) => call('delete', `/${collection}/${id}`),

    readArticles,
    readArticle: (id) => call('get', `/articles/${id}`),
    createArticle: (article) => call('post', '/articles', article),
    editArticle: (id, changes) => call('put', `/articles/${id}`, changes),

    readRequests: (cursor) => call('get', '/requests', undefined, { params: { cursor, limit: REQUESTS_PER_PAGE } }),
    decideRequest: (id, decision) => call('post', `/requests/${id}/decision`, decision),
  };
}
