import { createStore } from 'zustand/vanilla';
import { createGuestApi } from '../api/index.js';
import { prepareStorage } from './storage/format.js';
import { MissingChunkError } from './storage/longList.js';
import { unlessFull } from './storage/shelf.js';
import { takeTurns } from './turns.js';
import { clearCaches, openUser } from './user.js';

const SESSION_ENDED = 'Your session has ended. Sign in again, and anything unsent will upload.';
const DELETED = 'Your account and its data have been deleted.';

/** Who is signed in. `state.user` is their services, or null. */
export function createAccount(device, locationAccess) {
  const api = createGuestApi(device.http);
  const inTurn = takeTurns();
  const state = createStore(() => ({ started: false, failure: null, user: null, notice: null }));
  // Held in memory only, so that confirming the address can go straight on to signing in.
  let unconfirmed = null;

  async function enter(signIn) {
    // After a deletion whose reply was lost, the 401 is its answer.
    const onUnauthorized = () => leave(user, user.deletion.isAsked() ? DELETED : SESSION_ENDED);
    const user = await openUser({ ...signIn, device, locationAccess, onUnauthorized });
    state.setState({ user, notice: null });
    return user;
  }

  /** A damaged cache is fetched again, so that it can't lock the user away from their unsent entries. */
  const enterMending = (signIn) =>
    enter(signIn).catch(async (error) => {
      if (!(error instanceof MissingChunkError)) throw error;
      await clearCaches(device);
      return enter(signIn);
    });

  // The token goes before the cache, so that half a cache is never opened, but after a wipe, so that
  // the next start meets a 401 and finishes one that was cut short.
  async function clearAfter(user) {
    await user.close();
    if (user.deletion.isAsked()) await user.deletion.wipePhone();
    await device.secret.remove();
    await clearCaches(device);
  }

  const leave = inTurn(async (user, notice) => {
    if (state.getState().user !== user) return;
    await clearAfter(user)
      .catch(unlessFull)
      .finally(() => state.setState({ user: null, notice }));
  });

  async function restore() {
    await prepareStorage(device);
    const signIn = JSON.parse(await device.secret.get());
    if (signIn) await enterMending(signIn);
    else await Promise.all([device.location.stop(), clearCaches(device).catch(unlessFull)]);
    state.setState({ started: true, failure: null });
  }

  const begin = inTurn(async ({ token, userId }) => {
    if (state.getState().user) return;
    await clearCaches(device);
    await device.secret.set(JSON.stringify({ token, userId }));
    const user = await enter({ token, userId });
    user.records.refresh();
    user.recording.watch();
  });

  async function signIn(credentials) {
    unconfirmed = credentials;
    const session = await api.signIn(credentials);
    unconfirmed = null;
    await begin(session);
  }

  return {
    state,

    /** Opens what is stored, once, and resolves to the signed-in user, if any. */
    start: inTurn(async () => {
      if (!state.getState().started) await restore().catch((failure) => state.setState({ failure }));
      return state.getState().user;
    }),

    signIn,
    resendCode: api.resend,
    forgotPassword: api.forgot,

    signUp(details) {
      unconfirmed = { email: details.email, password: details.password };
      return api.signUp(details);
    },

    // A code works once. If its reply was lost, the second try is refused, but signing in then succeeds.
    async verify(proof) {
      const refusal = await api.verify(proof).then(
        () => null,
        (error) => error,
      );
      await signIn(unconfirmed).catch((error) => Promise.reject(refusal ?? error));
    },

    async resetPassword({ email, code, password }) {
      await api.reset({ email, code, password });
      await signIn({ email, password });
    },

    async deleteAccount() {
      const { user } = state.getState();
      await user.deletion.request().catch((error) => {
        // If only the reply was lost, a refresh meets the 401 that says so.
        user.records.refresh();
        throw error;
      });
      await leave(user, DELETED);
    },

    signOut() {
      const { user } = state.getState();
      user.revoke();
      return leave(user, null);
    },
  };
}
