const EQUATOR_RADIUS_M = 6_378_137;
const ECCENTRICITY_SQUARED = 0.00669438;
const RADIANS = Math.PI / 180;

/** The length of a degree at a latitude on the WGS 84 ellipsoid. A sphere is up to 0.5% off. */
function metresPerDegree(lat) {
  const squash = 1 - ECCENTRICITY_SQUARED * Math.sin(lat * RADIANS) ** 2;
  const across = (EQUATOR_RADIUS_M * RADIANS) / Math.sqrt(squash);
  return { east: across * Math.cos(lat * RADIANS), north: (across * (1 - ECCENTRICITY_SQUARED)) / squash };
}

const wrapLongitude = (degrees) => degrees - 360 * Math.round(degrees / 360);

/** Metres east and north from `origin` to `point`, the short way across the date line. */
export function offsetFrom(origin, point) {
  const scale = metresPerDegree((origin.lat + point.lat) / 2);
  return { east: wrapLongitude(point.lng - origin.lng) * scale.east, north: (point.lat - origin.lat) * scale.north };
}

export function moveBy(origin, { east = 0, north = 0 }) {
  const scale = metresPerDegree(origin.lat);
  return { lat: origin.lat + north / scale.north, lng: wrapLongitude(origin.lng + east / scale.east) };
}

export function metresBetween(from, to) {
  const { east, north } = offsetFrom(from, to);
  return Math.hypot(east, north);
}
