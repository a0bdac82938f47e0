import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { Bullets, Card, ConfirmButton, Page, TextField } from '../../components/index.js';
import { useAccountActions } from '../../stores/account.js';

const WORD = 'DELETE';
const EFFECTS = [
  'Your profile, goal, health data, activities and mood checks are removed from the server and from this phone, unsent ones too.',
  'Any recording stops.',
  'Backups of the server keep a copy until whoever runs it discards them.',
];

export function DeleteAccount() {
  const { deleteAccount } = useAccountActions();
  const form = useForm({ defaultValues: { word: '' } });
  const isTyped = useWatch({ control: form.control, name: 'word' }).trim().toUpperCase() === WORD;

  const confirm = () =>
    deleteAccount().catch((error) => {
      throw error.status === 0 ? new Error('Connect to delete. Wendwell can’t reach its server.') : error;
    });

  const footer = (
    <ConfirmButton
      label="Delete Account"
      disabled={!isTyped}
      question="Delete your account?"
      message="This can’t be undone."
      confirmLabel="Delete for good"
      onConfirm={confirm}
    />
  );
  return (
    <FormProvider {...form}>
      <Page icon="trash-can-outline" title="Delete Account" footer={footer}>
        <Card title="What happens">
          <Bullets items={EFFECTS} />
        </Card>
        <TextField name="word" label={`Type ${WORD} to confirm`} autoCapitalize="characters" autoCorrect={false} />
      </Page>
    </FormProvider>
  );
}
