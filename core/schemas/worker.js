import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { digitsField, textField } from './fields.js';

const EMPLOYEE_NO = 'Enter your employee number: 6 to 10 digits.';
const UNIT = 'Enter your unit.';

export const ACCOUNT_FIELDS = {
  accountType: z.enum(['general', 'worker'], 'Choose General or Worker.'),
  employeeNo: digitsField(6, 10, EMPLOYEE_NO).nullish(),
  unit: textField(LIMITS.nameChars, UNIT).nullish(),
};

/** What a worker has yet to give, as `{ field: message }`, or null. */
export function missingWorkerFields({ accountType, employeeNo, unit }) {
  if (accountType !== 'worker' || (employeeNo && unit)) return null;
  return { ...(!employeeNo && { employeeNo: EMPLOYEE_NO }), ...(!unit && { unit: UNIT }) };
}

/** Forms hide the worker's fields under General, so what was left in them is dropped unread. */
export const ignoringHiddenWorkerFields = (schema) =>
  z.preprocess((form) => (form?.accountType === 'general' ? { ...form, employeeNo: null, unit: null } : form), schema);

/** What a profile edit does to the user's request to join: `withdraw`, `submit`, or nothing. */
export function requestChange(before, after) {
  if (after.accountType === 'general') return before.accountType === 'worker' ? 'withdraw' : null;
  const isNew = before.employeeNo !== after.employeeNo || before.unit !== after.unit;
  return isNew || (after.resubmit && before.workerStatus === 'rejected') ? 'submit' : null;
}

export const decisionSchema = z.object({
  status: z.enum(['approved', 'rejected'], 'Choose approved or rejected.'),
  reason: textField(LIMITS.reasonChars).nullish(),
});
