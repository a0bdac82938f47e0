import { HIGHEST_SCORE, MOOD_BANDS } from '@wendwell/core';
import { TrendChart } from '../../components/charts/TrendChart/index.js';
import { Card, Segments, Text } from '../../components/index.js';
import { colors, faint, tones } from '../../constants/theme.js';
import { BANDS } from '../../content/mood.js';
import { usePeriod } from '../../hooks/usePeriod.js';

const TICKS = [...MOOD_BANDS.map(({ from }) => from), HIGHEST_SCORE];
const SHADES = MOOD_BANDS.map(({ band, from }, index) => ({
  from,
  to: TICKS[index + 1],
  fill: faint(tones[BANDS[band].tone].ink),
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
