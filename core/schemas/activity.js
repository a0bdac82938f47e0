import { secondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { checkFields, idField, instantField, listField } from './fields.js';

export const ACTIVITY_TYPES = ['walk', 'run', 'cycle'];

const metres = z.number().min(0).max(1_000_000);
const seconds = z.number().min(0).max(secondsInDay);

const point = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  t: z.number(),
  acc: z.number().nullish(),
  speed: z.number().nullish(),
  gap: z.boolean().optional().describe('No line leads to this point'),
  distanceM: metres.optional().describe('The total up to this point'),
  movingSec: seconds.optional().describe('The total up to this point'),
});

const route = listField(point, LIMITS.routePoints, `A route holds at most ${LIMITS.routePoints} points.`);

const endsBeforeStart = ({ startedAt, endedAt }) =>
  endedAt < startedAt && { endedAt: 'A session can’t end before it starts.' };

export const activitySchema = (clock) =>
  z
    .object({
      id: idField,
      type: z.enum(ACTIVITY_TYPES, 'Choose walk, run or cycle.'),
      status: z.literal('saved', 'Only a saved session can be uploaded.').default('saved'),
      startedAt: instantField(clock),
      endedAt: instantField(clock),
      movingSec: seconds.int(),
      elapsedSec: seconds.int().nullable().default(null).describe('From start to end, without pauses'),
      distanceM: metres,
      kcal: z.number().min(0).max(100_000).nullable().default(null),
      avgSpeedMps: z.number().min(0).max(1000),
      route,
    })
    .superRefine(checkFields(endsBeforeStart));
