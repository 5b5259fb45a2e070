import { DrizzleQueryError, sql, type Column, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import pg from 'pg';
import type { Database } from './client.ts';

/** For a statement that always yields a row, such as an insert with `returning`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected one row, but the query returned none');
  return row;
}

export function isUniqueViolation(error: unknown): boolean {
  return (
    error instanceof DrizzleQueryError &&
    error.cause instanceof pg.DatabaseError &&
    error.cause.code === '23505'
  );
}

/** Like `inArray`, with one parameter for any number of values. */
export function isAnyOf(column: Column, values: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/**
 * For long lists, where Drizzle's mapping of each value costs more than the query. Values arrive as
 * the driver parses them, so `columns` must hold no timestamp or bigint.
 */
export async function selectPlainRows<Columns extends Record<string, Column | SQL>>(
  db: Database,
  columns: Columns,
  clauses: SQL,
): Promise<SelectResultFields<Columns>[]> {
  const selection = Object.entries(columns).map(
    ([key, column]) => sql`${column} as ${sql.identifier(key)}`,
  );
  const { rows } = await db.execute(sql`select ${sql.join(selection, sql`, `)} ${clauses}`);
  return rows as SelectResultFields<Columns>[];
}

/** A timestamp column as ISO 8601 text in UTC. */
export function formatInstant<InstantColumn extends Column>(column: InstantColumn) {
  type Text = InstantColumn['_']['notNull'] extends true ? string : string | null;
  return sql<Text>`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

// The batch writes send all rows as one JSON parameter. Every row must have the first row's keys.
function createRecordSet(table: PgTable, rows: object[]) {
  const keyPairs = Object.keys(rows[0] ?? {}).map((key) => [key, toSnakeCase(key)] as const);
  const columnNames = keyPairs.map(([, columnName]) => columnName);
  const records = rows.map((row) =>
    Object.fromEntries<unknown>(keyPairs.map(([key, name]) => [name, Reflect.get(row, key)])),
  );
  return {
    columns: sql.join(columnNames.map(sql.identifier), sql`, `),
    sourceColumns: sql.join(
      columnNames.map((name) => sql`source.${sql.identifier(name)}`),
      sql`, `,
    ),
    source: sql`json_populate_recordset(null::${table}, ${JSON.stringify(records)}) as source`,
  };
}

export async function insertRows<Table extends PgTable>(
  db: Database,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  if (rows.length === 0) return;
  const { columns, source } = createRecordSet(table, rows);
  await db.execute(sql`insert into ${table} (${columns}) select ${columns} from ${source}`);
}

/** Writes different values to many rows, matched by `id`, in one statement. */
export async function updateRows<Table extends PgTable & { id: Column }>(
  db: Database,
  table: Table,
  rows: (Partial<Table['$inferSelect']> & { id: string })[],
): Promise<void> {
  if (rows.length === 0) return;
  const { columns, sourceColumns, source } = createRecordSet(table, rows);
  await db.execute(
    sql`update ${table} set (${columns}) = row(${sourceColumns}) from ${source} where ${table.id} = source.id`,
  );
}
