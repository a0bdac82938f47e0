import { HIGHEST_SCORE, MOOD_BANDS } from '@wendwell/core';
import { TrendChart } from '../../components/charts/TrendChart/index.js';
import { Card, Segments, Text } from '../../components/index.js';
import { colors } from '../../constants/theme.js';
import { usePeriod } from '../../hooks/usePeriod.js';

const TICKS = [...MOOD_BANDS.map(({ from }) => from), HIGHEST_SCORE];
const FILLS = [colors.successFill, colors.note, colors.warningFill, colors.errorFill];
const SHADES = MOOD_BANDS.map(({ from }, index) => ({
  from,
  to: TICKS[index + 1],
  fill: FILLS[index],
}));
const KEY = MOOD_BANDS.slice(1)
  .map(({ band, from }) => `${band} from ${from}`)
  .join(', ');

export function MoodTrend({ moods }) {
  const [checks, period] = usePeriod('moods', moods);
  const points = checks.map(({ takenAt, score }) => ({ t: Date.parse(takenAt), value: score }));
  return (
    <Card icon="chart-line" title="Your trend" titleColor={colors.heading}>
      <TrendChart lines={[{ name: 'Score', points }]} unit={`of ${HIGHEST_SCORE}`} ticks={TICKS} bands={SHADES} />
      <Text variant="caption">{`Higher means harder: ${KEY}.`}</Text>
      <Segments {...period} />
    </Card>
  );
}
