import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { execa } from 'execa';
import { startBackend, startServer } from '../../server/test/support/backend.js';
import { answered, join } from '../../server/test/support/client.js';
import { copyOf } from './support.js';

const folder = await copyOf(['package.json', 'package-lock.json', 'core', 'server']);

test('a server-only install has no Expo, and serves a sign-up', async (context) => {
  await execa('npm', ['ci', '--workspace', 'server', '--omit=dev', '--no-audit'], { cwd: folder });
  assert.equal(existsSync(path.join(folder, 'node_modules/expo')), false);

  const backend = await startBackend();
  context.after(backend.stop);
  const { http, stop } = await startServer(backend.settings, path.join(folder, 'server/main.js'));
  context.after(() => stop());
  await answered(200, (await join({ ...backend, http })).api.get('/profile'));
});
