import { z } from 'zod';
import { Refusal } from '../../errors.js';

export async function healthRoutes(app) {
  const schema = {
    summary: 'Check that the server and its database answer',
    response: { 200: z.object({ ok: z.literal(true) }) },
  };
  app.get('/health', { config: { access: 'public' }, schema }, async () => {
    await app.db.run('SELECT 1').catch(() => {
      throw new Refusal(503, 'The database does not answer.');
    });
    return { ok: true };
  });
}
