import { idField, LIMITS } from '@wendwell/core';
import { z } from 'zod';

/** A whole number in a query string. `?cursor=` counts as not given. */
function count(min, max, fallback, message) {
  const number = z.coerce.number(message).int(message).min(min, message).max(max, message);
  return z.preprocess((text) => text || undefined, number.default(fallback));
}

export const idParams = z.object({ id: idField });

export const pageQuery = z.object({
  cursor: count(0, Number.MAX_SAFE_INTEGER, 0, 'Pass the cursor of the last page.'),
  limit: count(1, LIMITS.pageRows, LIMITS.pageRows, `A page holds from 1 to ${LIMITS.pageRows} rows.`),
});

export const pageOf = (item) => z.object({ items: z.array(item), cursor: z.int(), hasMore: z.boolean() });

/** Runs `sql`, which takes the cursor as $1 and the limit as $2, and orders by `seq`. */
export async function readPage(db, sql, { cursor, limit }, ...values) {
  const rows = await db.all(sql, [cursor, limit + 1, ...values]);
  const items = rows.slice(0, limit);
  return { items, cursor: items.at(-1)?.seq ?? cursor, hasMore: rows.length > limit };
}
