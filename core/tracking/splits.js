// A last split shorter than this share of a whole one has too few points for a true pace.
const SHORTEST_SHARE = 0.05;

/** Moving time for each `metres` of a route, from the running totals on its points. The last may be shorter. */
export function splitsOf(route, metres) {
  const splits = [];
  let previous = { distanceM: 0, movingSec: 0 };
  let mark = previous;
  const markAt = (next) => {
    splits.push({ distanceM: next.distanceM - mark.distanceM, movingSec: next.movingSec - mark.movingSec });
    mark = next;
  };

  for (const point of route) {
    if (!(point.distanceM > previous.distanceM && point.movingSec >= previous.movingSec)) continue;
    const secondsPerMetre = (point.movingSec - previous.movingSec) / (point.distanceM - previous.distanceM);
    for (let distanceM = mark.distanceM + metres; distanceM <= point.distanceM; distanceM += metres) {
      markAt({ distanceM, movingSec: previous.movingSec + (distanceM - previous.distanceM) * secondsPerMetre });
    }
    previous = point;
  }
  if (previous.distanceM - mark.distanceM >= metres * SHORTEST_SHARE) markAt(previous);
  return splits;
}
