export async function tablesOf(server) {
  const tables = await server.sql(`select tablename from pg_tables where schemaname = 'public' order by 1`);
  return tables.map(({ tablename }) => tablename);
}

/** What the mail sender and the sweeps write to, with no request behind it. */
const RESTLESS_TABLES = ['outbox', 'email_withdrawals', 'notifications'];

/** A count and a checksum for each table's rows. */
export async function fingerprintOf(server) {
  const sums = (await tablesOf(server))
    .filter((table) => !RESTLESS_TABLES.includes(table))
    .map((table) => `select '${table}' as name, count(*), sum(hashtext(stored::text)) from ${table} stored`);
  return server.sql(`${sums.join(' union all ')} order by name`);
}
