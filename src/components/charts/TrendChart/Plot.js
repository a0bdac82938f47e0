import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { colors, faint } from '../../../constants/theme.js';
import { formatDate } from '../../../utils/format.js';
import { extentOf, linePath, roundTicks, thinSeries } from '../../../utils/plot.js';
import { Text } from '../../index.js';
import { EDGE, styles } from './styles.js';

const SLICES = 60;
const MOST_DOTS = 26;

const Label = (props) => <Text variant="caption" allowFontScaling={false} {...props} />;

/** `bands`, `{ from, to, fill }`, shade the ground. `target` is a value to mark with a dashed line. */
export function Plot({ size: { width, height }, lines, ticks: givenTicks, bands = [], target }) {
  const series = lines.map(({ points }) => thinSeries(points, SLICES));
  const ticks = givenTicks ?? roundTicks(...extentOf([...series.flat().map(({ value }) => value), target]));
  const [from, to] = [series[0][0].t, series[0].at(-1).t];
  const floor = height - EDGE.bottom;

  const x = (t) =>
    EDGE.left + EDGE.inset + (to > from ? (t - from) / (to - from) : 0.5) * (width - EDGE.left - 2 * EDGE.inset);
  const y = (value) => floor - ((value - ticks[0]) / (ticks.at(-1) - ticks[0])) * (floor - EDGE.inset);
  const across = (value) => ({ x1: EDGE.left, x2: width, y1: y(value), y2: y(value) });
  const dates = [...new Set([from, (from + to) / 2, to].map(formatDate))];

  return (
    <>
      <Svg width={width} height={height}>
        {bands.map((band) => (
          <Rect
            key={band.from}
            x={EDGE.left}
            y={y(band.to)}
            width={width - EDGE.left}
            height={y(band.from) - y(band.to)}
            fill={band.fill}
          />
        ))}
        {ticks.map((tick) => (
          <Line key={tick} {...across(tick)} stroke={colors.hairline} />
        ))}
        {target !== undefined && (
          <Line {...across(target)} stroke={colors.heading} strokeWidth={2} strokeDasharray="6 5" />
        )}
        {lines.map(({ name, color }, index) => {
          const placed = series[index].map(({ t, value }) => [x(t), y(value)]);
          return (
            <G key={name}>
              {lines.length === 1 && bands.length === 0 && (
                <Path d={linePath([[x(from), floor], ...placed, [x(to), floor]])} fill={faint(color)} />
              )}
              <Path
                d={linePath(placed)}
                fill="none"
                stroke={color}
                strokeWidth={placed.length > SLICES ? 2 : 3}
                strokeLinejoin="round"
              />
              {(placed.length > MOST_DOTS ? placed.slice(-1) : placed).map(([cx, cy], dot) => (
                <Circle key={dot} cx={cx} cy={cy} r={4} fill={colors.card} stroke={color} strokeWidth={2.5} />
              ))}
            </G>
          );
        })}
      </Svg>
      {ticks.map((tick) => (
        <Label key={tick} style={[styles.tick, { top: y(tick) }]}>
          {tick}
        </Label>
      ))}
      <View style={[styles.dates, dates.length === 1 && styles.oneDate]}>
        {dates.map((date) => (
          <Label key={date}>{date}</Label>
        ))}
      </View>
    </>
  );
}
