import { addWeeks } from 'date-fns/addWeeks';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { roundTo } from '../numbers.js';

const FIRST_TARGET = { sedentary: 60, light: 90 };
const WEEKLY_RISE = 15;
const WEEKS_REMEMBERED = 4;

/** Moving minutes in each of the last `count` local weeks from Monday. This week comes last. */
export function minutesByWeek(activities, now, count) {
  const monday = startOfISOWeek(now);
  const starts = Array.from({ length: count + 1 }, (_, index) => +addWeeks(monday, index + 1 - count));
  const seconds = Array(count).fill(0);
  for (const { startedAt, movingSec } of activities) {
    const time = Date.parse(startedAt);
    if (time >= starts[0] && time < starts[count]) seconds[starts.findLastIndex((start) => start <= time)] += movingSec;
  }
  return seconds.map((sum, index) => ({ start: starts[index], minutes: roundTo(sum / 60) }));
}

/** This week's target grows from what was really tracked, and never passes the plan. */
export function thisWeek(person, weeklyMinutes, activities, now) {
  const weeks = minutesByWeek(activities, now, WEEKS_REMEMBERED + 1).map(({ minutes }) => minutes);
  const doneMinutes = weeks.pop();
  const wanted = Math.max(FIRST_TARGET[person.activityLevel] ?? weeklyMinutes, Math.max(...weeks) + WEEKLY_RISE);
  return { targetMinutes: Math.min(wanted, weeklyMinutes), doneMinutes };
}
