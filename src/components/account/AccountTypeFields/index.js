import { useWatch } from 'react-hook-form';
import { ChoiceField, TextField } from '../../index.js';

const TYPES = {
  general: { label: 'General', about: 'For anyone. It needs no approval.' },
  worker: {
    label: 'Worker',
    about: 'Joins the company program. Coordinators see only your name, employee number, unit and status.',
  },
};

export function AccountTypeFields() {
  const accountType = useWatch({ name: 'accountType' });
  return (
    <>
      <ChoiceField name="accountType" label="Account type" choices={TYPES} hint={TYPES[accountType].about} />
      {accountType === 'worker' && (
        <>
          <TextField name="employeeNo" label="Employee number" kind="digits" />
          <TextField name="unit" label="Unit" hint="Your department or team." />
        </>
      )}
    </>
  );
}
