import axios from 'axios';
import { del, get, keys, set } from 'idb-keyval';
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { createStandInPhone, USUAL_WORLD } from './phone.js';
import { createReceiver } from './receiver.js';

export function createBrowserDevice({ apiUrl }) {
  // The world outlives a reload, as a phone's settings outlive the app.
  const world = createStore(
    persist(() => ({ ...USUAL_WORLD, source: 'loop', speedMps: 1.4, accuracyM: 6, rate: 1, alongM: 0 }), {
      name: 'stand-ins',
    }),
  );
  const send = axios.getAdapter('xhr');

  const { device } = createStandInPhone({
    world,
    disk: { get, set, keys, delete: del },
    http: {
      baseURL: apiUrl,
      adapter: (request) => (world.getState().online ? send(request) : Promise.reject(new Error('Airplane mode'))),
    },
    country: new Intl.Locale(navigator.language.split('@')[0]).region ?? null,
    newId: () => crypto.randomUUID(),
  });

  for (const event of ['online', 'offline'])
    window.addEventListener(event, () => world.setState({ online: navigator.onLine }));

  return { device, controls: { world, ...createReceiver(world, device.clock) } };
}
