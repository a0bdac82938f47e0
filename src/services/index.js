import { createAccount } from './account.js';
import { createLocationAccess } from './locationAccess.js';

function createServices(device) {
  const locationAccess = createLocationAccess(device);
  const account = createAccount(device, locationAccess);

  async function wake() {
    const user = await account.start();
    await Promise.all([user?.recording.watch(), user?.records.refresh()]);
  }

  return {
    account,
    locationAccess,
    wake,

    /** Keeps records and recording up to date while the app is open. Returns the way to stop. */
    attend() {
      wake();
      // The network's first report is no change, and the waking above already covers it.
      let isFirstReport = true;
      function onNetwork(connected) {
        if (connected && !isFirstReport) wake();
        isFirstReport = false;
      }
      const subscriptions = [device.onForeground(wake), device.network.subscribe(onNetwork)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },

    /** The location task's way in. It needs no screen, and resolves once the fixes are stored. */
    async takeFixes(fixes) {
      const user = await account.start();
      await user?.recording.takeFixes(fixes);
    },
  };
}

const built = new WeakMap();

/** A device's services, built once, so that the screens and the location task share them. */
export function servicesOf(device) {
  if (!built.has(device)) built.set(device, createServices(device));
  return built.get(device);
}
