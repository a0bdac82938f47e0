import { COLLECTIONS } from '@wendwell/core';

/**
 * What a page sees: the server's rows with the unsent writes laid over them, oldest first.
 * Such a row has `unsent: true`, and `failure` if the server refused it.
 */
export function overlay(collection, rows, outboxItems) {
  const byId = new Map(rows.map((row) => [row.id, row]));
  for (const { id, op, body, before, failure } of outboxItems.filter((item) => item.collection === collection)) {
    const row = byId.get(id) ?? before;
    // Deleting first also moves the row to the end, so that the last saved wins a tie.
    byId.delete(id);
    if (op !== 'delete' || (failure && row))
      byId.set(id, { ...row, ...body, unsent: true, failure: failure ?? row?.failure });
  }
  // Times are all in UTC, so their text sorts as they do.
  const { timeField } = COLLECTIONS[collection];
  return [...byId.values()].sort((a, b) => (a[timeField] < b[timeField] ? -1 : Number(a[timeField] > b[timeField])));
}
