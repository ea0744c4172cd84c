import { sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Drizzle's `inArray` spends a parameter on each value, and a statement has only 65,535. */
export function isAmong(column: SQLWrapper, values: readonly string[] | Placeholder): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

export function idsOf(records: readonly { id: string }[]): string[] {
  return records.map(({ id }) => id);
}
