import { useWatch } from 'react-hook-form';
import { ACTIVITY_LEVEL_CHOICES, CONDITION_CHOICES, SEX_CHOICES } from '../../../constants/labels.js';
import { Card, ChoiceField, DateField, MeasureField, TextField } from '../../index.js';

const UNIT_CHOICES = {
  metric: { label: 'Metric', examples: 'kg, cm and km' },
  imperial: { label: 'Imperial', examples: 'lb, ft and in, and miles' },
};
const SUGAR_UNIT_CHOICES = { mg_dl: { label: 'mg/dL' }, mmol_l: { label: 'mmol/L' } };

/** The profile's part of a form. Children go after the height. */
export function ProfileFields({ children }) {
  const units = useWatch({ name: 'units' });
  return (
    <>
      <Card icon="account-outline" title="About you">
        <TextField name="name" label="Name" kind="name" />
        <ChoiceField name="sex" label="Sex" choices={SEX_CHOICES} hint="Used to work out your energy needs." />
        <DateField name="birthDate" label="Birth date" />
      </Card>
      <Card icon="ruler" title="Measurements">
        <ChoiceField name="units" label="Units" choices={UNIT_CHOICES} hint={UNIT_CHOICES[units].examples} />
        <MeasureField name="heightCm" label="Height" measure="height" prefs={{ units }} />
        {children}
        <ChoiceField name="sugarUnit" label="Blood sugar unit" choices={SUGAR_UNIT_CHOICES} />
      </Card>
      <Card icon="heart-pulse" title="Your health">
        <ChoiceField name="activityLevel" label="Activity level" choices={ACTIVITY_LEVEL_CHOICES} look="rows" />
        <ChoiceField
          name="conditions"
          label="Conditions: tick any that you have"
          choices={CONDITION_CHOICES}
          look="rows"
        />
      </Card>
    </>
  );
}
