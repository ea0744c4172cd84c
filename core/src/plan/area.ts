import { z } from 'zod';

export const areaSchema = z.object({
  id: z.string(),
  eventId: z.string(),
  name: z.string(),
  sort: z.number(),
  leadId: z.string().nullable(),
});
export type Area = z.infer<typeof areaSchema>;
