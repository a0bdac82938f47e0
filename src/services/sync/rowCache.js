import { longList } from '../storage/longList.js';

/** The server's rows of one collection, in the order that they last changed, stored with their cursor. */
export async function openRowCache(shelf, collection) {
  const list = longList(shelf, collection);
  const stored = await list.read();
  let rows = stored?.items ?? [];
  let cursor = stored?.head.cursor ?? 0;
  let firstUnstored = Infinity;

  return {
    rows: () => rows,
    cursor: () => cursor,

    /** Takes changes into memory. */
    apply({ items = [], deletedIds = [], cursor: next = cursor }) {
      const gone = new Set([...deletedIds, ...items.map(({ id }) => id)]);
      const firstGone = rows.findIndex(({ id }) => gone.has(id));
      firstUnstored = Math.min(firstUnstored, firstGone < 0 ? rows.length : firstGone);
      rows = [...rows.filter(({ id }) => !gone.has(id)), ...items];
      cursor = next;
    },

    async store() {
      if (firstUnstored === Infinity) return;
      const written = rows;
      await list.write({ cursor }, written, firstUnstored);
      if (rows === written) firstUnstored = Infinity;
    },
  };
}
