import { randomUUID } from 'node:crypto';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { Refusal } from '../http/refusal';
import type { Queries } from './database';
import { takeTurn } from './take-turn';

interface Target {
  table: PgTable & { id: PgColumn };
  /** The id that the client chose, if it chose one. */
  id: string | undefined;
  /** True of the rows under this request's event or organization. */
  parent: SQL;
}

/** Runs `create` unless an earlier try of the same request already did, and gives the record's id. */
export async function createOnce(
  tx: Queries,
  { table, id, parent }: Target,
  create: (id: string) => Promise<unknown>,
): Promise<string> {
  if (id) {
    await takeTurn(tx, id);
    const [existing] = await tx
      .select({ isRetry: sql<boolean>`${parent}` })
      .from(table)
      .where(eq(table.id, id));
    if (existing?.isRetry) return id;
    if (existing) throw new Refusal(409, 'id_in_use', 'This id already belongs to another record.');
  }
  const newId = id ?? randomUUID();
  await create(newId);
  return newId;
}
