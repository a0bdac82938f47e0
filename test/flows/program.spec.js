import { WORKER } from '../../server/test/support/client.js';
import { aMood, anActivity, anArticle } from '../../server/test/support/rows.js';
import { expect, test } from './support/fixtures.js';

const COORDINATOR = { account: WORKER, isCoordinator: true };

async function openDesk(app, page) {
  await app.openAs(COORDINATOR);
  await app.tap('Profile');
  await app.tap(page);
}

test('checks 2 and 3: a worker is pending and can track, then is approved', async ({ app, secondPhone }) => {
  await app.fillSignUp('wanda@example.com');
  await app.choose('Worker');
  await app.fill({ Name: 'Wanda', 'Employee number': '123456', Unit: 'Depot' });
  await app.tap('Create account');
  await app.confirmAddress('wanda@example.com');
  await app.fillOnboarding();
  await app.tap('Save and continue');
  await expect(app.text('Worker: Pending')).toBeVisible();
  await app.startTracking();

  await openDesk(secondPhone, /^Requests/);
  await expect(secondPhone.text('123456 · Depot')).toBeVisible();
  await secondPhone.tap('Approve Wanda');
  await expect(secondPhone.text('Wanda is approved.')).toBeVisible();

  await app.openTab('Home');
  await app.tap('Refresh');
  await expect(app.text('Worker: Approved')).toBeVisible();
});

test('a user turns worker, is rejected with a reason, resubmits and goes back to General', async ({
  app,
  secondPhone,
}) => {
  async function changeType(type, fields = {}) {
    await app.tap('Profile');
    await app.tap('Edit Profile');
    await app.choose(type);
    await app.fill(fields);
    await app.tap('Save');
    await expect(app.heading('Profile')).toBeVisible();
    await app.back();
  }

  await app.openAs({ account: { name: 'Rosa' } });
  await changeType('Worker', { 'Employee number': '000111', Unit: 'Mill' });
  await openDesk(secondPhone, /^Requests/);
  await secondPhone.tap('Reject Rosa');
  await secondPhone.fill({ 'Reason (optional)': 'Number not found' });
  await secondPhone.confirm('Reject');
  await expect(secondPhone.text('Rosa is rejected.')).toBeVisible();

  await app.tap('Refresh');
  await expect(app.text(/Worker: Rejected|Number not found/)).toHaveCount(2);
  await app.tap('Check and resubmit');
  await app.fill({ 'Employee number': '000112' });
  await app.tap('Save and resubmit');
  await expect(app.text('Worker: Pending')).toBeVisible();
  await changeType('General');
  await expect(app.text('Worker:')).toHaveCount(0);
});

test('an article is published, read, read again offline, and goes once unpublished', async ({ app, secondPhone }) => {
  await openDesk(secondPhone, /^Articles/);
  await secondPhone.tap('New article');
  await secondPhone.fill({ Title: 'Nap well', Text: '<b>Twenty</b> minutes.' });
  await secondPhone.choose('Sleep');
  await secondPhone.choose('Published');
  await secondPhone.tap('Save');
  await secondPhone.tap('Nap well Sleep Published');

  await app.openAs();
  for (const online of [true, false]) {
    await app.setWorld({ online });
    await app.open();
    await app.tap(/^Learn/);
    await app.choose('Sleep');
    await app.tap(/^Nap well/);
    await expect(app.text('<b>Twenty</b> minutes.')).toBeVisible();
  }

  await secondPhone.choose('Draft');
  await secondPhone.tap('Save');
  await expect(secondPhone.button('Nap well Sleep Draft')).toBeVisible();
  await app.back();
  await app.setWorld({ online: true });
  await expect(app.button(/^Nap well/)).toHaveCount(0);
});

test('a long list of requests pages on, keeps its place, and takes a double tap as one', async ({ app, site }) => {
  await site.sql(`
    WITH added AS (
      INSERT INTO users (email, password_hash, verified, name, birth_date)
      SELECT n || '@example.com', '', true, 'Starter ' || n, '1990-01-01' FROM generate_series(100, 219) n RETURNING id, name
    )
    INSERT INTO worker_requests (user_id, employee_no, unit) SELECT id, '555555', 'Launch' FROM added ORDER BY name`);
  await openDesk(app, /^Requests/);
  await app.page.mouse.move(195, 400);
  await expect(async () => {
    await app.page.mouse.wheel(0, 300);
    await expect(app.button('Approve Starter 165')).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await app.doubleTap('Approve Starter 164');
  await expect(app.button('Approve Starter 165')).toBeInViewport();
  await expect(app.text('Starter 164 is approved.')).toBeVisible();
  const requests = await site.sql(`DELETE FROM worker_requests WHERE unit = 'Launch' RETURNING status`);
  expect(requests.filter(({ status }) => status === 'approved')).toHaveLength(1);
});

test('our picture stands in for a cover that fails to load', async ({ app, page }) => {
  await page.route('https://covers.example/*', (route) =>
    route.request().url().endsWith('Sound') ? route.fulfill({ path: 'assets/icon.png' }) : route.abort(),
  );
  const { api } = await app.openAs(COORDINATOR);
  const pictures = { Sound: 0, Broken: 1 };
  for (const title of Object.keys(pictures))
    await api.createArticle(anArticle({ title, coverUrl: `https://covers.example/${title}`, published: true }));
  await app.tap(/^Learn/);
  for (const [title, count] of Object.entries(pictures))
    await expect(app.button(`${title} Exercise`).locator('svg')).toHaveCount(count);
});

test('check 12: deleting needs a connection, and then leaves nothing on the phone', async ({ app, page }) => {
  const { email, userId } = await app.openAs({ entries: { activities: [anActivity()], moods: [aMood()] } });
  await app.startTracking();
  await app.openTab('Home');
  for (const button of ['Profile', 'Edit Profile', 'Delete Account']) await app.tap(button);
  await expect(app.button('Delete Account')).toBeDisabled();
  await app.fill({ 'Type DELETE to confirm': 'DELETE' });
  await app.setWorld({ online: false });
  await app.tap('Delete Account');
  await app.confirm('Delete for good');
  await expect(app.dialog()).toContainText('Connect to delete');
  const stored = async () => JSON.stringify(await page.context().storageState({ indexedDB: true }));
  expect(await stored()).toContain(userId);

  await app.setWorld({ online: true });
  await app.confirm('Delete for good');
  await expect(app.heading('Wendwell')).toBeVisible();
  expect(await stored()).not.toMatch(new RegExp(`${userId}|${email}`));
  expect(await page.evaluate(() => window.standIns.world.getState().updating)).toBe(false);
  await app.signIn(email);
  await expect(app.text('is not right')).toBeVisible();
});
