import { longList } from '../storage/longList.js';
import { takeTurns } from '../turns.js';

/**
 * The user's unsent writes, oldest first. An item is `{ number, collection, id, op, body }`, where
 * `op` is `create`, `edit` or `delete`. An edit also has `before`, the row that it was made on, and
 * a refused item has its `failure`. A created activity's route is stored with it and read on demand.
 */
export async function openOutbox(shelf) {
  const inTurn = takeTurns();
  const listOf = ({ number }) => longList(shelf, String(number));
  const numbers = (await shelf.keys())
    .filter((key) => !key.includes('#'))
    .map(Number)
    .sort((a, b) => a - b);

  let items = await Promise.all(numbers.map((number) => listOf({ number }).readHead()));
  let lastNumber = numbers.at(-1) ?? 0;
  const settled = [];

  const ofRow = (id) => items.filter((item) => item.id === id);
  const routeOf = async (item) => (await listOf(item).read())?.items;

  function settle(done) {
    settled.push(...done);
    items = items.filter((item) => !done.includes(item));
  }

  async function append(write, route) {
    const item = { ...write, number: (lastNumber += 1) };
    await listOf(item)
      .write(item, route)
      .catch(async (error) => {
        // iOS keeps a small value that it failed to write, and stores it with the next one.
        await listOf(item).remove();
        throw error;
      });
    items = [...items, item];
  }

  async function rewrite(item, changes) {
    const changed = { ...item, ...changes };
    const list = listOf(item);
    const { items: route } = await list.read();
    await list.write(changed, route, route.length);
    items = items.map((other) => (other === item ? changed : other));
  }

  async function drop(dropped) {
    for (const item of dropped) {
      await listOf(item).remove();
      items = items.filter((other) => other !== item);
    }
  }

  /** Gives a refused item another try, together with the edits that waited behind it. */
  async function revive(id) {
    const [first, ...edits] = ofRow(id);
    if (!first?.failure) return;
    await rewrite(first, { body: Object.assign({}, first.body, ...edits.map(({ body }) => body)), failure: undefined });
    await drop(edits);
  }

  async function add(write, route) {
    // A row whose delete was refused shows again. A new write to it replaces that delete.
    await drop(ofRow(write.id).filter(({ op, failure }) => op === 'delete' && failure));
    const earlier = ofRow(write.id);
    await append(write, route);
    // The server remembers a deleted id, so whatever came before a delete can go unsent.
    await (write.op === 'delete' ? drop(earlier) : revive(write.id));
  }

  return {
    items: () => items,
    /** The oldest item of these collections that waits behind no refused write to its own row. */
    next: inTurn((collections) => {
      const held = new Set(items.filter(({ failure }) => failure).map(({ id }) => id));
      const isFree = ({ id, op, failure }) => !failure && (op === 'delete' || !held.has(id));
      return items.find((item) => collections.includes(item.collection) && isFree(item));
    }),
    routeOf: inTurn(routeOf),
    add: inTurn(add),
    retry: inTurn(revive),
    discard: inTurn((id) => drop(ofRow(id).reverse())),
    refuse: inTurn((item, failure) => items.includes(item) && rewrite(item, { failure })),

    /** Takes items out of the queue. They stay in storage until `forgetSettled`. */
    settle: inTurn((isDone) => settle(items.filter(isDone))),
    /** Removes the items settled so far from storage, once `storeRows` has stored their rows. */
    async forgetSettled(storeRows) {
      const done = [...settled];
      await storeRows();
      await inTurn(drop)(done);
      settled.splice(0, done.length);
    },
  };
}
