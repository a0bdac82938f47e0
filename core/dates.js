/**
 * Whole years from a `YYYY-MM-DD` birth date to the local day of `now`.
 * Comparing month and day makes 29 February count from 1 March in other years.
 */
export function ageOn(birthDate, now) {
  const [year, month, day] = birthDate.split('-').map(Number);
  const sinceBirthday = now.getMonth() + 1 - month || now.getDate() - day;
  return now.getFullYear() - year - (sinceBirthday < 0 ? 1 : 0);
}
