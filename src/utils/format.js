import { roundTo, unitOf } from '@wendwell/core';
import { format } from 'date-fns/format';

export const NO_VALUE = '–';

// Slower than this, a pace is hours per kilometre and tells nobody anything.
const SLOWEST_SHOWN_MPS = 0.3;

const twoDigits = (number) => String(number).padStart(2, '0');

export const formatDate = (instant) => format(new Date(instant), 'd MMM yyyy');
export const formatDayTime = (instant) => format(new Date(instant), 'EEE d MMM, HH:mm');
export const formatDateTime = (instant) => format(new Date(instant), 'd MMM yyyy, HH:mm');

export const plural = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

export const inWords = (parts) =>
  parts.length < 2 ? parts.join('') : `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`;

/** `7:05`, or `1:07:05` from an hour on. Rounded before it is split, so it never ends in `:60`. */
export function formatClock(seconds) {
  const whole = roundTo(seconds);
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
  return `${hours ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(whole % 60)}`;
}

export function formatMinutes(seconds) {
  const minutes = roundTo(seconds / 60);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

export function formatDistance(metres, prefs) {
  const { size, symbol, decimals } = unitOf('distance', prefs);
  return `${roundTo(metres / size, decimals).toFixed(decimals)} ${symbol}`;
}

export const formatKcal = (kcal) => (kcal == null ? NO_VALUE : `${roundTo(kcal)} kcal`);

export const rateName = (type) => (type === 'cycle' ? 'speed' : 'pace');

/** Pace on foot, and speed on a bike. */
export function formatRate(type, speedMps, prefs) {
  const { size, symbol } = unitOf('distance', prefs);
  if (!(speedMps >= SLOWEST_SHOWN_MPS)) return NO_VALUE;
  if (type !== 'cycle') return `${formatClock(size / speedMps)} /${symbol}`;
  return `${roundTo((speedMps * 3600) / size, 1).toFixed(1)} ${symbol === 'km' ? 'km/h' : 'mph'}`;
}
