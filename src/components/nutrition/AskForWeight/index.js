import { useNavigation } from '@react-navigation/native';
import { Card, EmptyState } from '../../index.js';

export function AskForWeight() {
  const navigation = useNavigation();
  return (
    <Card>
      <EmptyState
        icon="scale-bathroom"
        title="No weight on record"
        caption="Your BMI, calorie target and meals are worked out from it."
        action={{ label: 'Add your weight', onPress: () => navigation.navigate('HealthEntry') }}
      />
    </Card>
  );
}
