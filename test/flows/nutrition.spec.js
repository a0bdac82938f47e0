import { expect, test } from './support/fixtures.js';

const dishes = (app) => app.page.getByRole('heading', { level: 3 });

test('check 4: the figures follow the goal, on Nutrition and on Home', async ({ app }) => {
  await app.openAs();
  await app.openTab('Nutrition');
  await app.tap('Edit goal');
  await app.choose('Lose');
  await app.choose('0.5 kg');
  await app.fill({ 'Target weight (kg)': 47 });
  await app.tap('Save');
  await expect(app.group('Target weight')).toContainText('BMI under 18.5');
  await app.fill({ 'Target weight (kg)': 65 });
  await expect(app.group('Daily calorie target: 1651 kcal')).toBeVisible();
  await app.tap('Save');

  await expect(app.group('BMR: 1420 kcal')).toBeVisible();
  await expect(app.group('TDEE: 2201 kcal')).toBeVisible();
  await expect(app.text(/^1651 kcal$/)).toBeVisible();
  await expect(app.group(/^Time to reach it: 10 weeks/)).toBeVisible();
  await app.openTab('Home');
  await expect(app.group('Calorie target: 1651 kcal')).toBeVisible();

  await app.openTab('Nutrition');
  await app.tap('Edit goal');
  await app.choose('Maintain');
  await app.tap('Save');
  await expect(app.text('eat the 2201 kcal that you use')).toBeVisible();
  await app.openTab('Home');
  await expect(app.group('Calorie target: 2201 kcal')).toBeVisible();
});

test('a swap changes one dish, and holds through a restart offline', async ({ app }) => {
  await app.openAs({ profile: { conditions: ['hypertension'] } });
  await app.openTab('Nutrition');
  await expect(app.group('Totals')).toContainText('of at most 2000 mg');
  const before = await dishes(app).allTextContents();
  await app.tap('Swap lunch');
  await expect(dishes(app).nth(1)).not.toHaveText(before[1]);
  const after = await dishes(app).allTextContents();
  expect(after.with(1, before[1])).toEqual(before);

  await app.setWorld({ online: false });
  await app.tick('Vegetarian');
  await expect(app.text('can’t reach its server')).toBeVisible();
  await app.open();
  await app.openTab('Nutrition');
  await expect(dishes(app)).toHaveText(after);
});

test('vegetarian holds for each of the days ahead', async ({ app, page }) => {
  await app.openAs();
  await app.openTab('Nutrition');
  await app.tick('Vegetarian');
  await expect(page.getByRole('checkbox')).toBeChecked();
  const days = await page.getByRole('radio').all();
  expect(days).toHaveLength(8);
  for (const day of days) {
    await day.click();
    await expect(app.group('Totals')).toBeVisible();
    await expect(app.text(/chicken|beef|turkey|pork|lamb|fish/i)).toHaveCount(0);
  }
});
