import {
  ACCOUNT_FIELDS,
  missingWorkerFields,
  profileChangesSchema,
  profileSchema,
  requestChange,
} from '@wendwell/core';
import { z } from 'zod';
import { invalid } from '../../errors.js';
import { forgetAttempts } from '../auth/attempts.js';
import { leaveProgram, submitRequest } from '../requests/queries.js';
import { lockProfile, readProfile, writeProfile } from './queries.js';

async function editProfile(tx, userId, changes) {
  const before = await lockProfile(tx, userId);
  const after = { ...before, ...changes };
  const missing = missingWorkerFields(after);
  if (missing) throw invalid(missing);

  await writeProfile(tx, after);
  const change = requestChange(before, after);
  if (change === 'submit') await submitRequest(tx, userId, after);
  if (change === 'withdraw') await leaveProgram(tx, userId);
  // Stored, and not only judged on read, so that the diet doesn't return by itself after the birth.
  if (after.conditions.includes('pregnancy')) {
    await tx.run(`UPDATE goals SET type = 'maintain', updated_at = now() WHERE user_id = $1 AND type = 'lose'`, [
      userId,
    ]);
  }
  return readProfile(tx, userId);
}

export async function profileRoutes(app) {
  const { db, clock } = app;
  const { shape } = profileSchema(clock);
  const response = {
    200: z.object({
      id: z.guid(),
      email: z.string(),
      ...shape,
      sex: shape.sex.nullable(),
      heightCm: shape.heightCm.nullable(),
      activityLevel: shape.activityLevel.nullable(),
      ...ACCOUNT_FIELDS,
      workerStatus: z.enum(['none', 'pending', 'approved', 'rejected']),
      rejectReason: z.string().nullable(),
      isCoordinator: z.boolean(),
      createdAt: z.iso.datetime(),
    }),
  };

  app.get('/profile', { schema: { summary: 'Read your profile', response } }, ({ userId }) => readProfile(db, userId));

  app.put(
    '/profile',
    { schema: { summary: 'Change any of your profile’s fields', body: profileChangesSchema(clock), response } },
    ({ userId, body }) => db.transaction((tx) => editProfile(tx, userId, body)),
  );

  app.delete(
    '/account',
    { schema: { summary: 'Delete your account and all its data', response: { 204: z.null() } } },
    async ({ userId }, reply) => {
      await db.transaction(async (tx) => {
        await forgetAttempts(tx, (await lockProfile(tx, userId)).email);
        await tx.run('DELETE FROM users WHERE id = $1', [userId]);
      });
      return reply.code(204).send();
    },
  );
}
