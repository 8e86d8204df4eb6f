// Matches a column against one parameter that holds a JSON array, however long the array is.
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

// Keeps a statement well under SQLite's limit of 32,766 parameters.
const ROWS_PER_STATEMENT = 200;

/**
 * Inserts `rows`, or updates those whose primary key exists. Each row maps the same column names
 * to values. `table` and the column names come from source code; values are always parameters.
 */
export async function upsertRows(connection, table, rows) {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  const rowPlaceholder = `(${columns.map(() => '?').join(', ')})`;
  const assignments = columns.map((column) => `${column} = excluded.${column}`).join(', ');
  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STATEMENT) {
    const batch = rows.slice(startIndex, startIndex + ROWS_PER_STATEMENT);
    await connection.runAsync(
      `INSERT INTO ${table} (${columns.join(', ')})
       VALUES ${batch.map(() => rowPlaceholder).join(', ')}
       ON CONFLICT DO UPDATE SET ${assignments}`,
      batch.flatMap((row) => Object.values(row)),
    );
  }
}
