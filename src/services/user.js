import { createUserApi } from '../api/index.js';
import { openArticles } from './articles.js';
import { openDeletion } from './deletion.js';
import { openPreferences } from './preferences.js';
import { openRecording } from './recording.js';
import { sweepChunks } from './storage/longList.js';
import { createShelf } from './storage/shelf.js';
import { openRecords } from './sync/index.js';

/** Clears what the server also has. Unsent entries and recordings wait for their user's return. */
export const clearCaches = ({ storage }) => createShelf(storage).removeWhere((key) => key.split('/')[2] === 'cache');

/** Everything that belongs to one sign-in. Nothing here can reach another user's storage or token. */
export async function openUser({ device, locationAccess, userId, token, onUnauthorized }) {
  const ending = new AbortController();
  const { signal } = ending;
  const api = createUserApi(device.http, { token, signal, onUnauthorized });

  const shelf = createShelf(device.storage).within(`user/${userId}`);
  // A reply that is still being handled at sign-out must not refill the cleared cache.
  const set = async (key, value) =>
    signal.aborted ? Promise.reject(new Error('Signed out')) : device.storage.set(key, value);
  const cacheShelf = createShelf({ ...device.storage, set }).within(`user/${userId}/cache`);

  await sweepChunks(shelf);
  const deletion = await openDeletion({ api, shelf, clock: device.clock });
  const articles = await openArticles({ api, shelf: cacheShelf.within('articles') });
  const alsoFetch = () => deletion.settle().then(articles.fetch);
  const records = await openRecords({ api, cacheShelf, outboxShelf: shelf.within('outbox'), signal, alsoFetch });
  const recording = await openRecording({ device, shelf, records, locationAccess, signal });

  return {
    id: userId,
    records,
    recording,
    articles,
    deletion,
    requests: { read: api.readRequests, decide: api.decideRequest },
    preferences: await openPreferences(cacheShelf),

    /** Ends the session on the server, if it can be reached. Otherwise the session lapses unused. */
    revoke: () =>
      createUserApi(device.http, { token })
        .signOut()
        .catch(() => {}),

    async close() {
      ending.abort();
      await recording.pause();
      await records.idle();
    },
  };
}
