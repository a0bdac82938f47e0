import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components/index.js';
import { useProfile } from '../../stores/records.js';

export function RejectionNotice() {
  const navigation = useNavigation();
  const { workerStatus, rejectReason } = useProfile();
  if (workerStatus !== 'rejected') return null;
  return (
    <Banner
      icon="briefcase-outline"
      title="Your worker request was not approved"
      message={rejectReason ?? 'No reason was given.'}
      action={{ label: 'Check and resubmit', onPress: () => navigation.navigate('EditProfile', { resubmit: true }) }}
    />
  );
}
