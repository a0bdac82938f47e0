import { WORKER } from '../../server/test/support/client.js';
import { aMood, anActivity } from '../../server/test/support/rows.js';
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
