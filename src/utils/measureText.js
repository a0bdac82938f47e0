import { parseNumber, toFeetAndInches, toShown, toStored, unitOf } from '@wendwell/core';

/** The unit of each box that a measure is typed in. Only imperial height has two. */
export function boxesFor(measure, prefs) {
  const { symbol } = unitOf(measure, prefs);
  return measure === 'height' && symbol === 'in' ? ['ft', 'in'] : [symbol];
}

export function toBoxes(measure, value, prefs) {
  const boxes = boxesFor(measure, prefs);
  if (typeof value !== 'number') return boxes.map((_, index) => (index === 0 && value) || '');
  const shown = toShown(measure, value, prefs);
  return (boxes.length === 1 ? [shown] : Object.values(toFeetAndInches(shown))).map(String);
}

/** The stored value, or null when the boxes are empty. Text that is no number stays text, for the schema to refuse. */
export function readBoxes(measure, texts, prefs) {
  const numbers = texts.map(parseNumber);
  if (numbers.every((number) => number === null)) return null;
  const [first, inches] = numbers;
  // "5.4" in the feet box could mean 5 ft 4 in or 5 ft 4.8 in.
  const isUnclear =
    numbers.some(Number.isNaN) || (numbers.length === 2 && (first % 1 !== 0 || (first > 0 && inches >= 12)));
  return isUnclear ? texts.join(' ') : toStored(measure, numbers.length === 2 ? first * 12 + inches : first, prefs);
}
