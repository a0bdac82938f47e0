import { z } from 'zod';
import { HIGHEST_ANSWER, MOOD_AREAS, MOOD_BANDS } from '../mood.js';
import { idField, listField, readingTimeField } from './fields.js';

const MESSAGE = `Give ${MOOD_AREAS.length} answers, each a whole number from 0 to ${HIGHEST_ANSWER}.`;

export const moodSchema = (clock) =>
  z.object({
    id: idField,
    takenAt: readingTimeField(clock),
    answers: listField(z.int(MESSAGE).min(0, MESSAGE).max(HIGHEST_ANSWER, MESSAGE), MOOD_AREAS.length, MESSAGE)
      .refine(({ length }) => length === MOOD_AREAS.length, MESSAGE)
      .describe(MESSAGE),
  });

export const MOOD_RESULT_FIELDS = {
  score: z.int(),
  band: z.enum(MOOD_BANDS.map(({ band }) => band)),
  selfHarmFlag: z.boolean(),
};
