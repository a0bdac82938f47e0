import { z } from 'zod';
import { refuseGoal } from '../nutrition/goal.js';
import { describePerson } from '../person.js';
import { checkFields, measureField } from './fields.js';
import { profileSchema } from './profile.js';

export const GOAL_TYPES = ['lose', 'maintain', 'gain'];
export const GOAL_PACES = [0.25, 0.5];
export const BLANK_GOAL = { type: 'maintain', targetWeightKg: null, paceKgPerWeek: GOAL_PACES[0] };

/** A goal's shape. `refuseGoal` judges whether it suits the person. */
export const goalSchema = z.object({
  type: z.enum(GOAL_TYPES, 'Choose a goal.'),
  targetWeightKg: measureField('weight').nullable().default(null),
  paceKgPerWeek: z.literal(GOAL_PACES, 'Choose 0.25 or 0.5 kg a week.').nullable().default(null),
});

// Forms hide the target under Maintain, so what was left in it must not block them.
const dropHiddenTarget = (form) => (form.type === 'maintain' ? { ...form, targetWeightKg: null } : form);

const goalForm = (fields, personOf) =>
  z.preprocess(dropHiddenTarget, fields.superRefine(checkFields((form) => refuseGoal(form, personOf(form)))));

export const goalFormSchema = (person) => goalForm(goalSchema, () => person);

/** The profile, the first weight and the goal, in one form. */
export const onboardingSchema = (clock) =>
  goalForm(
    profileSchema(clock)
      .omit({ vegetarian: true })
      .extend({ weightKg: measureField('weight'), ...goalSchema.shape }),
    (profile) =>
      describePerson(
        { profile, metrics: [{ recordedAt: clock.now().toISOString(), weightKg: profile.weightKg }] },
        clock.now(),
      ),
  );
