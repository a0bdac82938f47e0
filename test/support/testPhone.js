import { randomUUID } from 'node:crypto';
import { createStandInPhone } from '../../dev/standIns/phone.js';
import { servicesOf } from '../../src/services/index.js';

const NEVER = new Promise(() => {});

/** A stand-in phone on `server`, whose app can be killed at any storage or network step. */
export function createTestPhone(server, { disk = new Map(), ...parts } = {}) {
  const phone = { disk };
  let stepsLeft;

  phone.boot = () => {
    const run = {};
    stepsLeft = Infinity;
    const isAlive = () => phone.run === run && (stepsLeft -= 1) >= 0;
    const mortal =
      (step) =>
      async (...args) => {
        const result = isAlive() ? await step(...args) : await NEVER;
        return isAlive() ? result : NEVER;
      };
    const send = (request) =>
      phone.world.getState().online ? server.http.adapter(request) : Promise.reject(new Error('Offline'));
    const { device, world } = createStandInPhone({
      world: phone.world,
      disk: Object.fromEntries(['get', 'set', 'delete', 'keys'].map((name) => [name, mortal(disk[name].bind(disk))])),
      http: { ...server.http, ...(server.http.adapter && { adapter: mortal(send) }) },
      newId: () => randomUUID(),
      country: 'GB',
      ...parts,
    });
    return Object.assign(phone, { run, device, world, services: servicesOf(device) });
  };

  return Object.assign(phone.boot(), {
    dieAfter(steps) {
      stepsLeft = steps;
    },
    /** Kills the app and opens it again. */
    reopen: () => phone.boot().services.wake(),
    user: () => phone.services.account.state.getState().user,
    records: () => phone.user().records.state.getState(),
    recording: () => phone.user().recording.state.getState(),
    async signIn({ email, password }) {
      await phone.services.account.start();
      await phone.services.account.signIn({ email, password });
      await phone.user().records.refresh();
      return phone.user();
    },
  });
}
