import { adviseExercise } from '@wendwell/core';
import { Page, TopicCards } from '../../components/index.js';
import { CAUTIONS } from '../../content/cautions.js';
import { useRule } from '../../stores/records.js';

export function Cautions() {
  const cautions = useRule(adviseExercise).cautions.map((caution) => CAUTIONS[caution]);
  return (
    <Page icon="alert-outline" title="Your cautions" subtitle="Most important first">
      <TopicCards topics={cautions.map(({ title, icon, key, more }) => ({ title, icon, points: [key, ...more] }))} />
    </Page>
  );
}
