import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components/index.js';
import { useRecords } from '../../stores/records.js';
import { plural } from '../../utils/format.js';

const ENTRY_PAGES = { metrics: 'HealthEntry', activities: 'HistoryDetail', moods: 'MoodAnswers' };

export function SyncStatus() {
  const navigation = useNavigation();
  const { problem, unsentCount, firstRefused } = useRecords((state) => state);

  if (firstRefused) {
    const open = () => navigation.navigate(ENTRY_PAGES[firstRefused.collection], { id: firstRefused.id });
    return (
      <Banner
        tone="error"
        title="Sync failed"
        message="The server refused one of your entries. It is still on this phone."
        action={{ label: 'Open the entry', onPress: open }}
      />
    );
  }
  const waiting =
    unsentCount > 0
      ? `${plural(unsentCount, 'entry is', 'entries are')} safe on this phone, and will upload later.`
      : 'You are seeing what is saved on this phone.';
  return problem && <Banner icon="cloud-off-outline" message={`The server can’t be reached. ${waiting}`} />;
}
