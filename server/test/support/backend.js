import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { execa } from 'execa';
import { createDatabase, databaseNamed, dropDatabase, query } from '../../../dev/postgres.js';
import { startMailbox } from './mailbox.js';

const SERVER_FOLDER = path.resolve(import.meta.dirname, '../..');

/** Runs one of the server's programs with only the given settings. */
export const runProgram = (args, env) =>
  execa(process.execPath, args, { cwd: SERVER_FOLDER, env, extendEnv: false, all: true, reject: false });

/** Starts a server process on a free port, and waits until it listens. */
export async function startServer(settings, program = 'main.js') {
  const child = runProgram([program], { PORT: '0', ...settings });
  let log = '';
  const apiUrl = await new Promise((resolve, reject) => {
    child.all.on('data', (chunk) => {
      log += chunk;
      const listening = /listening at (http:[^"\s]+)/.exec(log);
      if (listening) resolve(listening[1]);
    });
    child.then(() => reject(new Error(`The server ended before it listened:\n${log}`)));
  });

  async function stop(signal = 'SIGKILL') {
    child.kill(signal);
    return (await child).exitCode;
  }

  return { apiUrl, http: { baseURL: apiUrl, proxy: false }, pid: child.pid, log: () => log, stop };
}

/** The real server, with a new database and a mailbox of its own. The database starts from `dump`, if given. */
export async function startBackend(moreSettings, dump) {
  const databaseUrl = databaseNamed(`wendwell_test_${randomUUID().slice(0, 8)}`);
  await createDatabase(databaseUrl);
  if (dump) await query(databaseUrl, dump);
  const mailbox = await startMailbox();
  const settings = {
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'hello@wendwell.example',
    ...moreSettings,
  };
  const server = await startServer(settings);
  const sql = (text, values) => query(databaseUrl, text, values);

  return {
    ...server,
    settings,
    databaseUrl,
    mailbox,
    sql,
    lastCode: mailbox.lastCode,
    makeCoordinator: (email) => runProgram(['commands/coordinator.js', 'grant', email], settings),
    async stop() {
      await Promise.all([server.stop(), mailbox.stop()]);
      await dropDatabase(databaseUrl);
    },
  };
}
