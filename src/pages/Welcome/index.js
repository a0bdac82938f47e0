import { GuestPage } from '../../components/account/GuestPage/index.js';
import { Banner, Button, IconTile, Inline, Stack, Text } from '../../components/index.js';
import { colors } from '../../constants/theme.js';
import { useAccount } from '../../stores/account.js';
import { styles } from './styles.js';

const PROMISES = {
  'map-marker-path': 'Track your walks, runs and rides',
  'heart-pulse': 'Exercise and meals fitted to your health',
  'shield-lock-outline': 'Coordinators at work can’t see your health or mood',
};

export function Welcome({ navigation }) {
  const notice = useAccount((state) => state.notice);
  return (
    <GuestPage title="Wendwell" lead="Look after body and mind, at your own pace.">
      <Banner message={notice} />
      <Stack style={styles.promises}>
        {Object.entries(PROMISES).map(([icon, promise]) => (
          <Inline key={icon} gap="md">
            <IconTile name={icon} fill={colors.tile} round />
            <Text variant="strong">{promise}</Text>
          </Inline>
        ))}
      </Stack>
      <Button label="Create account" onPress={() => navigation.navigate('SignUp')} />
      <Button variant="outline" label="Sign in" onPress={() => navigation.navigate('SignIn')} />
    </GuestPage>
  );
}
