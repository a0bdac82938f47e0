import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { startBackend } from '../../../server/test/support/backend.js';
import { WEB_BUILD } from './build.js';

/** The built app and the real server behind it, on free ports. */
export async function startSite() {
  const files = sirv(WEB_BUILD);
  const web = createServer((request, response) =>
    request.url === '/settings.json'
      ? response.end(JSON.stringify({ apiUrl: backend.apiUrl }))
      : files(request, response),
  );
  await once(web.listen(0, '127.0.0.1'), 'listening');
  const appUrl = `http://127.0.0.1:${web.address().port}`;
  const backend = await startBackend({ CORS_ORIGIN: appUrl });

  function stop() {
    web.close().closeAllConnections();
    return backend.stop();
  }

  return { ...backend, appUrl, stop };
}
