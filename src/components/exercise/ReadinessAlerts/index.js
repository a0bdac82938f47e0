import { useNavigation } from '@react-navigation/native';
import { ALERT_ADVICE, ALERT_LEVELS } from '../../../content/alerts.js';
import { useProfile } from '../../../stores/records.js';
import { formatDateTime } from '../../../utils/format.js';
import { READING_TEXT } from '../../../utils/readings.js';
import { Banner } from '../../index.js';

/**
 * One banner for each reading with alerts, so that milder advice can't stand apart and soften a grave one.
 * The first offers a new reading, which is what clears it.
 */
export function ReadinessAlerts({ alerts, offersReading = true }) {
  const navigation = useNavigation();
  const profile = useProfile();
  const newReading = { label: 'Enter a new reading', onPress: () => navigation.navigate('HealthEntry') };

  return [...new Set(alerts.map(({ reads }) => reads))].map((field, index) => {
    const [{ id, level, entry }, ...milder] = alerts.filter(({ reads }) => reads === field);
    const { label, tone } = ALERT_LEVELS[level];
    const { finding, advice, emergency } = ALERT_ADVICE[id];
    const paragraphs = [
      `You recorded ${READING_TEXT[field](entry, profile)} on ${formatDateTime(entry.recordedAt)}.`,
      [advice, ...milder.map((alert) => ALERT_ADVICE[alert.id].afterwards)].join(' '),
      emergency,
    ];
    return (
      <Banner
        key={field}
        tone={tone}
        title={`${label}: ${finding}`}
        message={paragraphs.filter(Boolean).join('\n\n')}
        action={offersReading && index === 0 ? newReading : null}
      />
    );
  });
}
