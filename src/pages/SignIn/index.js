import { signInSchema } from '@wendwell/core';
import { GuestForm } from '../../components/account/GuestForm/index.js';
import { Button, TextField } from '../../components/index.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useAccountActions } from '../../stores/account.js';
import { styles } from './styles.js';

export function SignIn({ navigation, route }) {
  const { signIn } = useAccountActions();
  const form = useSchemaForm({
    schema: signInSchema,
    defaultValues: { email: route.params?.email ?? '', password: '' },
    save: (credentials) =>
      signIn(credentials).catch((error) => {
        if (error.status !== 403) throw error;
        navigation.navigate('Verify', { email: credentials.email });
      }),
  });

  return (
    <GuestForm
      form={form}
      title="Welcome back"
      submitLabel="Sign in"
      otherWay={{ label: 'Create account', onPress: () => navigation.popTo('SignUp') }}
    >
      <TextField name="email" label="E-mail" kind="email" onSubmitEditing={() => form.setFocus('password')} />
      <TextField name="password" label="Password" kind="password" onSubmitEditing={form.submit} />
      <Button
        variant="link"
        label="Forgot password?"
        style={styles.forgot}
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
      />
    </GuestForm>
  );
}
