const DAY_MS = 86_400_000;

// No two in a row, and between them any three neighbours in a list cover the week.
const ROTA_DAYS = [0, 2, 4];

/** The local calendar day, counted from Monday 5 January 1970. */
export const dayOf = (now) => Date.UTC(now.getFullYear(), now.getMonth(), now.getDate() - 4) / DAY_MS;

/** 0 is Monday. */
export const weekdayOf = (day) => ((day % 7) + 7) % 7;

/** Each place in a slot's list has three weekdays, which varies a week with no need to plan all of it. */
export const isOnRota = (place, day) => ROTA_DAYS.includes(weekdayOf(day + place));

/** A number from 0 to 1 that is fixed for a dish on a day, so that one week differs from the next. */
export function luckOf(id, day) {
  let hash = day;
  for (let at = 0; at < id.length; at++) {
    hash = Math.imul(hash ^ id.charCodeAt(at), 0x9e3779b1);
    hash ^= hash >>> 15;
  }
  return (hash >>> 0) / 2 ** 32;
}
