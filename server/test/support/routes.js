import { buildApp } from '../../app.js';

/** Every route that the server registers, one method at a time. Nothing connects or listens. */
export async function listRoutes() {
  const routes = [];
  const app = buildApp({ DATABASE_URL: 'postgres://127.0.0.1/unused', SMTP_URL: 'smtp://127.0.0.1' });
  app.addHook('onRoute', ({ method: methods, url, schema, config }) => {
    for (const method of [methods].flat())
      if (method !== 'HEAD') routes.push({ method, url, schema, access: config?.access });
  });
  await app.ready();
  await app.close();
  return routes;
}
