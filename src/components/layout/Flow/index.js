import { Children, cloneElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { space } from '../../../constants/theme.js';
import { styles } from './styles.js';

export const Stack = ({ gap = 'md', fill, style, ...props }) => (
  <View style={[{ gap: space[gap] }, fill && styles.fill, style]} {...props} />
);

/** Side by side. With `spread` they go to the two ends, and wrap when they don't fit. */
export const Inline = ({ gap = 'sm', spread, style, ...props }) => (
  <View style={[styles.inline, spread && styles.spread, { columnGap: space[gap] }, style]} {...props} />
);

/** Equal columns of at least `least` points, which stack on a narrow phone or with large text. */
export function Columns({ least = 120, gap = 'sm', children }) {
  const { fontScale } = useWindowDimensions();
  const style = { flexGrow: 1, flexShrink: 1, flexBasis: least * Math.max(1, fontScale) };
  return (
    <View style={[styles.columns, { gap: space[gap] }]}>
      {Children.toArray(children).map((child) => cloneElement(child, { style }))}
    </View>
  );
}

/** Rows between hairlines. */
export const Divided = ({ children }) =>
  Children.toArray(children).map((child) => (
    <View key={child.key} style={styles.divided}>
      {child}
    </View>
  ));
