import { resetSchema } from '@wendwell/core';
import { GuestForm } from '../../components/account/GuestForm/index.js';
import { NewCodeButton } from '../../components/account/NewCodeButton/index.js';
import { TextField } from '../../components/index.js';
import { PASSWORD_HINT } from '../../constants/labels.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useAccountActions } from '../../stores/account.js';

export function ResetPassword({ navigation, route }) {
  const { email } = route.params;
  const { resetPassword, forgotPassword } = useAccountActions();
  const form = useSchemaForm({
    schema: resetSchema,
    defaultValues: { email, code: '', password: '' },
    save: resetPassword,
  });
  return (
    <GuestForm
      form={form}
      title="New password"
      lead={`If ${email} has an account, a code is on its way there.`}
      emblemSize={96}
      submitLabel="Save and sign in"
      extra={<NewCodeButton send={() => forgotPassword({ email })} />}
      otherWay={{ label: 'Go back', onPress: navigation.goBack }}
    >
      <TextField name="code" label="Code" kind="code" />
      <TextField
        name="password"
        label="New password"
        kind="newPassword"
        hint={PASSWORD_HINT}
        onSubmitEditing={form.submit}
      />
    </GuestForm>
  );
}
