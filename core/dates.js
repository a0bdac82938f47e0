import { lightFormat } from 'date-fns/lightFormat';

const partsOf = (calendarDate) => calendarDate.split('-').map(Number);

/** The local day of an instant, as `YYYY-MM-DD`. */
export const calendarDateOf = (instant) => lightFormat(new Date(instant), 'yyyy-MM-dd');

/**
 * Whole years from a `YYYY-MM-DD` birth date to the local day of `now`.
 * Comparing month and day makes 29 February count from 1 March in other years.
 */
export function ageOn(birthDate, now) {
  const [year, month, day] = partsOf(birthDate);
  const sinceBirthday = now.getMonth() + 1 - month || now.getDate() - day;
  return now.getFullYear() - year - (sinceBirthday < 0 ? 1 : 0);
}

/** The instant for a reading on a local date. An edited one keeps its time, and today's takes now. */
export function readingTimeFor(calendarDate, now, previous) {
  if (previous && calendarDateOf(previous) === calendarDate) return previous;
  if (calendarDateOf(now) === calendarDate) return now.toISOString();
  const [year, month, day] = partsOf(calendarDate);
  const [hours, minutes] = previous ? [new Date(previous).getHours(), new Date(previous).getMinutes()] : [12, 0];
  return new Date(year, month - 1, day, hours, minutes).toISOString();
}
