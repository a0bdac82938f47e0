import { aMood } from '../../server/test/support/rows.js';
import { GUIDES } from '../../src/content/guides.js';
import { expect, test } from './support/fixtures.js';

async function takeCheck(app, answers, start = 'Start the check') {
  await app.tap('Mood check');
  await app.tap(start);
  await expect(app.page.getByRole('radio', { checked: true })).toHaveCount(0);
  await app.answer(answers);
}

const scoresOn = (api) => expect.poll(async () => (await api.readChanges('moods')).items.map(({ score }) => score));

for (const online of [true, false]) {
  test(`check 9: support comes first, then the result, the history and the guide (${online ? 'online' : 'offline'})`, async ({
    app,
  }) => {
    const { api } = await app.openAs();
    await app.setWorld({ online });
    await takeCheck(app, [2, 2, 2, 2, 2, 2, 2]);
    await app.button('Finish').evaluate((button) => [button.click(), button.click()]);

    await expect(app.heading('Support is here')).toBeVisible();
    await expect(app.text('14 of 21')).toHaveCount(0);
    await app.tap('Call 0800 111 0 111');
    await expect(app.page.getByText('tel:08001110111')).toBeAttached();
    await app.tap('Continue to your result');
    await expect(app.text('14 of 21')).toBeVisible();
    await expect(app.text(/^Moderate$/)).toBeVisible();
    await app.tap('Done');

    await expect(app.text('Pending sync')).toHaveCount(online ? 0 : 1);
    await app.tap(/^Score 14 of 21/);
    for (const [index, { alt }] of GUIDES.moderate.entries()) {
      if (index > 0) await app.tap('Next');
      await expect(app.picture(alt)).toBeInViewport({ ratio: 0.9 });
    }
    await app.setWorld({ online: true });
    await scoresOn(api).toEqual([14]);
  });
}

test('a double tap on Finish does not skip the support page', async ({ app }) => {
  await app.openAs();
  await takeCheck(app, [0, 0, 0, 0, 0, 0, 3]);
  await app.doubleTap('Finish');
  await expect(app.heading('Support is here')).toBeVisible();
  await expect(app.page.getByText('The phone would open')).toHaveCount(0);
});

test('with the flag and a low score, nothing says that all is well', async ({ app }) => {
  await app.openAs();
  await takeCheck(app, [0, 0, 0, 0, 0, 0, 1]);
  await app.tap('Finish');
  const steps = [
    [() => app.tap('Continue to your result'), 'talk to a doctor'],
    [() => app.tap('Open the guide'), 'Please talk to someone'],
    [() => app.back().then(() => app.tap('Done')), 'Support advised'],
    [() => app.openTab('Home'), 'Support is here if you want it'],
  ];
  for (const [go, expected] of steps) {
    await go();
    await expect(app.text(expected)).toBeVisible();
    await expect(app.text(/\bGood\b|few signs|doing well/)).toHaveCount(0);
  }
});

test('leaving asks first, saves nothing, and still offers support, in the chosen country', async ({ app }) => {
  const { api } = await app.openAs();
  await takeCheck(app, [0, 0, 0, 0, 0, 0, 2]);
  await app.back();
  await app.confirm('Leave');
  await app.tap('Change country');
  await app.choose('Australia');
  await expect(app.button('Call 000')).toBeVisible();
  await app.tap('Change country');
  await app.choose('Somewhere else');
  await expect(app.text('call your local emergency number')).toBeVisible();
  await expect(app.button(/^Call/)).toHaveCount(0);
  await app.back();
  await expect(app.text('Take your first check.')).toBeVisible();
  await scoresOn(api).toEqual([]);
});

test('a check can be taken without saving', async ({ app }) => {
  const { api } = await app.openAs();
  await takeCheck(app, [1, 1, 3, 1, 1, 1, 0], 'Take it without saving');
  await app.tap('Finish');
  await expect(app.text('8 of 21')).toBeVisible();
  await app.tap('Done');
  await expect(app.text('Take your first check.')).toBeVisible();
  await scoresOn(api).toEqual([]);
});

test('a single score of 0 shows on Home and as a dot, and can be deleted', async ({ app }) => {
  const { api } = await app.openAs({ entries: { moods: [aMood({ answers: [0, 0, 0, 0, 0, 0, 0] })] } });
  await app.tap(/^Last mood score 0 of 21/);
  await expect(app.picture(/^Chart/).locator('circle')).toBeInViewport({ ratio: 1 });
  await expect(app.text('Two weeks have passed')).toBeVisible();
  await app.tap(/^Score 0 of 21/);
  await app.tap(/^Your answers/);
  await app.tap('Delete');
  await app.confirm('Delete');
  await expect(app.text('Take your first check.')).toBeVisible();
  await scoresOn(api).toEqual([]);
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('two checks that fall on one local day stay two rows and two points', async ({ app }) => {
    const moods = ['2026-05-04T21:00:00+09:00', '2026-05-05T08:00:00+09:00'].map((takenAt) => aMood({ takenAt }));
    await app.openAs({ entries: { moods } });
    await app.openTab('Mood');
    await expect(app.text(/^4 May 2026, /)).toHaveText(['4 May 2026, 16:00', '4 May 2026, 05:00']);
    await expect(app.picture(/^Chart/).locator('circle')).toHaveCount(2);
  });
});
