import {
  codeEntrySchema,
  codeRequestSchema,
  groupOptionsSchema,
  newGroupSchema,
  signedInSchema,
} from '@bunting/core';
import { z } from 'zod';
import { sendCode } from '../../auth/codes';
import { revokeToken } from '../../auth/tokens';
import { Refusal } from '../../http/refusal';
import type { Routes } from '../../http/routes';
import { groupOptions } from '../../orgs/group-options';
import { requireInvitation } from '../../orgs/invitations';
import { signIn } from './sign-in';

const codeSentSchema = z.object({ email: z.string() });

export const gettingInRoutes: Routes = async (app) => {
  app.get(
    '/group-options',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'List the time zones and currencies for a new group',
        response: { 200: groupOptionsSchema },
      },
    },
    async () => groupOptions(),
  );

  app.post(
    '/orgs',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'Start a group: mails the code that founds it',
        body: newGroupSchema,
        response: { 202: codeSentSchema },
      },
    },
    async ({ body: { email, ...group } }, reply) => {
      const { founderEmails } = app.parts;
      if (founderEmails !== '*' && !founderEmails.includes(email)) {
        const message =
          "This address isn't allowed to start a group here. Ask whoever runs this Bunting server to add it.";
        throw new Refusal(403, 'not_a_founder', message, { email: message });
      }
      await app.transact((work) => sendCode(work, email, group));
      return reply.status(202).send({ email });
    },
  );

  app.post(
    '/auth/code',
    {
      config: { access: 'anyone' },
      schema: { summary: 'Mail a sign-in code', body: codeRequestSchema, response: { 200: codeSentSchema } },
    },
    ({ body: { email } }) =>
      app.transact(async (work) => {
        await requireInvitation(work.tx, email);
        await sendCode(work, email);
        return { email };
      }),
  );

  app.post(
    '/auth/verify',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'Trade a code for a token',
        body: codeEntrySchema,
        response: { 200: signedInSchema },
      },
    },
    async ({ body }) => {
      const outcome = await app.transact((work) => signIn(work, body));
      if (outcome instanceof Refusal) throw outcome;
      return outcome;
    },
  );

  app.post(
    '/auth/sign-out',
    { config: { access: 'signedIn' }, schema: { summary: 'Revoke the token' } },
    async ({ person }, reply) => {
      await revokeToken(app.parts.db, person.token);
      return reply.status(204).send();
    },
  );
};
