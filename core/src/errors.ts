import { z } from 'zod';

export const errorBodySchema = z.object({
  code: z.string(),
  /** Fit to show to the person who made the call. */
  message: z.string(),
  /** A message for each field at fault, by the field's name. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
