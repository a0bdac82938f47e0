import { SignOutButton } from '../../components/account/SignOutButton/index.js';
import { Card, Page, Text } from '../../components/index.js';
import { useProfile } from '../../stores/records.js';

export function Profile() {
  const profile = useProfile();
  return (
    <Page icon="account-outline" title="Profile">
      <Card title={profile.name}>
        <Text>{profile.email}</Text>
      </Card>
      <SignOutButton variant="outline" />
    </Page>
  );
}
