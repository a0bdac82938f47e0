import { planNutrition } from '@wendwell/core';
import { Banner, Page } from '../../components/index.js';
import { AskForWeight } from '../../components/nutrition/AskForWeight/index.js';
import { CONDITION_NOTES, REFERRALS } from '../../content/nutrition.js';
import { useProfile, useRule } from '../../stores/records.js';
import { EnergyCard } from './EnergyCard.js';
import { MacroCard } from './MacroCard.js';
import { MealsCard } from './MealsCard.js';
import { TargetCard } from './TargetCard.js';

export function Nutrition() {
  const plan = useRule(planNutrition);
  const { conditions } = useProfile();
  return (
    <Page icon="food-apple-outline" title="Nutrition" subtitle="Your energy, goal and meals">
      <Banner tone="warning" icon="stethoscope" title="See a dietitian first" message={REFERRALS[plan.referral]} />
      {conditions.map((condition) => (
        <Banner key={condition} message={CONDITION_NOTES[condition]} />
      ))}
      {plan.weightKg === null ? (
        <AskForWeight />
      ) : (
        <>
          <EnergyCard plan={plan} />
          <TargetCard plan={plan} />
          <MacroCard plan={plan} />
          <MealsCard targets={plan} />
        </>
      )}
    </Page>
  );
}
