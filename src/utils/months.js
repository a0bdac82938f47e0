/** Activities newest first, each local month led by a `{ month, count, distanceM, movingSec }` of its totals. */
export function withMonthTotals(activities) {
  const items = [];
  let totals = null;
  for (let index = activities.length - 1; index >= 0; index -= 1) {
    const activity = activities[index];
    if (!totals || activity.startedAt < totals.month) {
      const start = new Date(activity.startedAt);
      const month = new Date(start.getFullYear(), start.getMonth()).toISOString();
      totals = { id: month, month, count: 0, distanceM: 0, movingSec: 0 };
      items.push(totals);
    }
    totals.count += 1;
    totals.distanceM += activity.distanceM;
    totals.movingSec += activity.movingSec;
    items.push(activity);
  }
  return items;
}
