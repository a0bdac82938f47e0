import { act, render, screen } from '@testing-library/react-native';
import { ARTICLE_CATEGORIES } from '@wendwell/core';
import { Text } from 'react-native';
import { anActivity } from '../../server/test/support/rows.js';
import { Scene } from '../../src/components/pictures/Scene/index.js';
import { GUIDES } from '../../src/content/guides.js';
import { fill, openSignedIn, press } from './support.js';

test('a refused entry is flagged on Home with its message, and fixing it uploads it', async () => {
  const { server, login } = await openSignedIn();
  server.fault = { status: 422, body: { message: 'The server objects.' } };
  await press(/Health data/);
  await press('Add entry');
  fill({ 'Weight (kg)': '69' });
  for (const button of ['Save', 'Go back', 'Open the entry']) await press(button);
  expect(screen.getByText('The server objects.')).toBeOnTheScreen();

  server.fault = null;
  fill({ 'Weight (kg)': '68,5' });
  await press('Save');
  expect(screen.queryByText('Sync failed')).toBeNull();
  expect((await login.api.get('/metrics')).data.items.map(({ weightKg }) => weightKg)).toEqual([70, 68.5]);
});

test('with the background request refused, tracking starts with a warning and asks no more', async () => {
  const { phone } = await openSignedIn();
  const request = jest.spyOn(phone.device.location, 'request');
  phone.world.setState({ answer: 'foreground' });
  for (const button of ['Start activity', 'Start', 'Continue', 'Stop', 'Discard', 'Start']) await press(button);
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  expect(screen.getByText(/Tracking may pause if you close the app/)).toBeOnTheScreen();
  expect(request).toHaveBeenCalledTimes(1);
});

test('the route leaves the tiled map for a blank ground when the connection goes', async () => {
  const { phone } = await openSignedIn({ entries: { activities: anActivity() }, Map: () => <Text>Tiles</Text> });
  await press(/Last activity/);
  expect(screen.getByText('Tiles')).toBeOnTheScreen();
  act(() => phone.world.setState({ online: false }));
  expect(screen.queryByText('Tiles')).toBeNull();
  expect(screen.getByLabelText('Map of the route')).toBeOnTheScreen();
});

test('a page that throws shows a way back, and the recording goes on', async () => {
  const report = jest.spyOn(console, 'error').mockImplementation(() => {});
  function Broken() {
    throw new Error('The map failed');
  }
  await openSignedIn({ entries: { activities: anActivity() }, Map: Broken });
  for (const button of ['Start activity', 'Start', 'Continue']) await press(button);
  await press('Home', /tab|button/);
  await press(/Last activity/);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await press('Go back');
  expect(screen.getByText(/Recording your walk/)).toBeOnTheScreen();
  report.mockRestore();
});

test('support comes first even when the check can’t be saved, and saving can be tried again', async () => {
  const { phone } = await openSignedIn();
  phone.world.setState({ storageFull: true, online: false });
  await press('Mood check');
  await press('Start the check');
  for (let question = 1; question <= 7; question += 1) {
    await press(/On a few days/, 'radio');
    await press(question < 7 ? 'Next' : 'Finish');
  }
  expect(screen.getByRole('button', { name: 'Call 116 123' })).toBeOnTheScreen();
  await press('Continue to your result');
  expect(screen.getByText('This check is not saved yet')).toBeOnTheScreen();
  phone.world.setState({ storageFull: false });
  await press('Try again');
  expect(phone.records().moods.map(({ score }) => score)).toEqual([7]);
});

test('Learn has its empty state', async () => {
  await openSignedIn();
  await press(/Learn/);
  expect(screen.getByText('Content coming soon.')).toBeOnTheScreen();
});

test('each guide has 4 to 6 cards, and every card and category has a picture of its own', () => {
  expect(Object.values(GUIDES).every(({ length }) => length >= 4 && length <= 6)).toBe(true);
  const names = [
    ...Object.values(GUIDES)
      .flat()
      .map(({ scene }) => scene),
    ...ARTICLE_CATEGORIES,
  ];
  const drawings = names.map((name) => JSON.stringify(render(<Scene name={name} />).toJSON()));
  expect(new Set(drawings).size).toBe(names.length);
});
