import { View } from 'react-native';
import { colors } from '../../../constants/theme.js';
import { useSize } from '../../../hooks/useSize.js';
import { formatDate } from '../../../utils/format.js';
import { extentOf } from '../../../utils/plot.js';
import { Dot, Inline, Stack, Text } from '../../index.js';
import { Plot } from './Plot.js';
import { styles } from './styles.js';

function summaryOf({ name, points }, unit) {
  const [least, most] = extentOf(points.map(({ value }) => value));
  return `${name}: latest ${points.at(-1).value} ${unit}${points.length > 1 ? `, lowest ${least}, highest ${most}` : ''}`;
}

/** Lines of `{ name, color, points: [{ t, value }] }`, oldest point first, with their values in words below. */
export function TrendChart({ lines, unit, ...marks }) {
  const [size, onLayout] = useSize();
  const { points } = lines[0];
  if (points.length === 0)
    return (
      <Text centred style={styles.empty}>
        Nothing recorded in this period.
      </Text>
    );

  const colored = lines.map((line) => ({ color: colors.warm, ...line }));
  return (
    <Stack gap="xs">
      <View
        role="img"
        accessible
        aria-label={`Chart from ${formatDate(points[0].t)} to ${formatDate(points.at(-1).t)}`}
        style={styles.plot}
        onLayout={onLayout}
      >
        {size.width > 0 && <Plot size={size} lines={colored} {...marks} />}
      </View>
      {colored.map((line) => (
        <Inline key={line.name}>
          <Dot color={line.color} />
          <Text variant="subtitle">{summaryOf(line, unit)}</Text>
        </Inline>
      ))}
    </Stack>
  );
}
