import { Mutex } from 'async-mutex';
import { longList } from '../storage/longList.js';

const KEPT_ROUTES = 30;

/** The uploaded routes that were last saved or opened. Any other is fetched again. */
export async function openRouteCache(shelf) {
  const mutex = new Mutex();
  let ids = (await shelf.read('index')) ?? [];

  async function keepOnly(kept) {
    for (const id of ids) if (!kept.includes(id)) await longList(shelf, id).remove();
    ids = kept;
    await shelf.write('index', ids);
  }

  return {
    read: (id) => mutex.runExclusive(async () => (await longList(shelf, id).read())?.items),
    keep: (id, route) =>
      mutex.runExclusive(async () => {
        await keepOnly([...ids.filter((other) => other !== id), id].slice(-KEPT_ROUTES));
        await longList(shelf, id).write(null, route);
      }),
    forget: (gone = ids) =>
      mutex.runExclusive(() => gone.some((id) => ids.includes(id)) && keepOnly(ids.filter((id) => !gone.includes(id)))),
  };
}
