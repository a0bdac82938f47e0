export function extentOf(values) {
  let [least, most] = [Infinity, -Infinity];
  for (const value of values) {
    if (value < least) least = value;
    if (value > most) most = value;
  }
  return [least, most];
}

/** An SVG path through `[x, y]` pairs. */
export const linePath = (points) =>
  points.map(([x, y], index) => `${index ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`).join('');

/** The point `turn` of the way round a circle about the origin, clockwise from the top. */
export const onCircle = (radius, turn) => [
  radius * Math.sin(2 * Math.PI * turn),
  -radius * Math.cos(2 * Math.PI * turn),
];

export const arcPath = (radius, from, to) =>
  `M${onCircle(radius, from)}A${radius} ${radius} 0 ${Number(to - from > 0.5)} 1 ${onCircle(radius, to)}`;
