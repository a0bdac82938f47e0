import { createClient } from './client.js';

export { ApiError } from './client.js';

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
  return {
    signOut: () => call('post', '/auth/signout', {}),

    readProfile: () => call('get', '/profile'),
    writeProfile: (changes) => call('put', '/profile', changes),
    readGoal: () => call('get', '/goal').catch((error) => (error.status === 404 ? null : Promise.reject(error))),
    writeGoal: (goal) => call('put', '/goal', goal),

    readChanges: (collection, cursor) => call('get', `/${collection}`, undefined, { params: { cursor } }),
    readEntry: (collection, id) => call('get', `/${collection}/${id}`, undefined, patienceFor(collection)),
    createEntry: (collection, row) => call('post', `/${collection}`, row, patienceFor(collection)),
    editEntry: (collection, id, changes) => call('put', `/${collection}/${id}`, changes),
    deleteEntry: (collection, id) => call('delete', `/${collection}/${id}`),
  };
}
