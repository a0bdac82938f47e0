import { formatMeasure } from '@wendwell/core';
import { parseISO } from 'date-fns/parseISO';
import { SignOutButton } from '../../components/account/SignOutButton/index.js';
import { WorkerBadge } from '../../components/account/WorkerBadge/index.js';
import { Button, Card, Divided, Inline, Page, Row, Text } from '../../components/index.js';
import { ACTIVITY_LEVEL_CHOICES, CONDITION_CHOICES, SEX_CHOICES } from '../../constants/labels.js';
import { useProfile } from '../../stores/records.js';
import { formatDate } from '../../utils/format.js';

const factsOf = (profile) => ({
  'E-mail': profile.email,
  Account: profile.accountType === 'worker' ? `${profile.employeeNo} · ${profile.unit}` : 'General',
  Sex: SEX_CHOICES[profile.sex].label,
  'Birth date': formatDate(parseISO(profile.birthDate)),
  Height: formatMeasure('height', profile.heightCm, profile),
  'Activity level': ACTIVITY_LEVEL_CHOICES[profile.activityLevel].label,
  Conditions: profile.conditions.map((condition) => CONDITION_CHOICES[condition].label).join(', ') || 'None',
});

export function Profile({ navigation }) {
  const profile = useProfile();
  return (
    <Page icon="account-outline" title="Profile">
      <Card title={profile.name}>
        <WorkerBadge />
        <Divided>
          {Object.entries(factsOf(profile)).map(([name, value]) => (
            <Inline key={name} spread>
              <Text>{name}</Text>
              <Text variant="strong">{value}</Text>
            </Inline>
          ))}
        </Divided>
        <Button icon="pencil-outline" label="Edit Profile" onPress={() => navigation.navigate('EditProfile')} />
      </Card>
      {profile.isCoordinator && (
        <Card icon="briefcase-outline" title="Coordinator">
          <Row
            icon="account-check-outline"
            title="Requests"
            caption="Approve or reject workers"
            onPress={() => navigation.navigate('Requests')}
          />
          <Row
            icon="newspaper-variant-outline"
            title="Articles"
            caption="Write and publish"
            onPress={() => navigation.navigate('Articles')}
          />
        </Card>
      )}
      <Row
        icon="shield-lock-outline"
        title="Privacy"
        caption="What is stored, and who can see it"
        onPress={() => navigation.navigate('Privacy')}
      />
      <SignOutButton variant="outline" />
    </Page>
  );
}
