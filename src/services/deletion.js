import { unlessFull } from './storage/shelf.js';
import { takeTurns } from './turns.js';

const MARK = 'deletion-asked';
// The server may still be deleting after the phone has given up waiting.
const SLOWEST_DELETION_MS = 2 * 60_000;

/** Deleting the account. The attempt is noted first, since the server may act on it and its reply be lost. */
export async function openDeletion({ api, shelf, clock }) {
  const inTurn = takeTurns();
  let askedAt = await shelf.read(MARK);

  return {
    isAsked: () => askedAt !== null,

    request: inTurn(async () => {
      // Without this check, a session that had already ended would pass for a deleted account.
      await api.readProfile();
      askedAt = +clock.now();
      await shelf.write(MARK, askedAt).catch(unlessFull);
      await api.deleteAccount();
    }),

    /** Drops the note if the account still answers, so that a later 401 wipes nothing. */
    settle: inTurn(async () => {
      if (askedAt === null || clock.now() - askedAt < SLOWEST_DELETION_MS) return;
      await api.readProfile();
      await shelf.remove(MARK);
      askedAt = null;
    }),

    /** The note goes last, so a wipe that is cut short is finished at the next start. */
    async wipePhone() {
      await shelf.removeWhere((key) => key !== MARK);
      await shelf.remove(MARK);
    },
  };
}
