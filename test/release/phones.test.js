import assert from 'node:assert/strict';
import { readdir, readFile, symlink } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { execa } from 'execa';
import { copyOf } from './support.js';

const env = {
  API_URL: 'https://api.example.com',
  GOOGLE_MAPS_KEY: 'maps-key',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  CI: '1',
};
const expo = (args, cwd) => execa('expo', args, { preferLocal: true, env, cwd });

const folder = await copyOf(['package.json', 'app.config.js', 'assets']);
const read = (file) => readFile(path.join(folder, file), 'utf8');

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle compiles, and holds nothing from dev/, the tests or the server`, async () => {
    // The Hermes compiler has no build for Linux on Arm.
    const plain = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
    const output = `build/${platform}`;
    await expo(['export', '--platform', platform, '--source-maps', 'external', '--output-dir', output, ...plain]);
    const map = (await readdir(output, { recursive: true })).find((file) => file.endsWith('.map'));
    const { sources } = JSON.parse(await readFile(path.join(output, map)));
    const ours = sources.filter((source) => !/node_modules|^\0|^__prelude__$/.test(source));
    assert.ok(ours.includes('/src/device/location.js'));
    assert.deepEqual(
      ours.filter((source) => !/^\/(index\.js|App\.js|assets\/|src\/|core\/(?!test))/.test(source)),
      [],
    );
  });
}

test('the generated native projects have the right permissions and settings', async () => {
  await symlink(path.resolve('node_modules'), path.join(folder, 'node_modules'));
  await expo(['prebuild', '--no-install'], folder);

  const manifest = await read('android/app/src/main/AndroidManifest.xml');
  const asked = [
    ...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g),
  ].map(([, name]) => name);
  assert.deepEqual(asked.sort(), [
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
  ]);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /geo\.API_KEY" android:value="maps-key"/);
  assert.match(await read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=200$/m);

  const plist = await read('ios/Wendwell/Info.plist');
  const purposes = [...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(\w*)/g)].map(
    ([, name, word]) => `${name}: ${word}`,
  );
  assert.deepEqual(
    purposes.filter((purpose) => !purpose.startsWith('LocalNetwork')),
    ['LocationAlwaysAndWhenInUse: Wendwell', 'LocationAlways: Wendwell', 'LocationWhenInUse: Wendwell'],
  );
  assert.match(plist, /UIBackgroundModes<\/key>\s*<array>(\s*<string>\w+<\/string>)*\s*<string>location/);
  assert.doesNotMatch(await read('ios/Wendwell/Wendwell.entitlements'), /data-protection/);
});
