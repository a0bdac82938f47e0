import { moveBy } from '@wendwell/core';

const CENTRE = { lat: 51.5313, lng: -0.1569 };

function shapeAt(angle) {
  const radius = 300 + 55 * Math.sin(3 * angle) + 28 * Math.cos(5 * angle);
  return { east: 1.5 * radius * Math.cos(angle), north: 0.8 * radius * Math.sin(angle) };
}

/** The angle at each whole metre of the way round. */
const ANGLES = [0];
while (ANGLES.at(-1) < 2 * Math.PI) {
  const [here, ahead] = [shapeAt(ANGLES.at(-1)), shapeAt(ANGLES.at(-1) + 0.002)];
  ANGLES.push(ANGLES.at(-1) + 0.002 / Math.hypot(ahead.east - here.east, ahead.north - here.north));
}

/** The position `metres` along a made-up loop in a park. */
export function parkLoopAt(metres) {
  const along = metres % (ANGLES.length - 1);
  const [from, to] = ANGLES.slice(Math.floor(along), Math.floor(along) + 2);
  return moveBy(CENTRE, shapeAt(from + (to - from) * (along % 1)));
}
