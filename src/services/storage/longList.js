import { unlessFull } from './shelf.js';

export class MissingChunkError extends Error {
  constructor() {
    super('Part of what was saved on this phone is missing.');
  }
}

const CHUNK_ITEMS = 200;

const chunkKey = (name, number) => `${name}#${number}`;

/**
 * A `head` and a list of any length, replaced together although only one `set` is atomic.
 * Full chunks have keys of their own and never change. The record names them and holds the
 * remainder, so it is written last and removed first. Read a stored list before writing to it.
 */
export function longList(shelf, name) {
  let chunks = [];
  const removeChunks = (numbers) =>
    Promise.all(numbers.map((number) => shelf.remove(chunkKey(name, number)))).catch(unlessFull);

  return {
    readHead: async () => (await shelf.read(name))?.head,

    async read() {
      const record = await shelf.read(name);
      if (!record) return null;
      chunks = record.chunks;
      const parts = await Promise.all(chunks.map((number) => shelf.read(chunkKey(name, number))));
      if (parts.includes(null)) throw new MissingChunkError();
      return { head: record.head, items: [...parts.flat(), ...record.tail] };
    },

    /** The first `unchanged` items are as last stored, so their chunks are kept. */
    async write(head, items = [], unchanged = 0) {
      const kept = Math.floor(unchanged / CHUNK_ITEMS);
      const next = chunks.slice(0, kept);
      let number = chunks.at(-1) ?? 0;
      for (let end = (next.length + 1) * CHUNK_ITEMS; end <= items.length; end += CHUNK_ITEMS) {
        number += 1;
        await shelf.write(chunkKey(name, number), items.slice(end - CHUNK_ITEMS, end));
        next.push(number);
      }
      await shelf.write(name, { head, chunks: next, tail: items.slice(next.length * CHUNK_ITEMS) });
      const replaced = chunks.slice(kept);
      chunks = next;
      await removeChunks(replaced);
    },

    async remove() {
      const record = await shelf.read(name);
      await shelf.remove(name);
      chunks = [];
      await removeChunks(record?.chunks ?? []);
    },
  };
}

/** Removes the chunks that a crash left without a record. Only safe while nothing is being written. */
export async function sweepChunks(shelf) {
  const chunkKeys = (await shelf.keys()).filter((key) => key.includes('#'));
  const named = new Set();
  for (const name of new Set(chunkKeys.map((key) => key.split('#')[0]))) {
    for (const number of (await shelf.read(name))?.chunks ?? []) named.add(chunkKey(name, number));
  }
  await Promise.all(chunkKeys.filter((key) => !named.has(key)).map(shelf.remove)).catch(unlessFull);
}
