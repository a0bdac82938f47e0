import { columnOf, selectList, setList } from '../../database.js';
import { readPage } from '../../paging.js';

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
    changes: `SELECT ${summary}, deleted FROM ${table} WHERE user_id = $3 AND seq > $1 ORDER BY seq LIMIT $2`,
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
    async changes(db, userId, query) {
      const { items: rows, cursor, hasMore } = await readPage(db, sql.changes, query, userId);
      const page = { items: [], deletedIds: [], cursor, hasMore };
      for (const { deleted, ...row } of rows) {
        if (deleted) page.deletedIds.push(row.id);
        else page.items.push(row);
      }
      return page;
    },
    find: (db, userId, id) => db.one(sql.find, [userId, id]),
    findSummary: (db, userId, id) => db.one(sql.findSummary, [userId, id]),
    /** Returns nothing when the id is taken. */
    insert: (db, userId, row) => db.one(sql.insert, valuesOf(userId, row)),
    update: (db, userId, row) => db.one(sql.update, valuesOf(userId, row)),
    erase: (db, userId, id) => db.run(sql.erase, [userId, id]),
  };
}
