import { api } from './client';

/** The creates that got no answer, by id: the server may have made those records, as they were sent then. */
const unanswered = new Set<string>();

/** POSTs a record. If an earlier try may have got through, what was edited since is sent on after it. */
export async function createRecord<Saved extends { id: string }>(
  path: string,
  record: { id?: string },
  pathOf = (id: string): string => `${path}/${id}`,
): Promise<Saved> {
  const { id } = record;
  if (!id) return api.post(path, record);

  const isRetry = unanswered.has(id);
  unanswered.add(id);
  let saved = await api.post<Saved>(path, record);
  const edits = Object.entries(record).filter(
    ([field, value]) => field in saved && saved[field as keyof Saved] !== value,
  );
  if (isRetry && edits.length > 0) saved = await api.patch(pathOf(saved.id), Object.fromEntries(edits));
  unanswered.delete(id);
  return saved;
}
