import { BLANK_GOAL, onboardingSchema, unitsForCountry } from '@wendwell/core';
import { useWatch } from 'react-hook-form';
import { ProfileFields } from '../../components/account/ProfileFields/index.js';
import { SignOutButton } from '../../components/account/SignOutButton/index.js';
import { FormPage, MeasureField } from '../../components/index.js';
import { GoalFields } from '../../components/nutrition/GoalFields/index.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useDevice } from '../../stores/provider.js';
import { useProfile, useRecordActions } from '../../stores/records.js';

const UNANSWERED = { sex: null, heightCm: null, weightKg: null, activityLevel: null, conditions: [] };

export function Onboarding() {
  const { clock, country, newId } = useDevice();
  const { name, birthDate } = useProfile();
  const { onboard } = useRecordActions();

  const form = useSchemaForm({
    schema: onboardingSchema(clock),
    defaultValues: { name, birthDate, ...unitsForCountry(country), ...UNANSWERED, ...BLANK_GOAL },
    save: ({ weightKg, type, targetWeightKg, paceKgPerWeek, ...profile }) =>
      onboard({
        profile,
        entry: { id: newId(), recordedAt: clock.now().toISOString(), weightKg },
        goal: { type, targetWeightKg, paceKgPerWeek },
      }),
  });
  const prefs = { units: useWatch({ control: form.control, name: 'units' }) };

  return (
    <FormPage
      form={form}
      icon="clipboard-pulse-outline"
      title="Your health profile"
      subtitle="So that the advice fits you"
      submitLabel="Save and continue"
    >
      <ProfileFields>
        <MeasureField name="weightKg" label="Weight" measure="weight" prefs={prefs} />
      </ProfileFields>
      <GoalFields prefs={prefs} />
      <SignOutButton />
    </FormPage>
  );
}
