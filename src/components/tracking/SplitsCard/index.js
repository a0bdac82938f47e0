import { splitsOf, unitOf } from '@wendwell/core';
import { useMemo } from 'react';
import { colors } from '../../../constants/theme.js';
import { useProfile } from '../../../stores/records.js';
import { formatDistance, formatRate } from '../../../utils/format.js';
import { Bar, Card, Inline, Stack, Text } from '../../index.js';

export function SplitsCard({ type, route }) {
  const profile = useProfile();
  const { size, symbol } = unitOf('distance', profile);
  const splits = useMemo(() => splitsOf(route, size), [route, size]);
  if (splits.length === 0) return null;

  const speeds = splits.map(({ distanceM, movingSec }) => distanceM / Math.max(movingSec, 1));
  const fastest = Math.max(...speeds);
  const nameOf = ({ distanceM }, index) =>
    distanceM < size - 1
      ? `Last ${formatDistance(distanceM, profile)}`
      : `${symbol === 'km' ? 'Kilometre' : 'Mile'} ${index + 1}`;
  return (
    <Card
      icon="chart-gantt"
      title="Splits"
      titleColor={colors.heading}
      aside={<Text variant="caption">A longer bar is faster</Text>}
    >
      {splits.map((split, index) => (
        <Stack key={index} gap="xs">
          <Inline spread>
            <Text>{nameOf(split, index)}</Text>
            <Text variant="strong">{formatRate(type, speeds[index], profile)}</Text>
          </Inline>
          <Bar share={speeds[index] / fastest} color={colors.warmDecor} />
        </Stack>
      ))}
    </Card>
  );
}
