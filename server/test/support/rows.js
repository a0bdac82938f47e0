import { randomUUID } from 'node:crypto';

export const aMetric = (changes) => ({
  id: randomUUID(),
  recordedAt: '2026-03-20T18:40:00.000Z',
  weightKg: 70,
  ...changes,
});

export const aRoute = (points) =>
  Array.from({ length: points }, (_, index) => ({
    lat: 51.5 + index / 70_001,
    lng: -0.15 + index / 90_001,
    t: 1774000000000 + index * 2000,
    acc: 4.123456789,
    speed: 5.123456789,
  }));

export const anActivity = (changes) => ({
  id: randomUUID(),
  type: 'walk',
  startedAt: '2026-03-20T09:00:00.000Z',
  endedAt: '2026-03-20T09:30:00.000Z',
  movingSec: 1700,
  distanceM: 2380,
  kcal: 116,
  avgSpeedMps: 1.4,
  route: aRoute(3),
  ...changes,
});

export const aMood = (changes) => ({
  id: randomUUID(),
  takenAt: '2026-03-20T20:00:00.000Z',
  answers: [1, 0, 2, 1, 0, 1, 0],
  ...changes,
});

export const anArticle = (changes) => ({
  title: 'Take the stairs',
  category: 'exercise',
  body: 'One flight is a start.',
  ...changes,
});

/** For each synced collection, a valid row and a valid edit. */
export const SAMPLES = {
  metrics: { row: aMetric, edit: { weightKg: 71.5 } },
  activities: { row: anActivity, edit: { type: 'run' } },
  moods: { row: aMood, edit: { answers: [3, 3, 3, 3, 3, 3, 3] } },
};
