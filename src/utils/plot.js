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

/** Three to six round values that span from `least` to `most`. */
export function roundTicks(least, most) {
  const span = Math.max(most - least, 2);
  const magnitude = 10 ** Math.floor(Math.log10(span / 4));
  const step = [1, 2, 5, 10].map((factor) => factor * magnitude).find((size) => size >= span / 4);
  const middle = (least + most) / 2;
  const [first, last] = [Math.floor((middle - span / 2) / step), Math.ceil((middle + span / 2) / step)];
  return Array.from({ length: last - first + 1 }, (_, index) => (first + index) * step);
}

/** Keeps the lowest and highest `{ t, value }` of each slice of time, so that years draw fast and no peak is lost. */
export function thinSeries(points, slices) {
  if (points.length <= 2 * slices) return points;
  const sliceMs = (points.at(-1).t - points[0].t) / slices || 1;
  const extremes = [];
  for (const point of points) {
    const pair = (extremes[Math.floor((point.t - points[0].t) / sliceMs)] ??= [point, point]);
    if (point.value < pair[0].value) pair[0] = point;
    if (point.value > pair[1].value) pair[1] = point;
  }
  return [...new Set([points[0], ...extremes.flat(), points.at(-1)])].sort((a, b) => a.t - b.t);
}
