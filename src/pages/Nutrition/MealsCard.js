import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { useDeferredValue, useMemo, useState } from 'react';
import { Banner, Card, OptionList, Segments } from '../../components/index.js';
import { useNow } from '../../hooks/useNow.js';
import { useTask } from '../../hooks/useTask.js';
import { useProfile, useRecordActions } from '../../stores/records.js';
import { DayPlan } from './DayPlan.js';

const DAYS_AHEAD = 7;
const DIETS = { vegetarian: { label: 'Vegetarian' } };

export function MealsCard({ targets }) {
  const { vegetarian } = useProfile();
  const { saveProfile } = useRecordActions();
  const diet = useTask(() => saveProfile({ vegetarian: !vegetarian }));
  const now = useNow();
  const days = useMemo(() => Array.from({ length: DAYS_AHEAD + 1 }, (_, ahead) => addDays(now, ahead)), [now]);
  const [ahead, setAhead] = useState(0);
  // Planning waits for a later render, so the figures above never wait for it.
  const day = useDeferredValue(days[ahead], null);

  const choices = days.map((each, value) => ({ value, label: value === 0 ? 'Today' : format(each, 'EEE d') }));
  return (
    <Card icon="silverware-fork-knife" title="Sample meal plan">
      <Segments chips label="Day" choices={choices} value={ahead} onChange={setAhead} />
      <OptionList choices={DIETS} value={vegetarian ? ['vegetarian'] : []} onChange={diet.run} />
      <Banner tone="error" message={diet.error?.message} />
      {day && <DayPlan key={day.getDate()} day={day} targets={targets} />}
    </Card>
  );
}
