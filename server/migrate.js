import path from 'node:path';
import { runner } from 'node-pg-migrate';

/** Applies the migrations that are due. Servers that start together take turns. */
export const migrate = (databaseUrl) =>
  runner({
    databaseUrl,
    dir: path.join(import.meta.dirname, 'migrations'),
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  });
