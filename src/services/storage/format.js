import { createShelf } from './shelf.js';

/** The layout of what the app stores. Raise it only together with a migration here and a sample in the tests. */
const STORAGE_FORMAT = 1;

/** Marks a new install with the format, and refuses data that a later release wrote. */
export async function prepareStorage({ storage, secret }) {
  const shelf = createShelf(storage);
  const format = await shelf.read('format');
  if (format > STORAGE_FORMAT) throw new Error('A newer Wendwell saved this data. Update the app to open it.');
  if (format !== null) return;
  // The iOS keychain outlives an uninstall, and its token may be a previous owner's.
  await secret.remove();
  await shelf.write('format', STORAGE_FORMAT);
}
