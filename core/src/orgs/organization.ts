import { z } from 'zod';
import { ROLES } from '../permissions';

/** An organization as one of its members sees it. */
export const organizationSchema = z.object({
  id: z.string(),
  name: z.string(),
  timezone: z.string(),
  currency: z.string(),
  /** The day it is in the organization's zone. */
  today: z.string(),
  memberId: z.string(),
  role: z.enum(ROLES),
});
export type Organization = z.infer<typeof organizationSchema>;
