import { Text } from '../../index.js';

const NO_ALERTS = 'No reading on record asks you to wait.';
const NO_PRESSURE = 'No blood pressure is on record. Add a reading in Health data, and today’s advice will follow it.';

/** All that is said on a day with no alerts. It must never sound like a medical all-clear. */
export const QuietReadiness = ({ advice }) =>
  advice.readiness === 'go' && <Text variant="subtitle">{advice.lacksPressure ? NO_PRESSURE : NO_ALERTS}</Text>;
