import { z } from 'zod';
import { ageOn } from '../dates.js';
import { LIMITS } from '../limits.js';
import { SUGAR_UNITS, UNIT_SYSTEMS } from '../units.js';
import { checkFields, listField, measureField, pastDateField, textField } from './fields.js';
import { ACCOUNT_FIELDS, ignoringHiddenWorkerFields, missingWorkerFields } from './worker.js';

export const SEXES = ['female', 'male'];
export const ACTIVITY_LEVELS = ['sedentary', 'light', 'moderate', 'active', 'very_active'];
export const CONDITIONS = [
  'hypertension',
  'diabetes',
  'heart_disease',
  'joint_problems',
  'pregnancy',
  'asthma',
  'kidney_disease',
];

const ADULT_AGE = 18;

const birthDateField = (clock) =>
  pastDateField(clock).refine((date) => ageOn(date, clock.now()) >= ADULT_AGE, `You must be ${ADULT_AGE} or over.`);

export const profileSchema = (clock) =>
  z.object({
    name: textField(LIMITS.nameChars, 'Enter your name.'),
    sex: z.enum(SEXES, 'Choose your sex.'),
    birthDate: birthDateField(clock),
    heightCm: measureField('height'),
    activityLevel: z.enum(ACTIVITY_LEVELS, 'Choose your activity level.'),
    conditions: listField(z.enum(CONDITIONS, 'Not a known condition.'), 100, 'Name each condition once.').overwrite(
      (conditions) => [...new Set(conditions)],
    ),
    units: z.enum(UNIT_SYSTEMS, 'Choose metric or imperial.'),
    sugarUnit: z.enum(SUGAR_UNITS, 'Choose a blood sugar unit.'),
    vegetarian: z.boolean(),
  });

/** Any of the fields that a user may edit. `resubmit` asks again after a rejection, with the same details. */
export const profileChangesSchema = (clock) =>
  ignoringHiddenWorkerFields(
    profileSchema(clock)
      .extend({ ...ACCOUNT_FIELDS, resubmit: z.boolean() })
      .partial(),
  );

export const profileFormSchema = (clock) => profileChangesSchema(clock).superRefine(checkFields(missingWorkerFields));

export const isOnboarded = (profile) => Boolean(profile.sex && profile.heightCm && profile.activityLevel);
