import { View } from 'react-native';
import { Card, Columns, Stack, Text, Well } from '../../components/index.js';
import { useSessionFigures } from '../../stores/recording.js';
import { useProfile } from '../../stores/records.js';
import { formatClock, formatDistance, formatKcal, formatRate, rateName } from '../../utils/format.js';
import { useSignal } from './useSignal.js';

export function LiveFigures({ session, now }) {
  const profile = useProfile();
  const { type, distanceM, elapsedSec, avgSpeedMps, kcal } = useSessionFigures(session, now);
  const speedMps = useSignal(now).counts ? session.odometer.speedMps : 0;
  const distance = formatDistance(distanceM, profile);
  return (
    <Card>
      <View role="group" accessible aria-label={`Distance: ${distance}`}>
        <Text variant="hero" centred maxFontSizeMultiplier={1.3}>
          {distance}
        </Text>
      </View>
      <Stack gap="sm">
        <Columns>
          <Well label="Time" value={formatClock(elapsedSec)} />
          <Well label="Calories" value={formatKcal(kcal)} />
        </Columns>
        <Columns>
          <Well label={`Current ${rateName(type)}`} value={formatRate(type, speedMps, profile)} />
          <Well label={`Average ${rateName(type)}`} value={formatRate(type, avgSpeedMps, profile)} />
        </Columns>
      </Stack>
    </Card>
  );
}
