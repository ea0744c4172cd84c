import { z } from 'zod';
import { idField, ownIdShape, requiredLine } from '../fields';
import { matchKey } from '../words';

export const areaSchema = z.object({
  id: z.string(),
  eventId: z.string(),
  name: z.string(),
  sort: z.number(),
  leadId: z.string().nullable(),
});
export type Area = z.infer<typeof areaSchema>;

const editable = z.object({
  name: requiredLine('Enter a name.'),
  leadId: idField.nullish(),
  sort: z.int().min(0).max(1_000_000).optional(),
});

export const newAreaSchema = editable.extend(ownIdShape);
export type NewArea = z.infer<typeof newAreaSchema>;

export const areaChangesSchema = editable.partial();
export type AreaChanges = z.infer<typeof areaChangesSchema>;

/** "food " and "Food" are one area. */
export function areaNamed<Named extends Pick<Area, 'name'>>(name: string, among: Named[]): Named | undefined {
  return among.find((area) => matchKey(area.name) === matchKey(name));
}
