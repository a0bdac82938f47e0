import { profileSchema } from '@wendwell/core';
import { z } from 'zod';
import { lockProfile, readProfile, writeProfile } from './queries.js';

export async function profileRoutes(app) {
  const { db, clock } = app;
  const editable = profileSchema(clock);
  const response = {
    200: editable.extend({
      sex: editable.shape.sex.nullable(),
      heightCm: editable.shape.heightCm.nullable(),
      activityLevel: editable.shape.activityLevel.nullable(),
      id: z.guid(),
      email: z.string(),
      isCoordinator: z.boolean(),
      createdAt: z.iso.datetime(),
    }),
  };

  app.get('/profile', { schema: { summary: 'Read your profile', response } }, ({ userId }) => readProfile(db, userId));

  app.put(
    '/profile',
    { schema: { summary: 'Change any of your profile’s fields', body: editable.partial(), response } },
    ({ userId, body }) =>
      db.transaction(async (tx) => {
        const profile = { ...(await lockProfile(tx, userId)), ...body };
        await writeProfile(tx, profile);
        // Stored, and not only judged on read, so that the diet doesn't return by itself after the birth.
        if (profile.conditions.includes('pregnancy')) {
          await tx.run(`UPDATE goals SET type = 'maintain', updated_at = now() WHERE user_id = $1 AND type = 'lose'`, [
            userId,
          ]);
        }
        return readProfile(tx, userId);
      }),
  );
}
