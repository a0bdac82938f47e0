import { z } from 'zod';
import { checkFields, idField, measureField, readingTimeField } from './fields.js';

export const SUGAR_TYPES = ['fasting', 'random'];

/** Each number of an entry, with what it measures. */
export const METRIC_MEASURES = {
  weightKg: 'weight',
  systolic: 'systolic',
  diastolic: 'diastolic',
  bloodSugarMgDl: 'sugar',
  restingHr: 'heartRate',
  waistCm: 'waist',
};

const optional = (field) => field.nullable().default(null);

function mismatches(entry) {
  const { systolic, diastolic, bloodSugarMgDl, bloodSugarType } = entry;
  const fields = {};
  if (Object.keys(METRIC_MEASURES).every((field) => entry[field] === null)) {
    fields.weightKg = 'Enter at least one value.';
  }
  if (systolic === null && diastolic !== null) fields.systolic = 'Enter the upper number too.';
  else if (diastolic === null && systolic !== null) fields.diastolic = 'Enter the lower number too.';
  else if (systolic !== null && diastolic >= systolic) fields.diastolic = 'Diastolic must be below systolic.';
  if (bloodSugarMgDl !== null && bloodSugarType === null) fields.bloodSugarType = 'Choose fasting or random.';
  return fields;
}

export const metricSchema = (clock) =>
  z
    .object({
      id: idField,
      recordedAt: readingTimeField(clock),
      ...Object.fromEntries(
        Object.entries(METRIC_MEASURES).map(([field, measure]) => [field, optional(measureField(measure))]),
      ),
      bloodSugarType: optional(z.enum(SUGAR_TYPES, 'Choose fasting or random.')),
    })
    .superRefine(checkFields(mismatches));
