import { openDatabase } from '../database.js';
import { migrate } from '../migrate.js';
import { readSettings } from '../settings.js';

/** Runs an operator's command in one transaction, and prints what it returns or why it failed. */
export async function runCommand(work) {
  const { DATABASE_URL } = readSettings(['DATABASE_URL']);
  const db = openDatabase(DATABASE_URL, console.error);
  try {
    await migrate(DATABASE_URL);
    console.log(await db.transaction(work));
  } catch (error) {
    console.error(error.message || error.code);
    process.exitCode = 1;
  }
  await db.pool.end();
}
