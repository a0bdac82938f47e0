import { BMI_BANDS } from '@wendwell/core';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Text } from '../../components/index.js';
import { colors } from '../../constants/theme.js';
import { arcPath, onCircle } from '../../utils/plot.js';
import { styles } from './styles.js';

const [LOWEST, HIGHEST] = [14, 40];
const RADIUS = 78;
const GAP = 0.004;
const BAND_COLORS = { under: colors.tile, normal: colors.coolDecor, over: colors.warmDecor, obese: colors.warm };

/** From a quarter turn left of the top to a quarter turn right. */
const turnOf = (bmi) => (Math.min(Math.max(bmi, LOWEST), HIGHEST) - LOWEST) / (HIGHEST - LOWEST) / 2 - 0.25;

export function BmiGauge({ bmi, plain }) {
  const [x, y] = onCircle(RADIUS, turnOf(bmi));
  return (
    <View role="img" accessible aria-label={`BMI ${bmi.toFixed(1)}`} style={styles.gauge}>
      <Svg width={184} height={104} viewBox="-92 -92 184 104">
        {BMI_BANDS.map(({ category, below }, index) => (
          <Path
            key={category}
            d={arcPath(RADIUS, turnOf(BMI_BANDS[index - 1]?.below ?? 0) + GAP, turnOf(below) - GAP)}
            fill="none"
            stroke={plain ? colors.tile : BAND_COLORS[category]}
            strokeWidth={14}
          />
        ))}
        <Circle cx={x} cy={y} r={9} fill={colors.card} stroke={colors.figure} strokeWidth={4} />
      </Svg>
      <Text variant="lead" maxFontSizeMultiplier={1.4} style={styles.gaugeFigure}>
        {bmi.toFixed(1)}
      </Text>
    </View>
  );
}
