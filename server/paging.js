import { LIMITS } from '@wendwell/core';
import { z } from 'zod';

/** A whole number in a query string. `?cursor=` counts as not given. */
function count(min, max, fallback, message) {
  const number = z.coerce.number(message).int(message).min(min, message).max(max, message);
  return z.preprocess((text) => text || undefined, number.default(fallback));
}

export const pageQuery = z.object({
  cursor: count(0, Number.MAX_SAFE_INTEGER, 0, 'Pass the cursor of the last page.'),
  limit: count(1, LIMITS.pageRows, LIMITS.pageRows, `A page holds from 1 to ${LIMITS.pageRows} rows.`),
});

export const pageOf = (item) => z.object({ items: z.array(item), cursor: z.int(), hasMore: z.boolean() });
