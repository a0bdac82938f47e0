import { calendarDateOf, planMeals, swapMeal } from '@wendwell/core';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { usePreference } from './preferences.js';
import { useDevice } from './provider.js';
import { useHealthRecords } from './records.js';

/** A day's meals. Dishes once seen are remembered, so a new weight doesn't change what the user shopped for. */
export function useMealPlan(day) {
  const { clock } = useDevice();
  const records = useHealthRecords();
  const [choicesByDate, setChoicesByDate] = usePreference('mealChoices');
  const date = calendarDateOf(day);
  const remembered = choicesByDate[date];
  const plan = useMemo(() => planMeals(records, day, remembered), [records, day, remembered]);

  function remember(choices) {
    const today = calendarDateOf(clock.now());
    const upcoming = Object.entries(choicesByDate).filter(([other]) => other >= today);
    setChoicesByDate({ ...Object.fromEntries(upcoming), [date]: choices });
  }

  const rememberIfNew = useEffectEvent(
    (choices) => JSON.stringify(choices) !== JSON.stringify(remembered) && remember(choices),
  );
  useEffect(() => {
    rememberIfNew(plan.choices);
  }, [plan]);

  /** Tells whether another dish was found. */
  function swap(mealSlot) {
    const choices = swapMeal(records, day, plan.choices, mealSlot);
    if (choices) remember(choices);
    return choices !== null;
  }

  return { ...plan, swap };
}
