import { stretchesOf } from '@wendwell/core';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../../../constants/theme.js';
import { useSize } from '../../../hooks/useSize.js';
import { extentOf, linePath } from '../../../utils/plot.js';

const MARGIN = 24;
// Without a least span, the first few steps would fill the whole picture.
const LEAST_SPAN_M = 60;

function fitInto({ width, height }, outline) {
  const [west, east] = extentOf(outline.map(({ x }) => x));
  const [south, north] = extentOf(outline.map(({ y }) => y));
  const scale = Math.min(
    (width - 2 * MARGIN) / Math.max(east - west, LEAST_SPAN_M),
    (height - 2 * MARGIN) / Math.max(north - south, LEAST_SPAN_M),
  );
  return ({ x, y }) => [width / 2 + (x - (west + east) / 2) * scale, height / 2 - (y - (south + north) / 2) * scale];
}

/** The route on a blank ground, north up. The start is a ring and the end a dot, so both show on a loop. */
export function RouteSketch({ outline }) {
  const [size, onLayout] = useSize();
  const place = fitInto(size, outline);
  const [[startX, startY], [endX, endY]] = [outline[0], outline.at(-1)].map(place);
  const line = stretchesOf(outline)
    .map((stretch) => linePath(stretch.map(place)))
    .join('');
  return (
    <View style={StyleSheet.absoluteFill} onLayout={onLayout}>
      {size.width > 0 && (
        <Svg width={size.width} height={size.height}>
          <Path
            d={line}
            fill="none"
            stroke={colors.accent}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle cx={startX} cy={startY} r={9} fill={colors.card} stroke={colors.success} strokeWidth={4} />
          <Circle cx={endX} cy={endY} r={7} fill={colors.figure} stroke={colors.card} strokeWidth={2} />
        </Svg>
      )}
    </View>
  );
}
