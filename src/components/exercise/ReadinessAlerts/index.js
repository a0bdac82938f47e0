import { useNavigation } from '@react-navigation/native';
import { ALERT_ADVICE, ALERT_LEVELS } from '../../../content/alerts.js';
import { useProfile } from '../../../stores/records.js';
import { formatDateTime } from '../../../utils/format.js';
import { READING_TEXT } from '../../../utils/readings.js';
import { Banner } from '../../index.js';

/** Each alert with the reading behind it. The first offers a new reading, which is what clears it. */
export function ReadinessAlerts({ alerts, offersReading = true }) {
  const navigation = useNavigation();
  const profile = useProfile();
  const newReading = { label: 'Enter a new reading', onPress: () => navigation.navigate('HealthEntry') };
  return alerts.map(({ id, level, reads, entry }, index) => (
    <Banner
      key={id}
      tone={ALERT_LEVELS[level].tone}
      title={`${ALERT_LEVELS[level].label}: ${ALERT_ADVICE[id].finding}`}
      message={`You recorded ${READING_TEXT[reads](entry, profile)} on ${formatDateTime(entry.recordedAt)}. ${ALERT_ADVICE[id].advice}`}
      action={offersReading && index === 0 ? newReading : null}
    />
  ));
}
