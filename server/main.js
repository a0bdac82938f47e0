import closeWithGrace from 'close-with-grace';
import { buildApp } from './app.js';
import { migrate } from './migrate.js';
import { readSettings } from './settings.js';

const SHUTDOWN_MS = 25_000;

const settings = readSettings();
try {
  await migrate(settings.DATABASE_URL);
  const app = buildApp(settings);
  closeWithGrace({ delay: SHUTDOWN_MS }, async ({ err }) => {
    if (err) app.log.error({ err }, 'Stopping after an error');
    await app.close();
  });
  await app.listen({ host: settings.HOST, port: settings.PORT });
} catch (error) {
  console.error(`The server could not start: ${error.message || error.code}`);
  process.exit(1);
}
