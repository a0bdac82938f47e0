import { sampleHistory } from '../../dev/sample/history.js';
import { command } from '../../dev/sample/seed.js';
import { WORKER } from '../../server/test/support/client.js';
import { addPerson } from './support/driver.js';
import { test } from './support/fixtures.js';
import { inspectorOf } from './support/inspect.js';

const LONG_NAMES = {
  ...WORKER,
  name: 'Maria-Wilhelmina Wolfeschlegelsteinhausenbergerdorff de la Cruz',
  unit: 'Regional Logistics, Maintenance and Occupational Safety',
};

const TOURS = {
  async 'before sign-in'({ app, see, visit }) {
    const email = `${Math.random()}.a.rather.long.address@example.com`;
    await app.open();
    await app.heading('Wendwell').waitFor();
    await see('welcome');
    await visit('Sign in', 'sign-in');
    await visit('Forgot password?', 'forgot-password');
    await app.fill({ 'E-mail': email });
    await app.tap('Send code');
    await app.heading('New password').waitFor();
    await see('reset-password');
    await app.fillSignUp(email);
    await app.choose('Worker');
    await visit('Create account', 'sign-up-errors');
    await app.choose('General');
    await app.tap('Create account');
    await visit('Resend code', 'verify');
    await app.confirmAddress(email);
    await app.heading('Your health profile').waitFor();
    await see('onboarding');
    await app.choose('Imperial');
    await visit('Save and continue', 'onboarding-errors');
  },

  async 'an empty account'({ app, see, visit, tab }) {
    await app.openAs({ entries: { metrics: [] } });
    for (const name of ['Exercise', 'Nutrition', 'Mood', 'Home']) await tab(name, 'empty');
    await visit(/^Health data/, 'health-data-empty', app.back);
    await tab('Track', 'ready');
    await visit(/^History/, 'history-empty', app.back);
    await app.setWorld({ answer: 'denied' });
    await visit('Start', 'track-disclosure');
    await visit('Continue', 'track-denied');
    await app.setWorld({ permission: 'approximate' });
    await see('track-approximate');
    await app.setWorld({ permission: 'foreground', servicesOn: false });
    await see('track-services-off');
    await app.setWorld({ servicesOn: true, source: 'none', storageFull: true });
    await visit('Start', 'track-searching');
    await visit('Stop', 'track-too-short');
  },

  async 'a full account'({ app, see, visit, tab }) {
    const goal = { type: 'lose', targetWeightKg: 68, paceKgPerWeek: 0.5 };
    await app.openAs({
      age: 62,
      profile: { activityLevel: 'sedentary', conditions: ['hypertension', 'diabetes'] },
      entries: sampleHistory(90),
      goal,
    });
    await see('home-full');
    await visit(/^Health data/, 'health-data');
    await app.choose('Pressure');
    await see('health-data-pressure');
    await app.back();
    await tab('Exercise', 'full');
    await visit(/^See your/, 'cautions', app.back);
    await visit(/^Walk 30/, 'exercise-detail', app.back);
    await visit(/^Where the advice/, 'sources', app.back);
    await tab('Nutrition', 'full');
    await visit('Edit goal', 'edit-goal', app.back);
    await visit('Swap lunch', 'nutrition-meals');
    await app.startTracking();
    await app.travel(1500, 1.4);
    await see('track-live');
    await visit('Pause', 'track-paused');
    await tab('Mood', 'full');
    await app.openTab('Track');
    await visit('Stop', 'track-summary');
    await app.setWorld({ online: false });
    await visit('Save', 'history');
    await visit(/Pending sync/, 'history-detail', app.back);
    // By its whole name: the list's last ride changes as scrolling draws more rows.
    const newestRide = app.page.getByRole('button', { name: /^Cycle/ }).first();
    await newestRide.waitFor();
    const lines = await newestRide.getByText(' · ').allTextContents();
    await visit(lines.join(' '), 'history-detail-offline');
  },

  async 'a worrying day'({ app, see, visit, tab }) {
    await app.openAs({ profile: { conditions: ['pregnancy', 'kidney_disease'] } });
    await app.tap(/^Health data/);
    await visit('Add entry', 'health-entry');
    await visit(/^Today/, 'health-entry-date', () => app.tap(/^Today/));
    await app.fill({ 'Systolic (mmHg)': 260, 'Diastolic (mmHg)': 112 });
    await visit('Save', 'health-entry-extreme');
    await app.fill({ 'Systolic (mmHg)': 184 });
    await visit('Save', 'health-entry-advice', app.back);
    await app.back();
    await see('home-wait');
    await tab('Nutrition', 'referral');
    await app.openTab('Track');
    await visit('Start', 'track-wait', () => app.confirm('Not now'));
    await app.openTab('Mood');
    await visit('Mood check', 'mood-intro');
    await app.tap('Start the check');
    await app.answer([2, 3, 2, 2, 1, 2, 1]);
    await see('mood-question');
    await visit('Go back', 'mood-leave', () => app.confirm('Stay'));
    await visit('Finish', 'mood-support');
    await visit('Change country', 'help-country', app.back);
    await visit('Continue to your result', 'mood-result', () => app.tap('Done'));
    await visit(/^Score 13/, 'mood-guide');
    await visit(/^Your answers/, 'mood-answers');
  },

  async 'a coordinator'({ app, site, see, visit }) {
    await command(site.databaseUrl, 'starterArticles');
    await addPerson(site, { account: LONG_NAMES });
    await app.openAs({ account: LONG_NAMES, isCoordinator: true });
    await see('home-worker');
    await visit(/^Learn/, 'learn');
    await visit(/^Where the salt/, 'article', app.back);
    await app.back();
    await visit('Profile', 'profile');
    await visit(/^Privacy/, 'privacy', app.back);
    await visit(/^Requests/, 'requests');
    await visit(/^Reject/, 'requests-reject', () => app.confirm('Cancel'));
    await app.setWorld({ online: false });
    await visit('Refresh', 'requests-failed');
    await app.setWorld({ online: true });
    await app.page.route('**/requests*', () => {});
    await visit('Try again', 'requests-loading', app.back);
    await visit(/^Articles/, 'articles');
    await visit(/^Where the salt/, 'edit-article', app.back);
    await app.back();
    await visit('Edit Profile', 'edit-profile');
    await visit('Delete Account', 'delete-account');
  },
};

for (const phone of [
  { width: 320, height: 640, textScale: 1.3 },
  { width: 430, height: 932, textScale: 1 },
]) {
  for (const [name, tour] of Object.entries(TOURS)) {
    test(`every page is accessible and fits at ${phone.width} wide: ${name}`, async ({ app, page, site }) => {
      test.slow();
      await page.setViewportSize({ width: phone.width, height: phone.height });
      const see = inspectorOf(page, phone);
      const visit = (button, picture, leave) =>
        app
          .tap(button)
          .then(() => see(picture))
          .then(leave);
      const tab = (title, state) => app.openTab(title).then(() => see(`${title.toLowerCase()}-${state}`));
      await tour({ app, site, see, visit, tab });
    });
  }
}
