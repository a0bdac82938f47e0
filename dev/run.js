import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import { execa } from 'execa';
import getPort from 'get-port';
import { MailDev } from 'maildev';
import { createDatabase, DATABASE_URL } from './postgres.js';
import { LOGIN_LIST } from './sample/logins.js';
import { seed } from './sample/seed.js';

const DEFAULT_PORTS = { APP_PORT: 8081, PORT: 3000, INBOX_PORT: 1080, SMTP_PORT: 1025 };
const START_SECONDS = 120;

async function claimPorts() {
  const ports = {};
  for (const [name, fallback] of Object.entries(DEFAULT_PORTS)) {
    const port = Number(process.env[name] || fallback);
    if ((await getPort({ port })) !== port)
      throw new Error(`Port ${port} is taken. Stop what is using it, or set ${name} in .env.`);
    ports[name] = port;
  }
  return ports;
}

/** Starts a program, and waits until `url` answers. It ends with this process, and this process with it. */
async function serve(title, url, [program, ...args], env) {
  execa(program, args, {
    env,
    preferLocal: true,
    stdin: 'ignore',
    stdout: 'inherit',
    stderr: 'inherit',
    reject: false,
  }).then(() => {
    console.error(`${title} has stopped.`);
    process.exit(1);
  });
  for (let tries = 0; tries < START_SECONDS * 4; tries += 1) {
    if (
      await fetch(url).then(
        ({ ok }) => ok,
        () => false,
      )
    )
      return;
    await setTimeout(250);
  }
  throw new Error(`${title} did not answer within ${START_SECONDS} seconds.`);
}

async function run() {
  const { APP_PORT, PORT, INBOX_PORT, SMTP_PORT } = await claimPorts();
  const [appUrl, apiUrl, inboxUrl] = [
    `http://localhost:${APP_PORT}`,
    `http://127.0.0.1:${PORT}`,
    `http://127.0.0.1:${INBOX_PORT}`,
  ];

  await createDatabase(DATABASE_URL);
  await new MailDev({ smtp: SMTP_PORT, ip: '127.0.0.1', web: INBOX_PORT, webIp: '127.0.0.1', silent: true }).start();
  await serve('The API', `${apiUrl}/health`, [process.execPath, 'server/main.js'], {
    DATABASE_URL,
    HOST: '127.0.0.1',
    PORT,
    SMTP_URL: `smtp://127.0.0.1:${SMTP_PORT}`,
    MAIL_FROM: 'Wendwell <hello@wendwell.example>',
    CORS_ORIGIN: `${appUrl},http://127.0.0.1:${APP_PORT}`,
  });
  await seed({ apiUrl, databaseUrl: DATABASE_URL });

  await mkdir('dev/public', { recursive: true });
  await writeFile('dev/public/settings.json', JSON.stringify({ apiUrl, inboxUrl, logins: LOGIN_LIST }));
  // Expo stops reloading on changes when CI is set.
  await serve(
    'The app',
    appUrl,
    ['expo', 'start', 'dev', '--localhost', '--port', String(APP_PORT), ...(process.stdout.isTTY ? ['--web'] : [])],
    {
      CI: undefined,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  );

  console.log(
    `\nWendwell is running. Ctrl-C stops it.\n\nApp    ${appUrl}\nAPI    ${apiUrl}\nInbox  ${inboxUrl}\n\n${LOGIN_LIST}\n`,
  );
}

for (const signal of ['SIGINT', 'SIGTERM']) once(process, signal).then(() => process.exit());

await run().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
