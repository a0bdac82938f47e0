import { profileFormSchema } from '@wendwell/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { AccountTypeFields } from '../../components/account/AccountTypeFields/index.js';
import { ProfileFields } from '../../components/account/ProfileFields/index.js';
import { Banner, Button, Card, FormPage, Text } from '../../components/index.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useDevice } from '../../stores/provider.js';
import { useProfile, useRecordActions } from '../../stores/records.js';
import { changesBetween } from '../../utils/changes.js';

export function EditProfile({ navigation, route }) {
  const resubmit = route.params?.resubmit;
  const { clock } = useDevice();
  const { saveProfile } = useRecordActions();
  const [opened] = useState(useProfile());
  const form = useSchemaForm({
    schema: profileFormSchema(clock),
    defaultValues: opened,
    save: (values) => saveProfile({ ...changesBetween(opened, values), resubmit }),
    onDone: () => navigation.goBack(),
  });
  const isWorker = useWatch({ control: form.control, name: 'accountType' }) === 'worker';

  return (
    <FormPage
      form={form}
      icon="pencil-outline"
      title="Edit Profile"
      submitLabel={resubmit && isWorker ? 'Save and resubmit' : 'Save'}
    >
      <Card icon="briefcase-outline" title="Account">
        <AccountTypeFields />
        {isWorker && (
          <Text variant="caption">
            A new number or unit goes to a coordinator for approval. Everything else keeps working meanwhile.
          </Text>
        )}
        {!isWorker && opened.isCoordinator && (
          <Banner tone="warning" message="With a General account you will no longer be a coordinator." />
        )}
      </Card>
      <ProfileFields />
      <Button
        variant="danger"
        icon="trash-can-outline"
        label="Delete Account"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </FormPage>
  );
}
