import pg from 'pg';

const { DATE, INT8 } = pg.types.builtins;
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, (text) => text);
types.setTypeParser(INT8, Number);

const statementNames = new Map();

/** Naming a statement makes each connection parse and plan it once. SQL text is never built from input. */
function prepared(text, values) {
  if (!statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
  return { name: statementNames.get(text), text, values };
}

const queriesOn = (client) => ({
  all: async (text, values) => (await client.query(prepared(text, values))).rows,
  one: async (text, values) => (await client.query(prepared(text, values))).rows[0],
  run: async (text, values) => (await client.query(prepared(text, values))).rowCount,
});

export function openDatabase(connectionString, onIdleError) {
  const pool = new pg.Pool({
    connectionString,
    types,
    application_name: 'wendwell',
    connectionTimeoutMillis: 10_000,
    query_timeout: 30_000,
    keepAlive: true,
  });
  pool.on('error', onIdleError);
  // A connection cut while lent out also emits an error. Its query's rejection reports that.
  pool.on('connect', (client) => client.on('error', () => {}));

  async function transaction(work) {
    const client = await pool.connect();
    let broken;
    try {
      await client.query('BEGIN');
      const result = await work(queriesOn(client));
      await client.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch((failure) => (broken = failure));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  return { ...queriesOn(pool), transaction, pool };
}

export const columnOf = (field) => field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

const asInstant = (column) => `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** A select list that gives columns their API names. A field whose name ends in `At` is an ISO instant. */
export const selectList = (fields) =>
  fields
    .map((field) => `${field.endsWith('At') ? asInstant(columnOf(field)) : columnOf(field)} AS "${field}"`)
    .join(', ');

/** `a = $3, b = $4`, for fields whose values start at parameter `first`. */
export const setList = (fields, first) =>
  fields.map((field, index) => `${columnOf(field)} = $${first + index}`).join(', ');
