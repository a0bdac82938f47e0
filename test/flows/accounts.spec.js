import { addPerson } from './support/driver.js';
import { expect, test } from './support/fixtures.js';

test('check 1: a general account is usable at once', async ({ app }) => {
  await app.fillSignUp(' Ann@Example.com ');
  await app.tap('Create account');
  await app.confirmAddress('ann@example.com');

  await expect(app.heading('Your health profile')).toBeVisible();
  await expect(app.input('Year')).toHaveValue('1964');
  await app.fillOnboarding();
  await app.tap('Save and continue');

  await expect(app.picture('BMI 25.1')).toBeVisible();
  await expect(app.group('Weight: 68.4 kg')).toBeVisible();
  await expect(app.text(/Pending|Approved|Rejected/)).toHaveCount(0);
});

test('onboarding refuses an unsafe goal at its field, and keeps what was typed through an outage', async ({
  app,
  site,
}) => {
  await app.fillSignUp('goal@example.com');
  await app.tap('Create account');
  await app.confirmAddress('goal@example.com');
  await app.fillOnboarding();
  await app.choose('Imperial');
  await app.choose('Lose');
  await app.fill({ 'Height (ft)': 5, 'Height (in)': 5, 'Weight (lb)': 163, 'Target weight (lb)': 100 });
  await app.tap('Save and continue');
  await expect(app.group('Target weight')).toContainText('BMI under 18.5');

  await app.fill({ 'Target weight (lb)': 150 });
  await app.setWorld({ online: false });
  await app.tap('Save and continue');
  await expect(app.text('can’t reach its server')).toBeVisible();
  await app.setWorld({ online: true });
  await app.tap('Save and continue');
  await expect(app.group('Weight: 163 lb')).toBeVisible();
  expect(
    await site.sql(`SELECT FROM metrics JOIN users ON users.id = user_id WHERE email = 'goal@example.com'`),
  ).toHaveLength(1);
});

test('a used address is refused at its field, and nothing typed is lost', async ({ app, site }) => {
  const { email } = await addPerson(site);
  await app.fillSignUp(email.toUpperCase());
  await app.tap('Create account');
  await expect(app.group('E-mail')).toContainText('Account exists, sign in instead.');
  await expect(app.input('Name')).toHaveValue('Ann Walker');
});

test('signing in unconfirmed leads to the code, which can be sent again', async ({ app }) => {
  await app.fillSignUp('late@example.com');
  await app.tap('Create account');
  await expect(app.heading('Check your inbox')).toBeVisible();
  await app.open();
  await app.signIn('late@example.com');
  await app.tap('Resend code');
  await expect(app.text('A new code is on its way.')).toBeVisible();
  await app.confirmAddress('late@example.com');
  await expect(app.heading('Your health profile')).toBeVisible();
});

test('a forgotten password is reset, the session outlives a restart, and signing out ends it', async ({
  app,
  site,
}) => {
  const { email } = await addPerson(site);
  await app.open();
  await app.signIn(email, 'forgotten1');
  await expect(app.text('is not right')).toBeVisible();
  await app.tap('Forgot password?');
  await app.tap('Send code');
  await expect(app.heading('New password')).toBeVisible();
  await app.fill({ Code: site.lastCode(email), 'New password': 'remembered1' });
  await app.tap('Save and sign in');
  await expect(app.heading('Hello, Ann Walker')).toBeVisible();

  await app.open();
  await app.tap('Profile');
  await app.tap('Sign out');
  await app.confirm('Sign out');
  await expect(app.heading('Wendwell')).toBeVisible();
});
