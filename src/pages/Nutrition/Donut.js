import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useEntrance } from '../../hooks/useEntrance.js';
import { arcPath } from '../../utils/plot.js';
import { styles } from './styles.js';

const GAP = 0.003;

/** `slices` are `{ color, share }`. The children stand in the middle. */
export function Donut({ slices, children }) {
  const entrance = useEntrance();
  const [drawn, setDrawn] = useState(0);
  useEffect(() => {
    const listener = entrance.addListener(({ value }) => setDrawn(value));
    return () => entrance.removeListener(listener);
  }, [entrance]);

  const edgeOf = (count) => slices.slice(0, count).reduce((sum, { share }) => sum + share, 0);
  return (
    <View aria-hidden style={styles.donut}>
      <Svg width={160} height={160} viewBox="-80 -80 160 160" style={styles.ring}>
        {slices.map(({ color }, index) => {
          const [from, to] = [edgeOf(index) + GAP, Math.min(edgeOf(index + 1) - GAP, drawn)];
          return (
            to > from && <Path key={color} d={arcPath(64, from, to)} fill="none" stroke={color} strokeWidth={32} />
          );
        })}
      </Svg>
      {children}
    </View>
  );
}
