import { formatMeasure, planNutrition } from '@wendwell/core';
import { Badge, Card, Columns, Text, Well } from '../../components/index.js';
import { AskForWeight } from '../../components/nutrition/AskForWeight/index.js';
import { BMI_CATEGORIES } from '../../constants/labels.js';
import { useProfile, useRule } from '../../stores/records.js';
import { formatKcal } from '../../utils/format.js';
import { BmiGauge } from './BmiGauge.js';

export function BmiCard() {
  const profile = useProfile();
  const { bmi, bmiCategory, weightKg, goalKcal } = useRule(planNutrition);
  if (bmi === null) return <AskForWeight />;

  const pregnant = profile.conditions.includes('pregnancy');
  return (
    <Card icon="scale-bathroom" title="BMI" aside={!pregnant && <Badge {...BMI_CATEGORIES[bmiCategory]} />}>
      <BmiGauge bmi={bmi} plain={pregnant} />
      {pregnant && <Text centred>BMI categories don’t apply in pregnancy.</Text>}
      <Columns>
        <Well label="Weight" value={formatMeasure('weight', weightKg, profile)} />
        <Well
          label="Calorie target"
          value={formatKcal(goalKcal)}
          caption={pregnant && 'More from the second trimester'}
        />
      </Columns>
    </Card>
  );
}
