import { formatMeasure } from '@wendwell/core';
import { paceNote } from '../../../content/nutrition.js';
import { useProfile } from '../../../stores/records.js';
import { plural } from '../../../utils/format.js';
import { Banner, Columns, Well } from '../../index.js';

export function TimeToTarget({ plan, goal }) {
  const profile = useProfile();
  if (plan.goalType === 'maintain') return null;
  const weight = (kg) => formatMeasure('weight', kg, profile);
  return (
    <>
      <Columns>
        <Well label="Target" value={weight(goal.targetWeightKg)} caption={`Now ${weight(plan.weightKg)}`} />
        <Well
          label="Time to reach it"
          value={plural(plan.weeksToTarget, 'week')}
          caption={`At ${weight(goal.paceKgPerWeek)} a week`}
        />
      </Columns>
      <Banner message={paceNote(plan)} />
    </>
  );
}
