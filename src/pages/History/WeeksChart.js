import { minutesByWeek } from '@wendwell/core';
import { format } from 'date-fns/format';
import { View } from 'react-native';
import { Bar, Card, Text } from '../../components/index.js';
import { colors } from '../../constants/theme.js';
import { useNow } from '../../hooks/useNow.js';
import { styles } from './styles.js';

const WEEKS = 7;

export function WeeksChart({ activities }) {
  const weeks = minutesByWeek(activities, useNow(), WEEKS);
  const most = Math.max(1, ...weeks.map(({ minutes }) => minutes));
  return (
    <Card icon="chart-bar" title="Minutes per week" titleColor={colors.heading}>
      <View style={styles.weeks}>
        {weeks.map(({ start, minutes }, index) => (
          <View
            key={start}
            role="img"
            accessible
            aria-label={`Week from ${format(start, 'd MMMM')}: ${minutes} min`}
            style={styles.week}
          >
            <Text variant="label" maxFontSizeMultiplier={1.3}>
              {minutes}
            </Text>
            <Bar
              upright
              share={minutes / most}
              thickness={22}
              color={index === WEEKS - 1 ? colors.accent : colors.warmDecor}
            />
            <Text variant="caption" centred maxFontSizeMultiplier={1.3}>
              {`${format(start, 'd')}\n${format(start, 'MMM')}`}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
