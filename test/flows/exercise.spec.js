import { expect, test } from './support/fixtures.js';

test('check 5: hypertension caps the zones at Z2, with the clearance note', async ({ app }) => {
  await app.openAs({ age: 40, profile: { conditions: ['hypertension'] } });
  await app.openTab('Exercise');
  await expect(app.text(/\d bpm$/)).toHaveText(['90–108 bpm', '108–126 bpm']);
  await expect(app.text('Get medical clearance')).toBeVisible();
  await expect(app.text('because of your hypertension')).toBeVisible();
});

test('a session’s steps lead to Track with its type chosen', async ({ app, page }) => {
  await app.openAs({ age: 62, profile: { activityLevel: 'light' } });
  await app.openTab('Exercise');
  await app.tap(/^Cycle 30 min/);
  await expect(app.text(/^\d+ min$/)).toHaveText(['8 min', '14 min', '8 min']);
  await app.tap('Start tracking');
  await expect(page.getByRole('radio', { name: 'Cycle' })).toBeChecked();
});

test('a type outside the plan gets its advice once, and is never locked', async ({ app }) => {
  await app.openAs({ profile: { conditions: ['heart_disease'] } });
  await app.setWorld({ permission: 'always' });
  await app.openTab('Track');
  await app.choose('Run');
  await app.tap('Start');
  await expect(app.dialog()).toContainText('until a doctor says that you can run');
  await app.confirm('Start anyway');
  await app.tap('Stop');
  await app.tap('Discard');
  await app.tap('Start');
  await expect(app.button('Pause')).toBeVisible();
});
