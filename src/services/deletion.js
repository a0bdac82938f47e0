import { Mutex } from 'async-mutex';
import { unlessFull } from './storage/shelf.js';

const MARK = 'deletion-asked';

/** Deleting the account. The attempt is noted first, since the server may act on it and its reply be lost. */
export async function openDeletion({ api, shelf }) {
  const mutex = new Mutex();
  let inDoubt = Boolean(await shelf.read(MARK));

  return {
    isInDoubt: () => inDoubt,

    request: () =>
      mutex.runExclusive(async () => {
        // Without this check, a session that had already ended would pass for a deleted account.
        await api.readProfile();
        await shelf.write(MARK, true).catch(unlessFull);
        inDoubt = true;
        await api.deleteAccount();
      }),

    /** Drops the note if the account still answers, so that a later 401 wipes nothing. */
    settle: () =>
      mutex.runExclusive(async () => {
        if (!inDoubt) return;
        await api.readProfile();
        await shelf.remove(MARK);
        inDoubt = false;
      }),

    /** The note goes last, so a wipe that is cut short is finished at the next start. */
    async wipePhone() {
      await shelf.clear({ except: MARK });
      await shelf.remove(MARK);
    },
  };
}
