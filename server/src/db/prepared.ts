import type { Queries } from './database';

const statementsByConnection = new WeakMap<Queries, Map<string, unknown>>();

/**
 * For a statement that a crowd runs. Drizzle writes its SQL and PostgreSQL plans it once for each connection,
 * which otherwise costs more than running it. So whatever varies must be a `sql.placeholder` or part of the name.
 */
export function prepared<Statement>(
  db: Queries,
  name: string,
  build: () => { prepare: (name: string) => Statement },
): Statement {
  const statements = statementsByConnection.get(db) ?? new Map<string, unknown>();
  statementsByConnection.set(db, statements);
  if (!statements.has(name)) statements.set(name, build().prepare(name));
  return statements.get(name) as Statement;
}
