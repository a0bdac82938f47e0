import { longList } from '../storage/longList.js';
import { takeTurns } from '../turns.js';

const KEPT_ROUTES = 30;

/** The uploaded routes that were last saved or opened. Any other is fetched again. */
export async function openRouteCache(shelf) {
  const inTurn = takeTurns();
  let ids = (await shelf.read('index')) ?? [];

  async function keepOnly(kept) {
    for (const id of ids) if (!kept.includes(id)) await longList(shelf, id).remove();
    ids = kept;
    await shelf.write('index', ids);
  }

  return {
    read: inTurn(async (id) => (await longList(shelf, id).read())?.items),
    keep: inTurn(async (id, route) => {
      await keepOnly([...ids.filter((other) => other !== id), id].slice(-KEPT_ROUTES));
      await longList(shelf, id).write(null, route);
    }),
    forget: inTurn(
      (gone = ids) => gone.some((id) => ids.includes(id)) && keepOnly(ids.filter((id) => !gone.includes(id))),
    ),
  };
}
