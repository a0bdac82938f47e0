import { calendarDateOf, isBeyondRange, METRIC_MEASURES, metricForm } from '@wendwell/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner, Card, ChoiceField, Columns, DateField, FormPage, MeasureField } from '../../components/index.js';
import { DeleteEntryButton } from '../../components/sync/DeleteEntryButton/index.js';
import { SyncNotice } from '../../components/sync/SyncNotice/index.js';
import { BEYOND_RANGE } from '../../content/alerts.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useDevice } from '../../stores/provider.js';
import { useProfile, useRecordActions } from '../../stores/records.js';
import { changesBetween } from '../../utils/changes.js';

const SUGAR_TYPE_CHOICES = { fasting: { label: 'Fasting' }, random: { label: 'Random' } };

export function EntryForm({ entry, onSaved }) {
  const { clock, newId } = useDevice();
  const profile = useProfile();
  const { create, edit } = useRecordActions();
  // Changes are measured from the entry as it was opened, not as a sync may since have left it.
  const [opened] = useState(entry);
  const [idsByValues] = useState(() => new Map());

  // A save that seemed to fail may have reached the server, which would ignore other values under the same id.
  async function saveNew({ recordedAt, ...values }) {
    const key = JSON.stringify([calendarDateOf(recordedAt), values]);
    if (!idsByValues.has(key)) idsByValues.set(key, newId());
    await create('metrics', { id: idsByValues.get(key), recordedAt, ...values });
    return idsByValues.get(key);
  }

  async function saveChanges(values) {
    const changes = changesBetween(opened, values);
    if (Object.keys(changes).length > 0 || entry.failure) await edit('metrics', entry, changes);
    return entry.id;
  }

  const form = useSchemaForm({
    ...metricForm(clock, opened),
    save: entry ? saveChanges : saveNew,
    onDone: (id) => onSaved(id),
  });
  const isEmergency = isBeyondRange(useWatch({ control: form.control })) && form.formState.isSubmitted;
  const field = (name) => ({ name, measure: METRIC_MEASURES[name], prefs: profile });

  return (
    <FormPage
      form={form}
      icon="clipboard-pulse-outline"
      title={entry ? 'Edit entry' : 'Add entry'}
      subtitle="Fill in any of the fields"
      notice={isEmergency ? <Banner tone="error" message={BEYOND_RANGE} /> : null}
    >
      {entry && <SyncNotice collection="metrics" row={entry} />}
      <Card>
        <DateField name="date" label="Date" />
      </Card>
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
