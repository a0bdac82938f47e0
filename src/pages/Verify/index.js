import { LIMITS, verifySchema } from '@wendwell/core';
import { GuestForm } from '../../components/account/GuestForm/index.js';
import { NewCodeButton } from '../../components/account/NewCodeButton/index.js';
import { TextField } from '../../components/index.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useAccountActions } from '../../stores/account.js';

export function Verify({ navigation, route }) {
  const { email, mailProblem } = route.params;
  const { verify, resendCode } = useAccountActions();
  const form = useSchemaForm({ schema: verifySchema, defaultValues: { email, code: '' }, save: verify });
  return (
    <GuestForm
      form={form}
      title="Check your inbox"
      lead={`Confirm ${email} with the ${LIMITS.codeDigits}-digit code from our e-mail. A code works for ${LIMITS.codeMinutes} minutes.`}
      emblemSize={96}
      submitLabel="Confirm and sign in"
      extra={<NewCodeButton send={() => resendCode({ email })} firstProblem={mailProblem} />}
      otherWay={{ label: 'Go back', onPress: navigation.goBack }}
    >
      <TextField
        name="code"
        label="Code"
        kind="code"
        hint="No e-mail? Look in your spam folder."
        onSubmitEditing={form.submit}
      />
    </GuestForm>
  );
}
