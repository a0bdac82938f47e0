export class StorageFullError extends Error {
  constructor() {
    super('Your phone’s storage is full. Free some space, then try again.');
  }
}

const asFull = () => Promise.reject(new StorageFullError());

/** Catches a failed write of what the server also has: a full phone carries on from memory. */
export const unlessFull = (error) => (error instanceof StorageFullError ? undefined : Promise.reject(error));

/** JSON documents under one prefix of the device's storage. A failed read throws: it is never "empty". */
export function createShelf(storage, prefix = '') {
  const keys = async () =>
    (await storage.keys()).filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  // Removing needs room too: iOS rewrites a file, and Android a journal.
  const remove = (key) => storage.remove(prefix + key).catch(asFull);
  return {
    keys,
    remove,
    read: async (key) => JSON.parse(await storage.get(prefix + key)),
    write: (key, value) => storage.set(prefix + key, JSON.stringify(value)).catch(asFull),
    within: (name) => createShelf(storage, `${prefix}${name}/`),
    /** Removes the keys that pass `test`, in key order, which takes a long list's record before its chunks. */
    async removeWhere(test) {
      for (const key of (await keys()).filter(test).sort()) await remove(key);
    },
  };
}
