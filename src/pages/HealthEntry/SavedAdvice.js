import { useNavigation } from '@react-navigation/native';
import { alertsOnSaving } from '@wendwell/core';
import { useEffect, useState } from 'react';
import { ReadinessAlerts } from '../../components/exercise/ReadinessAlerts/index.js';
import { Button, Page } from '../../components/index.js';
import { useDevice } from '../../stores/provider.js';
import { useHealthRecords } from '../../stores/records.js';

/** The advice that a saved reading calls for. With none, the page closes. */
export function SavedAdvice({ reading }) {
  const navigation = useNavigation();
  const { clock } = useDevice();
  const records = useHealthRecords();
  // Worked out once, so that no sync takes it away while it is being read.
  const [alerts] = useState(() => alertsOnSaving(reading, records, clock.now()));
  const isQuiet = alerts.length === 0;
  useEffect(() => {
    if (isQuiet) navigation.goBack();
  }, [isQuiet, navigation]);

  return (
    <Page
      icon="check"
      title="Reading saved"
      footer={!isQuiet && <Button label="I understand" onPress={navigation.goBack} />}
    >
      <ReadinessAlerts alerts={alerts} offersReading={false} />
    </Page>
  );
}
