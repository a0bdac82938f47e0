import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { WorkerBadge } from '../../components/account/WorkerBadge/index.js';
import { IconButton, Inline, Stack, Text } from '../../components/index.js';
import { RefreshButton } from '../../components/sync/RefreshButton/index.js';
import { useNow } from '../../hooks/useNow.js';
import { useProfile } from '../../stores/records.js';
import { styles } from './styles.js';

export function Greeting() {
  const navigation = useNavigation();
  const profile = useProfile();
  const now = useNow();
  return (
    <Inline gap="xs" style={styles.greeting}>
      <Stack gap="xs" fill>
        <Text variant="greeting" role="heading" numberOfLines={2}>{`Hello, ${profile.name}`}</Text>
        <Text variant="subtitle">{format(now, 'EEEE d MMMM')}</Text>
        <WorkerBadge />
      </Stack>
      <RefreshButton variant="bare" />
      <IconButton variant="round" icon="account" label="Profile" onPress={() => navigation.navigate('Profile')} />
    </Inline>
  );
}
