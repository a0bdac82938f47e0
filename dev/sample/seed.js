import { execaNode } from 'execa';
import { createGuestApi, createUserApi } from '../../src/api/index.js';
import { query } from '../postgres.js';
import { sampleHistory } from './history.js';
import { LOGINS, PASSWORD } from './logins.js';

export const command = (DATABASE_URL, name, ...args) =>
  execaNode(`server/commands/${name}.js`, args, { env: { DATABASE_URL }, nodeOptions: [] });

/** Makes a confirmed account with its records, through the API as the app would. Returns its sign-in. */
export async function addLogin({ apiUrl, databaseUrl }, { account, profile, entries = {}, goal, isCoordinator }) {
  const http = { baseURL: apiUrl, proxy: false };
  const guest = createGuestApi(http);
  await guest.signUp({ accountType: 'general', password: PASSWORD, ...account });
  await query(databaseUrl, 'UPDATE users SET verified = true WHERE email = $1', [account.email]);
  if (isCoordinator) await command(databaseUrl, 'coordinator', 'grant', account.email);
  const signIn = await guest.signIn({ email: account.email, password: PASSWORD });

  const api = createUserApi(http, signIn);
  if (profile) await api.writeProfile(profile);
  for (const [collection, rows] of Object.entries(entries)) {
    for (const row of rows) await api.createEntry(collection, row);
  }
  if (goal) await api.writeGoal(goal);
  return { ...signIn, email: account.email, api };
}

/** Adds the articles and test logins that the database lacks. */
export async function seed(server) {
  await command(server.databaseUrl, 'starterArticles');
  const present = (await query(server.databaseUrl, 'SELECT email FROM users')).map(({ email }) => email);
  for (const { historyDays = 0, ...login } of LOGINS) {
    if (!present.includes(login.account.email))
      await addLogin(server, { ...login, entries: sampleHistory(historyDays) });
  }
}
