import { describePerson, goalSchema, refuseGoal } from '@wendwell/core';
import { z } from 'zod';
import { selectList } from '../../database.js';
import { invalid, Refusal } from '../../errors.js';
import { lockProfile } from '../profile/queries.js';

const GOAL = selectList(['userId', 'type', 'targetWeightKg', 'paceKgPerWeek', 'updatedAt']);

const LATEST_WEIGHT = `
  SELECT ${selectList(['recordedAt', 'weightKg'])} FROM metrics
  WHERE user_id = $1 AND weight_kg IS NOT NULL ORDER BY recorded_at DESC, seq DESC LIMIT 1`;

const STORE = `
  INSERT INTO goals (user_id, type, target_weight_kg, pace_kg_per_week) VALUES ($1, $2, $3, $4)
  ON CONFLICT (user_id) DO UPDATE SET type = $2, target_weight_kg = $3, pace_kg_per_week = $4, updated_at = now()
  RETURNING ${GOAL}`;

const response = { 200: z.object({ ...goalSchema.shape, userId: z.guid(), updatedAt: z.iso.datetime() }) };

export async function goalRoutes(app) {
  const { db, clock } = app;

  app.get('/goal', { schema: { summary: 'Read your goal. 404 while there is none', response } }, async ({ userId }) => {
    const goal = await db.one(`SELECT ${GOAL} FROM goals WHERE user_id = $1`, [userId]);
    if (!goal) throw new Refusal(404, 'You have not set a goal.');
    return goal;
  });

  app.route({
    method: ['POST', 'PUT'],
    url: '/goal',
    schema: { summary: 'Set your goal', body: goalSchema, response },
    handler: ({ userId, body }) =>
      db.transaction(async (tx) => {
        const records = { profile: await lockProfile(tx, userId), metrics: await tx.all(LATEST_WEIGHT, [userId]) };
        const refused = refuseGoal(body, describePerson(records, clock.now()));
        if (refused) throw invalid(refused);
        return tx.one(STORE, [userId, body.type, body.targetWeightKg, body.paceKgPerWeek]);
      }),
  });

  app.delete(
    '/goal',
    { schema: { summary: 'Remove your goal', response: { 204: z.null() } } },
    async ({ userId }, reply) => {
      await db.run('DELETE FROM goals WHERE user_id = $1', [userId]);
      return reply.code(204).send();
    },
  );
}
