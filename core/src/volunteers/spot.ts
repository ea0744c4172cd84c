import { z } from 'zod';
import { timeSpanShape } from '../fields';

export const spotSchema = z.object({
  id: z.string(),
  eventId: z.string(),
  areaId: z.string().nullable(),
  title: z.string(),
  instructions: z.string(),
  ...timeSpanShape,
  needed: z.number(),
  /** Places taken. A family of three counts three. */
  confirmed: z.number(),
});
export type Spot = z.infer<typeof spotSchema>;
