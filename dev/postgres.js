import 'dotenv/config';
import pg from 'pg';

export const DATABASE_URL = process.env.DATABASE_URL || 'postgres://wendwell:wendwell@localhost:5432/wendwell_dev';

const DUPLICATE_DATABASE = '42P04';

/** The address of another database on the same server. */
export const databaseNamed = (name) => Object.assign(new URL(DATABASE_URL), { pathname: `/${name}` }).href;

const nameOf = (url) => pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));

export async function query(connectionString, text, values) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates the database at `url`, unless it is there already. */
export async function createDatabase(url) {
  await query(databaseNamed('postgres'), `CREATE DATABASE ${nameOf(url)} TEMPLATE template0 ENCODING 'UTF8'`).catch(
    (error) => {
      if (error.code === DUPLICATE_DATABASE) return;
      throw new Error(
        `Can’t use PostgreSQL at ${new URL(url).host} (${error.message || error.code}). Start it and add a role that may create databases, as the README shows, or set DATABASE_URL in .env.`,
      );
    },
  );
}

export const dropDatabase = (url) => query(databaseNamed('postgres'), `DROP DATABASE ${nameOf(url)} WITH (FORCE)`);
