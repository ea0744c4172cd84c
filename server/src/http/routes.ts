import { idField, type Permission } from '@bunting/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

export type Routes = FastifyPluginAsyncZod;

/** Who may call a route. A permission is checked in the organization of its :orgId, :eventId or :fileId. */
export type Access = 'anyone' | 'signedIn' | Permission;

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
}

export const orgParams = z.object({ orgId: idField });
export const orgItemParams = orgParams.extend({ itemId: idField });
export const eventParams = z.object({ eventId: idField });
export const eventItemParams = eventParams.extend({ itemId: idField });
