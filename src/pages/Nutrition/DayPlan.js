import { Banner, Inline, Stack, Text } from '../../components/index.js';
import { MACROS } from '../../constants/labels.js';
import { useMealPlan } from '../../stores/meals.js';
import { Meal } from './Meal.js';

export function DayPlan({ day, targets }) {
  const { meals, totals, sodiumLimitMg, swap } = useMealPlan(day);
  if (meals.length === 0) {
    return (
      <Banner
        tone="warning"
        icon="stethoscope"
        title="No plan fits"
        message="None of our meals can meet your target within your medical limits. A dietitian can make a plan for you."
      />
    );
  }

  const lines = [
    ['Energy', `${totals.kcal} of ${targets.goalKcal} kcal`],
    ...Object.entries(MACROS).map(([macro, name]) => [name, `${totals[macro]} of ${targets.macros[macro]} g`]),
    ['Sodium', `${totals.sodiumMg}${sodiumLimitMg ? ` of at most ${sodiumLimitMg}` : ''} mg`],
  ];
  return (
    <>
      {meals.map((meal) => (
        <Meal key={meal.mealSlot} meal={meal} onSwap={() => swap(meal.mealSlot)} />
      ))}
      <Stack gap="sm" role="group" aria-label="Totals">
        <Text variant="strong" role="heading" aria-level={3}>
          This plan against your targets
        </Text>
        {lines.map(([name, amount]) => (
          <Inline key={name} spread>
            <Text>{name}</Text>
            <Text variant="label">{amount}</Text>
          </Inline>
        ))}
      </Stack>
      <Text variant="caption">
        {sodiumLimitMg && 'These meals are low in salt, for your health. '}
        Sodium counts only the salt that is listed. If you have an allergy, check the labels of what you buy.
      </Text>
    </>
  );
}
