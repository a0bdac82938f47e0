import { COLLECTIONS } from '@wendwell/core';
import { MissingChunkError } from '../storage/longList.js';
import { StorageFullError, unlessFull } from '../storage/shelf.js';
import { takeTurns } from '../turns.js';
import { openOutbox } from './outbox.js';
import { overlay } from './overlay.js';
import { openRouteCache } from './routeCache.js';
import { openRowCache } from './rowCache.js';

const NAMES = Object.keys(COLLECTIONS);

/** Metrics, activities and moods: written on the phone first, sent in order, and published to `state`. */
export async function openEntries({ api, cacheShelf, outboxShelf, state }) {
  const outbox = await openOutbox(outboxShelf);
  const routes = await openRouteCache(cacheShelf.within('routes'));
  const caches = Object.fromEntries(
    await Promise.all(NAMES.map(async (name) => [name, await openRowCache(cacheShelf, name)])),
  );
  const inTurn = takeTurns();

  function publish(collection) {
    state.setState({
      [collection]: overlay(collection, caches[collection].rows(), outbox.items()),
      unsentCount: new Set(outbox.items().map(({ id }) => id)).size,
      firstRefused: outbox.items().find(({ failure }) => failure),
    });
  }

  async function storeRows() {
    for (const name of NAMES) await caches[name].store();
  }

  const store = inTurn(() => outbox.forgetSettled(storeRows));

  /** Takes in what the server said. `sent` is the outbox item that it answers, if any. */
  async function accept(collection, changes, sent) {
    const { items = [], deletedIds = [] } = changes;
    const known = new Map(caches[collection].rows().map(({ id, seq }) => [id, seq]));
    const rewritten = items.filter(({ id, seq }) => known.get(id) < seq).map(({ id }) => id);
    caches[collection].apply(changes);
    await outbox.settle((item) => item === sent || deletedIds.includes(item.id));
    publish(collection);
    await routes.forget([...deletedIds, ...rewritten]).catch(unlessFull);
    await store().catch(unlessFull);
  }

  async function upload(collection, row, sent) {
    const stored = await api.createEntry(collection, row);
    if (row.route) await routes.keep(row.id, row.route).catch(unlessFull);
    await accept(collection, { items: [stored] }, sent);
  }

  async function send(item) {
    const { collection, id, op, body } = item;
    if (op === 'edit') return accept(collection, { items: [await api.editEntry(collection, id, body)] }, item);
    if (op === 'delete') return api.deleteEntry(collection, id).then(() => accept(collection, { deletedIds: [id] }));
    if (collection !== 'activities') return upload(collection, body, item);
    return upload(collection, { ...body, route: await outbox.routeOf(item) }, item);
  }

  async function takeFailure(item, error) {
    if (error.status === 410) return accept(item.collection, { deletedIds: [item.id] });
    if (!error.isRefusal && !(error instanceof MissingChunkError)) throw error;
    await outbox.refuse(item, error.message);
    return publish(item.collection);
  }

  /** A failure that is no fault of the item holds up its own collection only, and is thrown at the end. */
  async function sendAll(collections) {
    for (let item = await outbox.next(collections); item; item = await outbox.next(collections)) {
      try {
        await send(item).catch((error) => takeFailure(item, error));
      } catch (error) {
        await sendAll(collections.filter((name) => name !== item.collection));
        throw error;
      }
    }
  }

  async function fetchChanges(collection) {
    const page = await api.readChanges(collection, caches[collection].cursor());
    if (page.cursor !== caches[collection].cursor()) await accept(collection, page);
    if (page.hasMore) await fetchChanges(collection);
  }

  async function create(collection, { route, ...body }) {
    try {
      await outbox.add({ collection, id: body.id, op: 'create', body }, route);
    } catch (error) {
      if (!(error instanceof StorageFullError)) throw error;
      // With no room for the outbox, the entry is safe only once the server has it.
      await routes.forget().catch(unlessFull);
      await upload(collection, { ...body, route }).catch(() => Promise.reject(error));
    }
  }

  function edit(collection, { unsent: _unsent, failure: _failure, ...before }, changes) {
    return outbox.add({ collection, id: before.id, op: 'edit', body: changes, before });
  }

  const published =
    (write) =>
    (collection, ...args) =>
      write(collection, ...args).finally(() => publish(collection));

  NAMES.forEach(publish);

  return {
    writes: {
      create: published(create),
      edit: published(edit),
      remove: published((collection, id) => outbox.add({ collection, id, op: 'delete' })),
      retry: published((collection, id) => outbox.retry(id)),
      discard: published((collection, id) => outbox.discard(id)),
    },

    sendOutbox: () => sendAll(NAMES),

    async fetchChanges() {
      // Every fetch must end before the next round sends, or a stale page could undo that round's reply.
      const fetches = NAMES.map(fetchChanges);
      await Promise.allSettled(fetches);
      await Promise.all(fetches);
    },

    async readRoute(id) {
      const unsent = outbox.items().find((item) => item.id === id && item.op === 'create');
      const onPhone = (unsent && (await outbox.routeOf(unsent))) || (await routes.read(id));
      if (onPhone) return onPhone;
      const { route } = await api.readEntry('activities', id);
      await routes.keep(id, route).catch(unlessFull);
      return route;
    },
  };
}
