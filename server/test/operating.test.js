import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { ARTICLE_CATEGORIES } from '@wendwell/core';
import { createMailer } from '../mailer.js';
import { runProgram, startBackend } from './support/backend.js';
import { answered, join, WORKER } from './support/client.js';

const backend = await startBackend();
after(backend.stop);

const command = (name, ...args) => runProgram([`commands/${name}.js`, ...args], { DATABASE_URL: backend.databaseUrl });

test('a missing or wrong setting stops the server with a line that names it', async () => {
  const { exitCode, all } = await runProgram(['main.js'], { ...backend.settings, SMTP_URL: ' ', PORT: 'eighty' });
  assert.deepEqual([exitCode, all], [1, 'SMTP_URL is not set.\nPORT must be a port number.']);
});

test('mail needs TLS, unless its server is on loopback', () => {
  const needsTls = (host) => createMailer({ SMTP_URL: `smtp://${host}:587?requireTLS=false` }).options.requireTLS;
  assert.deepEqual(['mail.example.com', '127.0.0.1.example.com', '127.0.0.1', 'localhost'].map(needsTls), [
    true,
    true,
    false,
    false,
  ]);
});

test('an operator grants and withdraws the coordinator flag, for workers only', async () => {
  const { email, api } = await join(backend, WORKER);
  await command('coordinator', 'grant', ` ${email.toUpperCase()}`);
  await answered(200, api.get('/requests'));
  assert.equal((await answered(200, api.get('/profile'))).workerStatus, 'approved');

  await api.put('/profile', { unit: 'Elsewhere' });
  const [own] = await backend.sql(`SELECT id FROM worker_requests WHERE unit = 'Elsewhere'`);
  await answered(403, api.post(`/requests/${own.id}/decision`, { status: 'approved' }));
  await command('coordinator', 'withdraw', email);
  await answered(403, api.get('/requests'));

  const general = await join(backend);
  assert.match((await command('coordinator', 'grant', general.email)).stderr, /must choose Worker/);
  await answered(403, general.api.get('/requests'));
  assert.equal((await command('coordinator', 'grant', 'nobody@example.com')).exitCode, 1);
});

test('the starter set has two articles for each category, however often it is loaded', async () => {
  await command('starterArticles');
  await command('starterArticles');
  const { items } = await answered(200, (await join(backend)).api.get('/articles'));
  assert.deepEqual(
    items.map(({ category }) => category),
    ARTICLE_CATEGORIES.flatMap((category) => [category, category]),
  );
});
