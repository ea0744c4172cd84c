import { z } from 'zod';
import { ROLES } from '../permissions';

export const MEMBER_STATUSES = ['invited', 'active', 'removed'] as const;

export const memberSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  email: z.string(),
  name: z.string(),
  role: z.enum(ROLES),
  status: z.enum(MEMBER_STATUSES),
});
export type Member = z.infer<typeof memberSchema>;
