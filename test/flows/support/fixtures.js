import { test as base, expect } from '@playwright/test';
import { PHONE } from './chromium.js';
import { driverOf } from './driver.js';
import { startSite } from './site.js';

export { expect };

export const test = base.extend({
  site: [
    async ({ browserName: _browserName }, provide) => {
      const site = await startSite();
      await provide(site);
      await site.stop();
    },
    { scope: 'worker' },
  ],

  async app({ page, site }, provide) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error));
    await provide(driverOf(page, site));
    expect(errors).toEqual([]);
  },

  /** The app in a browser profile of its own. */
  async secondPhone({ browser, site }, provide) {
    const context = await browser.newContext(PHONE);
    await provide(driverOf(await context.newPage(), site));
    await context.close();
  },
});
