import { isBeyondRange, METRIC_MEASURES, metricForm } from '@wendwell/core';
import { useState } from 'react';
import { Card, ChoiceField, Columns, DayField, FormPage, MeasureField } from '../../components/index.js';
import { DeleteEntryButton } from '../../components/sync/DeleteEntryButton/index.js';
import { SyncNotice } from '../../components/sync/SyncNotice/index.js';
import { beyondRangeAdvice } from '../../content/alerts.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useDevice } from '../../stores/provider.js';
import { useProfile } from '../../stores/records.js';
import { useSaveEntry } from './useSaveEntry.js';

const SUGAR_TYPE_CHOICES = { fasting: { label: 'Fasting' }, random: { label: 'Random' } };

export function EntryForm({ entry, onSaved }) {
  const { clock } = useDevice();
  const profile = useProfile();
  // Changes are measured from the entry as it was opened, not as a sync may since have left it.
  const [opened] = useState(entry);
  const form = useSchemaForm({
    ...metricForm(clock, opened),
    save: useSaveEntry(entry, opened),
    onDone: (reading) => onSaved(reading),
  });
  const emergency = form.refused && isBeyondRange(form.refused) && beyondRangeAdvice(form.refused, profile);
  const field = (name) => ({ name, measure: METRIC_MEASURES[name], prefs: profile });

  return (
    <FormPage
      form={form}
      icon="clipboard-pulse-outline"
      title={entry ? 'Edit entry' : 'Add entry'}
      subtitle="Fill in any of the fields"
      notice={emergency}
    >
      {entry && <SyncNotice collection="metrics" row={entry} />}
      <DayField name="date" label="Date" />
      <Card icon="gauge" title="Blood pressure and pulse">
        <Columns>
          <MeasureField {...field('systolic')} label="Systolic" hint="The upper number" />
          <MeasureField {...field('diastolic')} label="Diastolic" hint="The lower number" />
        </Columns>
        <MeasureField {...field('restingHr')} label="Resting heart rate" />
      </Card>
      <Card icon="scale-bathroom" title="Body">
        <Columns>
          <MeasureField {...field('weightKg')} label="Weight" />
          <MeasureField {...field('waistCm')} label="Waist" />
        </Columns>
      </Card>
      <Card icon="water-outline" title="Blood sugar">
        <MeasureField {...field('bloodSugarMgDl')} label="Blood sugar" />
        <ChoiceField
          name="bloodSugarType"
          label="Type of reading"
          choices={SUGAR_TYPE_CHOICES}
          hint="Fasting means nothing eaten for 8 hours."
        />
      </Card>
      {entry && <DeleteEntryButton collection="metrics" id={entry.id} noun="entry" />}
    </FormPage>
  );
}
