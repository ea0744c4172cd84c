/** Drizzle refuses an update that sets nothing, and a PATCH may carry nothing. */
export function hasChanges(changes: object): boolean {
  return Object.values(changes).some((value) => value !== undefined);
}
