import { randomUUID } from 'node:crypto';
import { changeStatus, recordFixes, roundTo, startSession, toActivity } from '@wendwell/core';
import { set, subDays } from 'date-fns';
import { parkLoopAt } from './parkLoop.js';

/** From -1 to 1, the same on every run. */
const wobble = (seed) => Math.sin(seed * seed * 12.9898);

const daysAgo = (days, hours) => set(subDays(new Date(), days), { hours, minutes: 25 + roundTo(20 * wobble(days)) });

/** A session on the park loop, measured as the app would measure it. */
function sampleActivity({ type = 'walk', start, seconds, speedMps }) {
  const session = startSession(randomUUID(), type, start);
  const fixes = Array.from({ length: seconds / 2 + 1 }, (_, index) => {
    const metres = speedMps * (2 * index + 12 * Math.sin(index / 140));
    return { ...parkLoopAt(metres), t: +start + index * 2000, acc: 6, speed: null };
  });
  const end = fixes.at(-1).t;
  const route = [...recordFixes(session, fixes), ...changeStatus(session, 'stopped', end)];
  return { ...toActivity(session, 74, end), route };
}

function metricOn(day) {
  const trend = Math.min(day, 150) / 150;
  return {
    id: randomUUID(),
    recordedAt: daysAgo(day, 7).toISOString(),
    weightKg: roundTo(73 + 4 * trend + 0.3 * wobble(day), 1),
    systolic: roundTo(131 + 14 * trend + 5 * wobble(day + 1)),
    diastolic: roundTo(82 + 8 * trend + 3 * wobble(day + 2)),
    restingHr: roundTo(70 + 4 * wobble(day + 3)),
    ...(day % 3 === 1 && { bloodSugarMgDl: roundTo(97 + 6 * wobble(day + 4)), bloodSugarType: 'fasting' }),
  };
}

function activityOn(day) {
  const type = day % 5 === 0 ? 'cycle' : 'walk';
  const minutes = roundTo(32 - Math.min(day, 150) / 12 + 6 * wobble(day));
  return sampleActivity({
    type,
    start: daysAgo(day, 17),
    seconds: minutes * 60,
    speedMps: (type === 'cycle' ? 4 : 1.3) + 0.1 * wobble(day + 5),
  });
}

function moodOn(day) {
  const answerTo = (question) => Math.max(0, roundTo(0.5 + Math.min(day, 150) / 120 + 0.8 * wobble(day + question)));
  return {
    id: randomUUID(),
    takenAt: daysAgo(day, 20).toISOString(),
    answers: [...[1, 2, 3, 4, 5, 6].map(answerTo), 0],
  };
}

/** Made-up entries for the `days` before today, by collection. */
export function sampleHistory(days) {
  const every = (step) => Array.from({ length: Math.ceil(days / step) }, (_, index) => 1 + index * step).reverse();
  return { metrics: every(4).map(metricOn), activities: every(3).map(activityOn), moods: every(14).map(moodOn) };
}
