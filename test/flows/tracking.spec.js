import { parkLoopAt } from '../../dev/sample/parkLoop.js';
import { expect, test } from './support/fixtures.js';

test('check 6: a walk is tracked live, saved, found on a second phone and deleted', async ({ app, secondPhone }) => {
  const { email } = await app.openAs();
  await app.setWorld({ speedMps: 0 });
  await app.tap('Start activity');
  await app.tap('Start');
  await expect(app.dialog()).toContainText('even when the screen is locked or the app is closed');
  await app.confirm('Continue');
  await expect(app.group('Distance: 0.00 km')).toBeVisible();
  await app.travel(72, 1.4);
  await expect(app.group(/^Distance: 0\.(09|10) km/)).toBeVisible();
  await app.travel(72, 1.4);
  await expect(app.group(/^Time: 2:[2-5]/)).toBeVisible();

  await app.tap('Stop');
  await expect(app.picture('Map of the route')).toBeVisible();
  await expect(app.group('Distance: 0.20 km')).toBeVisible();
  await app.tap('Save');
  await expect(app.button(/^Walk · 0.20 km/)).toBeVisible();
  await expect(app.text('Pending sync')).toHaveCount(0);

  await secondPhone.open();
  await secondPhone.signIn(email);
  await secondPhone.tap(/^Last activity Walk · 0.20 km/);
  await expect(secondPhone.picture('Map of the route')).toBeVisible();
  await secondPhone.tap('Delete');
  await secondPhone.confirm('Delete');
  await expect(async () => {
    await app.tap('Refresh');
    await expect(app.text('Start your first walk.')).toBeVisible({ timeout: 1000 });
  }).toPass();
});

test('check 7: a short session can’t be saved, but can be resumed or discarded', async ({ app }) => {
  await app.openAs();
  await app.startTracking();
  await app.travel(20, 1.4);
  await app.tap('Stop');
  await expect(app.text('Too short to save.')).toBeVisible();
  await expect(app.button('Save')).toHaveCount(0);
  await app.tap('Resume');
  await app.tap('Stop');
  await app.tap('Discard');
  await expect(app.button('Start')).toBeVisible();
});

test('check 8: with location denied, Track explains and starts nothing', async ({ app }) => {
  await app.openAs();
  await app.setWorld({ permission: 'denied' });
  await app.openTab('Track');
  await expect(app.text('Wendwell needs your location')).toBeVisible();
  await expect(app.button('Start')).toHaveCount(0);
  await app.tap('Open Settings');
  await expect(app.page.getByText('The phone would open: Settings')).toBeAttached();
  await app.setWorld({ permission: 'always' });
  await expect(app.button('Start')).toBeVisible();
});

test('a trace file replays through the panel, faster than life', async ({ app, page }) => {
  const fixes = Array.from({ length: 401 }, (_, second) => ({
    ...parkLoopAt(second * 1.25),
    t: second * 1000,
    acc: 5,
    speed: null,
  }));
  await app.openAs();
  await page.getByText('Stand-ins').click();
  await page
    .getByLabel('Trace file', { exact: true })
    .setInputFiles({ name: 'walk.json', mimeType: 'application/json', buffer: Buffer.from(JSON.stringify({ fixes })) });
  await page.getByLabel('Clock while recording').selectOption('600');
  await page.getByText('Stand-ins').click();
  await app.startTracking();
  await expect(page.getByText('401 of 401 fixes played')).toBeAttached();
  await app.tap('Stop');
  await expect(app.group(/^Distance: 0\.(49|50) km/)).toBeVisible();
});

test('a session shows on every tab, survives a crash, and leaves out its pause', async ({ app }) => {
  await app.openAs();
  await app.startTracking();
  await app.travel(240, 1.25);
  for (const tab of ['Home', 'Exercise', 'Nutrition', 'Mood']) {
    await app.openTab(tab);
    await expect(app.button(/^Recording your walk/)).toBeVisible();
  }

  await app.setWorld({ updating: false, storageFull: true });
  await app.skip(600);
  await app.open();
  await app.setWorld({ storageFull: false });
  await app.tap(/^Walk recovered/);
  await expect(app.text('Your walk is back')).toBeVisible();
  await app.travel(90, 10);
  await app.tap('Resume');
  await expect(app.button('Pause')).toBeVisible();
  await app.travel(160, 1.25);
  await app.tap('Stop');
  await expect(app.group(/^Distance: 0\.(49|50) km/)).toBeVisible();

  await app.tap('Discard');
  await expect(app.dialog()).toContainText('Discard this walk?');
});

test('the live screen says why it is not counting', async ({ app }) => {
  await app.openAs();
  await app.setWorld({ source: 'none' });
  await app.startTracking();
  const states = [
    [{}, 'Searching for GPS'],
    [{ source: 'loop', accuracyM: 60 }, 'Weak signal'],
    [{ accuracyM: 6, rate: 10 }, 'Not moving'],
    [{ permission: 'foreground' }, 'Tracking may pause if you close the app'],
    [{ permission: 'approximate' }, 'Precise location is off'],
    [{ permission: 'denied' }, 'Location permission is off'],
    [{ permission: 'always', servicesOn: false }, 'Location is switched off'],
    [{ servicesOn: true, speedMps: 1.4 }, /^Recording$/],
  ];
  for (const [world, text] of states) {
    await app.setWorld(world);
    await expect(app.text(text)).toBeVisible();
    if (/off$/.test(text)) await expect(app.text(/^Recording$|signal$/)).toHaveCount(0);
  }
});
