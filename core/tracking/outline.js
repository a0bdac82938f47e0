import simplify from 'simplify-js';
import { offsetFrom } from './geo.js';

const LIVE_POINTS = 300;

/** The route's stretches. Nothing is drawn between one and the next. */
export function stretchesOf(route) {
  const stretches = [];
  for (const point of route) {
    if (point.gap || stretches.length === 0) stretches.push([]);
    stretches.at(-1).push(point);
  }
  return stretches;
}

/** Drops the points that matter least to the shape, until `most` or only the stretches' ends are left. */
function thin(outline, most) {
  let stretches = stretchesOf(outline);
  const count = () => stretches.reduce((sum, stretch) => sum + stretch.length, 0);
  for (let metres = 1; count() > most + 2 * (stretches.length - 1); metres *= 1.5) {
    stretches = stretches.map((stretch) => simplify(stretch, metres, true));
  }
  return stretches.flat();
}

/**
 * Adds points to an outline: a route thinned for drawing, so that hour six draws as fast as minute
 * ten. Its points also have `x` and `y`, in metres east and north of the first.
 */
export function extendOutline(outline, points, most = LIVE_POINTS) {
  if (points.length === 0) return outline;
  const origin = outline[0] ?? points[0];
  const longer = outline.concat(
    points.map((point) => {
      const { east, north } = offsetFrom(origin, point);
      return { lat: point.lat, lng: point.lng, gap: point.gap, x: east, y: north };
    }),
  );
  return longer.length > most ? thin(longer, most * 0.75) : longer;
}
