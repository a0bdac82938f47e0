import { formatMeasure } from '@wendwell/core';

/** An entry's value in words, by the field that holds it. */
export const READING_TEXT = {
  weightKg: (entry, prefs) => formatMeasure('weight', entry.weightKg, prefs),
  systolic: (entry) => `${entry.systolic}/${entry.diastolic} mmHg`,
  bloodSugarMgDl: (entry, prefs) =>
    `${formatMeasure('sugar', entry.bloodSugarMgDl, prefs)} ${entry.bloodSugarType === 'fasting' ? '(fasting)' : '(not fasting)'}`,
  restingHr: (entry) => formatMeasure('heartRate', entry.restingHr),
  waistCm: (entry, prefs) => `${formatMeasure('waist', entry.waistCm, prefs)} waist`,
};
