import { z } from 'zod';
import { calendarDateOf, readingTimeFor } from '../dates.js';
import { checkFields, idField, measureField, pastDateField, readingTimeField } from './fields.js';

const SUGAR_TYPES = ['fasting', 'random'];

/** Each number of an entry, with what it measures. */
export const METRIC_MEASURES = {
  weightKg: 'weight',
  systolic: 'systolic',
  diastolic: 'diastolic',
  bloodSugarMgDl: 'sugar',
  restingHr: 'heartRate',
  waistCm: 'waist',
};

const CHOOSE_SUGAR_TYPE = 'Choose fasting or random.';

const optional = (field) => field.nullable().default(null);

const VALUES = {
  ...Object.fromEntries(
    Object.entries(METRIC_MEASURES).map(([field, measure]) => [field, optional(measureField(measure))]),
  ),
  bloodSugarType: optional(z.enum(SUGAR_TYPES, CHOOSE_SUGAR_TYPE)),
};

function mismatches(entry) {
  const { systolic, diastolic, bloodSugarMgDl, bloodSugarType } = entry;
  const fields = {};
  if (Object.keys(METRIC_MEASURES).every((field) => entry[field] === null)) {
    fields.weightKg = 'Enter at least one value.';
  }
  if (systolic === null && diastolic !== null) fields.systolic = 'Enter the upper number too.';
  else if (diastolic === null && systolic !== null) fields.diastolic = 'Enter the lower number too.';
  else if (systolic !== null && diastolic >= systolic) fields.diastolic = 'Diastolic must be below systolic.';
  if (bloodSugarMgDl !== null && bloodSugarType === null) fields.bloodSugarType = CHOOSE_SUGAR_TYPE;
  return fields;
}

const withValues = (fields) => z.object({ ...fields, ...VALUES }).superRefine(checkFields(mismatches));

export const metricSchema = (clock) => withValues({ id: idField, recordedAt: readingTimeField(clock) });

/** The form for a new entry, or for `entry`. It asks for a local date, and gives the instant. */
export function metricForm(clock, entry) {
  return {
    defaultValues: {
      date: calendarDateOf(entry?.recordedAt ?? clock.now()),
      ...Object.fromEntries(Object.keys(VALUES).map((field) => [field, entry?.[field] ?? null])),
    },
    schema: withValues({ date: pastDateField(clock) }).transform(({ date, ...values }) => ({
      ...values,
      recordedAt: readingTimeFor(date, clock.now(), entry?.recordedAt),
      bloodSugarType: values.bloodSugarMgDl && values.bloodSugarType,
    })),
  };
}
