import { columnOf, selectList, setList } from '../../database.js';

/**
 * The SQL for one synced collection. Every write takes the user's next number in the statement that
 * stores the row, so a reader who has seen number n has seen every change up to n.
 */
export function entryTable(table, fields) {
  const summary = selectList(['id', 'userId', 'seq', ...fields.filter((field) => field !== 'route')]);
  const whole = selectList(['id', 'userId', 'seq', ...fields]);
  const columns = fields.map(columnOf);
  const next = 'WITH next AS (UPDATE users SET last_seq = last_seq + 1 WHERE id = $1 RETURNING last_seq)';
  const isTheRow = 'user_id = $1 AND id = $2';

  const sql = {
    // PostgreSQL writes the whole reply: reading each value here, only to write it out again, takes twice as long.
    changes: `
      WITH page AS (
        SELECT id, seq, deleted, (SELECT row_to_json(item) FROM (SELECT ${summary}) item) AS item
        FROM ${table} WHERE user_id = $1 AND seq > $2 ORDER BY seq LIMIT $3
      )
      SELECT json_build_object(
        'items', coalesce(json_agg(item ORDER BY seq) FILTER (WHERE NOT deleted), '[]'),
        'deletedIds', coalesce(json_agg(id ORDER BY seq) FILTER (WHERE deleted), '[]'),
        'cursor', coalesce(max(seq), $2),
        'hasMore', count(*) = $3 AND max(seq) < (SELECT max(seq) FROM ${table} WHERE user_id = $1)
      )::text AS json FROM page`,
    find: `SELECT ${whole}, deleted FROM ${table} WHERE ${isTheRow}`,
    findSummary: `SELECT ${summary}, deleted FROM ${table} WHERE ${isTheRow}`,
    insert: `${next}
      INSERT INTO ${table} (user_id, id, seq, ${columns})
      SELECT $1, $2, last_seq, ${fields.map((_, index) => `$${index + 3}`)} FROM next
      ON CONFLICT (user_id, id) DO NOTHING RETURNING ${summary}`,
    update: `${next}
      UPDATE ${table} SET seq = last_seq, ${setList(fields, 3)} FROM next WHERE ${isTheRow} RETURNING ${summary}`,
    erase: `${next}
      INSERT INTO ${table} (user_id, id, seq, deleted) SELECT $1, $2, last_seq, true FROM next
      ON CONFLICT (user_id, id) DO UPDATE SET seq = excluded.seq, deleted = true, ${columns.map((column) => `${column} = NULL`)}
      WHERE NOT ${table}.deleted`,
  };

  const valuesOf = (userId, row) => [
    userId,
    row.id,
    ...fields.map((field) => (field === 'route' ? JSON.stringify(row.route) : row[field])),
  ];

  return {
    /** A page of changes, as JSON text. */
    changes: async (db, userId, { cursor, limit }) => (await db.one(sql.changes, [userId, cursor, limit])).json,
    find: (db, userId, id) => db.one(sql.find, [userId, id]),
    findSummary: (db, userId, id) => db.one(sql.findSummary, [userId, id]),
    /** Returns nothing when the id is taken. */
    insert: (db, userId, row) => db.one(sql.insert, valuesOf(userId, row)),
    update: (db, userId, row) => db.one(sql.update, valuesOf(userId, row)),
    erase: (db, userId, id) => db.run(sql.erase, [userId, id]),
  };
}
