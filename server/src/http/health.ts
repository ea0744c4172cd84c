import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Routes } from './routes';

export const healthRoutes: Routes = async (app) => {
  app.get(
    '/health',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'Check that the server and its database answer',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await app.parts.db.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  );
};
