import { BLANK_GOAL, describePerson, goalFormSchema, planNutrition } from '@wendwell/core';
import { useWatch } from 'react-hook-form';
import { Banner, Card, FormPage, Text, Well } from '../../components/index.js';
import { GoalFields } from '../../components/nutrition/GoalFields/index.js';
import { TimeToTarget } from '../../components/nutrition/TimeToTarget/index.js';
import { floorNote } from '../../content/nutrition.js';
import { useNow } from '../../hooks/useNow.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useHealthRecords, useRecordActions, useRule } from '../../stores/records.js';
import { formatKcal } from '../../utils/format.js';

export function EditGoal({ navigation }) {
  const records = useHealthRecords();
  const now = useNow();
  const schema = goalFormSchema(useRule(describePerson));
  const form = useSchemaForm({
    schema,
    defaultValues: Object.fromEntries(
      Object.entries(BLANK_GOAL).map(([field, blank]) => [field, records.goal?.[field] ?? blank]),
    ),
    save: useRecordActions().saveGoal,
    onDone: () => navigation.goBack(),
  });

  const { data: goal, error } = schema.safeParse(useWatch({ control: form.control }));
  const plan = goal && planNutrition({ ...records, goal }, now);
  return (
    <FormPage form={form} icon="flag-outline" title="Edit goal">
      <GoalFields prefs={records.profile} />
      <Card icon="eye-outline" title="With this goal">
        {plan ? (
          <>
            <Well label="Daily calorie target" value={formatKcal(plan.goalKcal)} />
            {plan.isAtFloor && <Banner message={floorNote(plan)} />}
            <TimeToTarget plan={plan} goal={goal} />
          </>
        ) : (
          <Text>{error.issues[0].message}</Text>
        )}
      </Card>
    </FormPage>
  );
}
