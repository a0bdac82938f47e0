import { addPerson } from './support/driver.js';
import { expect, test } from './support/fixtures.js';

const DETAILS = { Name: 'Ann Walker', Password: 'walking12', Day: 2, Month: 3, Year: 1964 };

async function fillSignUp(app, email) {
  await app.open();
  await app.tap('Create account');
  await app.fill({ ...DETAILS, 'E-mail': email });
}

async function confirmAddress(app, site, email) {
  await expect(app.heading('Check your e-mail')).toBeVisible();
  await app.fill({ Code: site.lastCode(email) });
  await app.tap('Confirm and sign in');
}

async function fillOnboarding(app) {
  await app.choose('Female');
  await app.fill({ 'Height (cm)': ' 165 ', 'Weight (kg)': '68,4' });
  await app.choose(/^Light/);
}

test('check 1: a general account is usable at once', async ({ app, site }) => {
  await fillSignUp(app, ' Ann@Example.com ');
  await app.tap('Create account');
  await confirmAddress(app, site, 'ann@example.com');

  await expect(app.heading('Your health profile')).toBeVisible();
  await expect(app.input('Year')).toHaveValue('1964');
  await fillOnboarding(app);
  await app.tap('Save and continue');

  await expect(app.picture('BMI 25.1')).toBeVisible();
  await expect(app.group('Weight: 68.4 kg')).toBeVisible();
  await expect(app.text(/Pending|Approved|Rejected/)).toHaveCount(0);
});

test('onboarding refuses an unsafe goal at its field, and keeps what was typed through an outage', async ({
  app,
  site,
}) => {
  await fillSignUp(app, 'goal@example.com');
  await app.tap('Create account');
  await confirmAddress(app, site, 'goal@example.com');
  await fillOnboarding(app);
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
  await fillSignUp(app, email.toUpperCase());
  await app.tap('Create account');
  await expect(app.group('E-mail')).toContainText('Account exists, sign in instead.');
  await expect(app.input('Name')).toHaveValue('Ann Walker');
});

test('signing in unconfirmed leads to the code, which can be sent again', async ({ app, site }) => {
  await fillSignUp(app, 'late@example.com');
  await app.tap('Create account');
  await expect(app.heading('Check your e-mail')).toBeVisible();
  await app.open();
  await app.signIn('late@example.com', DETAILS.Password);
  await app.tap('Resend code');
  await expect(app.text('A new code is on its way.')).toBeVisible();
  await confirmAddress(app, site, 'late@example.com');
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
