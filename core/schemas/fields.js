import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import { calendarDateOf } from '../dates.js';
import { MEASURES, rangeMessage } from '../units.js';

// A schema that depends on the date is a function of a clock: `{ now: () => Date }`.

export const idField = z.guid('Not a valid id.').toLowerCase();

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Trimmed text of at most `max` characters. With `whenEmpty`, it is required. */
export const textField = (max, whenEmpty) =>
  z
    .string(whenEmpty ?? 'Enter text.')
    .trim()
    .min(whenEmpty ? 1 : 0, whenEmpty)
    .max(max, `Use at most ${max} characters.`)
    .refine((text) => !UNSTORABLE.test(text), 'Remove the character that is not text.');

/** Digits as text, so that leading zeros stay. The spaces and dashes that people group them with go. */
export const digitsField = (least, most, message) =>
  z
    .string(message)
    .overwrite((text) => text.normalize('NFKC').replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${least},${most}}$`), message);

/** A list that is refused at its length or at its first bad item, without an issue being built for every one. */
export const listField = (item, most, tooLong) =>
  z.preprocess((list, context) => {
    if (!Array.isArray(list)) return list;
    if (list.length > most) return context.addIssue(tooLong);
    const firstBad = list.findIndex((each) => !item.safeParse(each).success);
    return firstBad < 0 ? list : [list[firstBad]];
  }, z.array(item));

export function measureField(measure) {
  const { min, max, whole } = MEASURES[measure];
  const error = ({ input }) => (input == null ? 'Enter a value.' : 'Enter one number, with no unit.');
  const inRange = z.number({ error }).min(min, rangeMessage(measure)).max(max, rangeMessage(measure));
  return whole ? inRange.int('Enter a whole number.') : inRange;
}

const NO_SUCH_DATE = 'Enter a real date, with a four-digit year.';
const TOO_EARLY = 'Enter a date from 1900 on.';
const TOO_LATE = 'The date can’t be in the future.';

/** A calendar date from 1900 to the local today. */
export const pastDateField = (clock) =>
  z.iso
    .date({
      abort: true,
      error: ({ input }) =>
        typeof input === 'string' && /^[^-]+$/.test(input) ? 'Give the date as YYYY-MM-DD.' : NO_SUCH_DATE,
    })
    .refine((date) => date >= '1900', TOO_EARLY)
    .refine((date) => date <= calendarDateOf(clock.now()), TOO_LATE);

/** An instant from 1900 to a day ahead, which allows for a fast clock. Comes out in UTC. */
export const instantField = (clock) =>
  z.iso
    .datetime({ offset: true, abort: true, error: 'Enter a valid date and time.' })
    .refine((text) => Date.parse(text) >= Date.UTC(1900, 0), TOO_EARLY)
    .refine((text) => Date.parse(text) - clock.now() <= millisecondsInDay, TOO_LATE)
    .overwrite((text) => new Date(text).toISOString());

/** When a reading was taken. One from a fast clock becomes now, so that it can't hide later ones. */
export const readingTimeField = (clock) =>
  instantField(clock).overwrite((text) => new Date(Math.min(Date.parse(text), clock.now())).toISOString());

/** A zod check from a rule that returns `{ field: message }` for whatever it refuses. */
export const checkFields = (rule) => (value, context) => {
  for (const [field, message] of Object.entries(rule(value) ?? {})) {
    context.addIssue({ code: 'custom', path: [field], message });
  }
};

/** The first message for each top-level field of a zod error. */
export function messagesByField(error) {
  const fields = {};
  for (const { path, message } of error.issues) fields[path[0] ?? 'body'] ??= message;
  return fields;
}
