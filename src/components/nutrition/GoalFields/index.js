import { formatMeasure, GOAL_PACES } from '@wendwell/core';
import { useWatch } from 'react-hook-form';
import { GOAL_CHOICES } from '../../../constants/labels.js';
import { Card, ChoiceField, MeasureField } from '../../index.js';

export function GoalFields({ prefs }) {
  const type = useWatch({ name: 'type' });
  const paces = Object.fromEntries(
    GOAL_PACES.map((value) => [value, { value, label: formatMeasure('weight', value, prefs) }]),
  );
  return (
    <Card icon="flag-outline" title="Your goal">
      <ChoiceField name="type" label="Weight goal" choices={GOAL_CHOICES} />
      {type !== 'maintain' && (
        <>
          <MeasureField name="targetWeightKg" label="Target weight" measure="weight" prefs={prefs} />
          <ChoiceField name="paceKgPerWeek" label="Pace a week" choices={paces} />
        </>
      )}
    </Card>
  );
}
