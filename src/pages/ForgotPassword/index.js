import { emailSchema } from '@wendwell/core';
import { GuestForm } from '../../components/account/GuestForm/index.js';
import { TextField } from '../../components/index.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useAccountActions } from '../../stores/account.js';

export function ForgotPassword({ navigation, route }) {
  const form = useSchemaForm({
    schema: emailSchema,
    defaultValues: { email: route.params.email },
    save: useAccountActions().forgotPassword,
    onDone: (_reply, { email }) => navigation.navigate('ResetPassword', { email }),
  });
  return (
    <GuestForm
      form={form}
      title="Forgot password"
      lead="We will e-mail you a code to choose a new one."
      emblemSize={96}
      submitLabel="Send code"
      otherWay={{ label: 'Go back', onPress: navigation.goBack }}
    >
      <TextField name="email" label="E-mail" kind="email" onSubmitEditing={form.submit} />
    </GuestForm>
  );
}
