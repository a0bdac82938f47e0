import { useNavigation } from '@react-navigation/native';
import { adviseExercise } from '@wendwell/core';
import { useEffect } from 'react';
import { ReadinessAlerts } from '../../components/exercise/ReadinessAlerts/index.js';
import { Button, Page } from '../../components/index.js';
import { useRule } from '../../stores/records.js';

/** The advice that a saved entry calls for. With none, the page closes. */
export function SavedAdvice({ id }) {
  const navigation = useNavigation();
  const alerts = useRule(adviseExercise).alerts.filter(({ entry }) => entry.id === id);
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
