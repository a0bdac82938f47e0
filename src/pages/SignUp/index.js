import { signUpSchema } from '@wendwell/core';
import { AccountTypeFields } from '../../components/account/AccountTypeFields/index.js';
import { GuestForm } from '../../components/account/GuestForm/index.js';
import { DateField, LeaveGuard, TextField } from '../../components/index.js';
import { PASSWORD_HINT } from '../../constants/labels.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useAccountActions } from '../../stores/account.js';
import { useDevice } from '../../stores/provider.js';

export function SignUp({ navigation }) {
  const { clock } = useDevice();
  const form = useSchemaForm({
    schema: signUpSchema(clock),
    defaultValues: {
      name: '',
      email: '',
      password: '',
      birthDate: '',
      accountType: 'general',
      employeeNo: '',
      unit: '',
    },
    save: useAccountActions().signUp,
    onDone: ({ mailSent, message }, { email }) =>
      navigation.navigate('Verify', { email, mailProblem: mailSent ? null : message }),
  });
  const signIn = () => navigation.navigate('SignIn', { email: form.getValues('email') });

  return (
    <GuestForm
      form={form}
      title="Create account"
      emblemSize={96}
      submitLabel="Create account"
      otherWay={{ label: 'I already have an account', onPress: signIn }}
    >
      <TextField name="name" label="Name" kind="name" />
      <TextField
        name="email"
        label="E-mail"
        kind="email"
        hint="Use a personal address. Whoever runs a work mailbox could reset your password."
      />
      <TextField name="password" label="Password" kind="newPassword" hint={PASSWORD_HINT} />
      <DateField name="birthDate" label="Birth date" hint="Wendwell is for people aged 18 and over." />
      <AccountTypeFields />
      <LeaveGuard active={form.formState.isDirty && !form.isSaved} />
    </GuestForm>
  );
}
