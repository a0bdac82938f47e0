import { aMetric } from '../../server/test/support/rows.js';
import { expect, test } from './support/fixtures.js';

async function addEntry(app, fields) {
  await app.tap('Add entry');
  await app.fill(fields);
  await app.tap('Save');
}

const pressure = (systolic, diastolic) => ({ 'Systolic (mmHg)': systolic, 'Diastolic (mmHg)': diastolic });

async function openHealthData(app, person) {
  const login = await app.openAs(person);
  await app.tap(/^Health data/);
  return login;
}

test('check 10: a diastolic above the systolic is blocked at its field', async ({ app }) => {
  await openHealthData(app);
  await addEntry(app, pressure(80, 90));
  await expect(app.group('Diastolic')).toContainText('Diastolic must be below systolic.');

  await app.fill(pressure(260, 155));
  await app.tap('Save');
  await expect(app.text('If it is right, get emergency help now.')).toBeVisible();
  await app.back();
  await app.confirm('Stay');
  await expect(app.input('Systolic (mmHg)')).toHaveValue('260');
});

test('check 11: an entry saved offline is pending, outlives a restart, and uploads on reconnecting', async ({
  app,
}) => {
  const { api } = await openHealthData(app);
  await app.setWorld({ online: false });
  await addEntry(app, { 'Weight (kg)': '68,4' });
  await expect(app.button(/68.4\skg Pending sync/)).toBeVisible();

  await app.open();
  await app.tap(/^Health data/);
  await expect(app.text('Pending sync')).toBeVisible();
  await app.setWorld({ online: true });
  await expect(app.text('Pending sync')).toHaveCount(0);
  expect((await api.readChanges('metrics')).items.map(({ weightKg }) => weightKg)).toEqual([70, 68.4]);
});

test('a very high pressure says wait at once, on Home and before Start, until a lower one clears it', async ({
  app,
}) => {
  const wait = 'Wait to exercise: your blood pressure is very high';
  await openHealthData(app, { age: 62, profile: { conditions: ['hypertension'] } });
  await addEntry(app, pressure(184, 112));
  await expect(app.text(wait)).toBeVisible();
  await app.tap('I understand');
  await app.back();
  await expect(app.text(wait)).toBeInViewport();

  await app.tap('Start activity');
  await app.tap('Start');
  await expect(app.dialog()).toContainText(wait);
  await app.confirm('Not now');
  await app.tap('Enter a new reading');
  await app.fill(pressure(128, 82));
  await app.tap('Save');
  for (const tab of ['Track', 'Exercise', 'Home']) {
    await app.openTab(tab);
    await expect(app.text('No reading on record asks you to wait')).toBeVisible();
    await expect(app.text(wait)).toHaveCount(0);
  }
});

test('a double tap skips neither a reading’s advice nor the warning before Start', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openHealthData(app);
  await app.tap('Add entry');
  await app.fill(pressure(210, 125));
  await app.doubleTap('Save');
  await app.tap('I understand');
  await app.back();
  await app.openTab('Track');
  await app.doubleTap('Start');
  await expect(app.dialog()).toContainText('Before you start');
});

test('a vital sign added to an earlier entry of today counts as the latest', async ({ app }) => {
  await openHealthData(app);
  await addEntry(app, { 'Weight (kg)': 69 });
  await addEntry(app, pressure(128, 82));
  await app.tap(/69\skg/);
  await app.fill(pressure(205, 122));
  await app.tap('Save');
  await app.tap('I understand');
  await app.back();
  await expect(app.text('You recorded 205/122')).toBeVisible();
});

test('an entry can be dated in the past, but not in the future', async ({ app, page }) => {
  await openHealthData(app);
  await app.tap('Add entry');
  await app.tap(/^Today/);
  await app.tap('Next year');
  await expect(page.getByRole('radio', { disabled: false }).nth(new Date().getDate() - 1)).toBeChecked();
  await app.tap('Previous year');
  await app.choose(/^15 /);
  await app.fill({ 'Weight (kg)': 75 });
  await app.tap('Save');
  await expect(app.button(new RegExp(`^15 \\w+ ${new Date().getFullYear() - 1}, 12:00 75`))).toBeVisible();
});

test('pounds read back as typed, and one weight is a dot on the chart', async ({ app }) => {
  await openHealthData(app, { profile: { units: 'imperial' }, entries: { metrics: [] } });
  await addEntry(app, { 'Weight (lb)': 20 });
  await expect(app.group('Weight')).toContainText('from 55.2 lb to 661.3 lb');
  await app.fill({ 'Weight (lb)': 163 });
  await app.tap('Save');
  await expect(app.picture(/^Chart/).locator('circle')).toBeInViewport();
  await app.tap(/163\slb/);
  await expect(app.input('Weight (lb)')).toHaveValue('163');

  await app.fill({ 'Weight (lb)': 16 });
  await app.tap('Delete');
  await app.confirm('Delete');
  await expect(app.text('No readings yet')).toBeVisible();
  await app.back();
  await expect(app.text('No weight on record')).toBeVisible();
});

test.describe('in Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('an edit keeps the time, and every field that was left alone', async ({ app }) => {
    const entry = aMetric({ waistCm: 81.234, bloodSugarMgDl: 101, bloodSugarType: 'fasting' });
    const { api } = await openHealthData(app, { profile: { sugarUnit: 'mmol_l' }, entries: { metrics: [entry] } });
    await app.tap(/^20 Mar 2026, 19:40/);
    await app.fill({ 'Weight (kg)': 71 });
    await app.tap('Save');
    await expect(app.button(/^20 Mar 2026, 19:40 71\skg/)).toBeVisible();
    await expect.poll(() => api.readEntry('metrics', entry.id)).toMatchObject({ ...entry, weightKg: 71 });
  });
});
