import { randomUUID } from 'node:crypto';
import { PASSWORD } from '../../../dev/sample/logins.js';
import { addLogin } from '../../../dev/sample/seed.js';
import { aMetric } from '../../../server/test/support/rows.js';
import { DOUBLE_TAP_MS, isSecondTap } from '../../../src/utils/taps.js';

/** An onboarded account: a woman of 165 cm and 70 kg, unless told otherwise. */
export const addPerson = (site, { age = 30, account, profile, entries, ...rest } = {}) =>
  addLogin(site, {
    account: {
      email: `${randomUUID().slice(0, 8)}@example.com`,
      name: 'Ann Walker',
      birthDate: `${new Date().getFullYear() - age}-01-01`,
      ...account,
    },
    profile: { sex: 'female', heightCm: 165, activityLevel: 'moderate', ...profile },
    entries: { metrics: [aMetric()], ...entries },
    ...rest,
  });

/** Uses the app in a page as a person would: by the names of what is on screen. */
export function driverOf(page, site) {
  const byRole = (role) => (name) => page.getByRole(role, { name, exact: true }).last();

  let lastTap = {};

  /** Waits, if a tap on this control now would count as the second half of a double tap. */
  async function aimAt(control) {
    await control.click({ trial: true });
    const { x, y, width, height } = await control.boundingBox();
    const tap = { x: x + width / 2, y: y + height / 2, time: Date.now() };
    const clamp = (value, from, size) => Math.min(Math.max(value, from), from + size);
    const nearest = { ...tap, x: clamp(lastTap.x, x, width), y: clamp(lastTap.y, y, height) };
    if (isSecondTap(lastTap, nearest)) await page.waitForTimeout(DOUBLE_TAP_MS);
    return tap;
  }

  async function press(control) {
    const tap = await aimAt(control);
    await control.click();
    lastTap = { ...tap, time: Date.now() };
  }

  const app = {
    page,
    button: byRole('button'),
    heading: byRole('heading'),
    group: byRole('group'),
    picture: byRole('img'),
    input: byRole('textbox'),
    dialog: () => page.getByRole('dialog'),
    // Tabs that are not in front stay in the document, hidden from assistive technology only.
    text: (text) => page.getByText(text).and(page.locator(':visible:not([aria-hidden=true] *, aside *)')),

    tap: (name) => press(app.button(name)),
    back: () => app.tap('Go back'),
    choose: (name) => press(byRole('radio')(name)),
    tick: (name) => press(byRole('checkbox')(name)),
    openTab: (name) => press(byRole('tab')(name)),
    confirm: (name) => press(app.dialog().getByRole('button', { name, exact: true })),

    /** The taps are stamped 200 ms apart, so a slow machine can't stretch them into two. */
    async doubleTap(name) {
      const { x, y } = await aimAt(app.button(name));
      const devTools = await page.context().newCDPSession(page);
      const start = Date.now();
      for (const afterMs of [0, 200]) {
        for (const type of ['mousePressed', 'mouseReleased']) {
          await devTools.send('Input.dispatchMouseEvent', {
            type,
            x,
            y,
            button: 'left',
            clickCount: 1,
            timestamp: (start + afterMs) / 1000,
          });
        }
        await page.waitForTimeout(DOUBLE_TAP_MS);
      }
    },

    async fill(fields) {
      for (const [name, value] of Object.entries(fields)) await app.input(name).fill(String(value));
    },

    open: () => page.goto(site.appUrl),
    async setWorld(changes) {
      await page.waitForFunction(() => window.standIns);
      await page.evaluate((state) => window.standIns.world.setState(state), changes);
    },
    travel: (seconds, speedMps) => page.evaluate((args) => window.standIns.travel(...args), [seconds, speedMps]),
    skip: (seconds) => page.evaluate((ms) => window.standIns.skip(ms), seconds * 1000),

    async fillSignUp(email) {
      await app.open();
      await app.tap('Create account');
      await app.fill({ Name: 'Ann Walker', 'E-mail': email, Password: PASSWORD, Day: 2, Month: 3, Year: 1964 });
    },

    async confirmAddress(email) {
      await app.heading('Check your inbox').waitFor();
      await app.fill({ Code: site.lastCode(email) });
      await app.tap('Confirm and sign in');
    },

    async fillOnboarding() {
      await app.choose('Female');
      await app.fill({ 'Height (cm)': ' 165 ', 'Weight (kg)': '68,4' });
      await app.choose(/^Light/);
    },

    async signIn(email, password = PASSWORD) {
      await app.tap('Sign in');
      await app.fill({ 'E-mail': email, Password: password });
      await app.tap('Sign in');
    },

    /** Opens the app on Home as a new person. */
    async openAs(person) {
      const login = await addPerson(site, person);
      await app.open();
      await app.signIn(login.email);
      await app.button('Start activity').waitFor();
      return login;
    },

    /** Answers the mood questions, and stops short of Finish. */
    async answer(answers) {
      for (const [index, answer] of answers.entries()) {
        if (index > 0) await app.tap('Next');
        await press(page.getByRole('radio').nth(answer));
      }
    },

    /** Starts a session in which only `travel` moves. */
    async startTracking() {
      await app.setWorld({ permission: 'always', speedMps: 0 });
      await app.openTab('Track');
      await app.tap('Start');
      await app.button('Pause').waitFor();
    },
  };
  return app;
}
