import { calendarDateOf, METRIC_MEASURES, VITAL_SIGNS } from '@wendwell/core';
import { useState } from 'react';
import { useDevice } from '../../stores/provider.js';
import { useRecordActions } from '../../stores/records.js';
import { changesBetween } from '../../utils/changes.js';

const pick = (values, test) => Object.fromEntries(Object.entries(values).filter(([field]) => test(field)));
const isEmpty = (values) => Object.keys(values).length === 0;

/** Returns the function that saves the form, and resolves to the reading as it was entered. */
export function useSaveEntry(entry, opened) {
  const { clock, newId } = useDevice();
  const { create, edit } = useRecordActions();
  const [idsByValues] = useState(() => new Map());

  // A save that seemed to fail may have reached the server, which would ignore other values under the same id.
  async function saveNew({ recordedAt, ...values }) {
    const key = JSON.stringify([calendarDateOf(recordedAt), values]);
    if (!idsByValues.has(key)) idsByValues.set(key, newId());
    const reading = { id: idsByValues.get(key), recordedAt, ...values };
    await create('metrics', reading);
    return reading;
  }

  // A vital sign added to today's entry becomes an entry of its own. Under the old time, it could
  // pass for an outdated reading and leave today's advice unchanged.
  async function saveChanges(values) {
    const now = clock.now().toISOString();
    const isToday = calendarDateOf(values.recordedAt) === calendarDateOf(now);
    const isFresh = (field) => isToday && opened[field] == null && [...VITAL_SIGNS, 'bloodSugarType'].includes(field);
    const changes = changesBetween(opened, values);
    const [fresh, corrections] = [pick(changes, isFresh), pick(changes, (field) => !isFresh(field))];
    const isAllFresh = Object.keys(METRIC_MEASURES).every((field) => values[field] === null || isFresh(field));

    if (isAllFresh) {
      await edit('metrics', entry, { ...changes, recordedAt: now });
      return { ...values, recordedAt: now };
    }
    const added = !isEmpty(fresh) && (await saveNew({ ...fresh, recordedAt: now }));
    if (!isEmpty(corrections) || entry.failure) await edit('metrics', entry, corrections);
    return { ...values, id: entry.id, ...added };
  }

  return entry ? saveChanges : saveNew;
}
