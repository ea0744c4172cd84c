import {
  chosenIdsSchema,
  mailHealthSchema,
  newSignupSchema,
  signupChangesSchema,
  signupSchema,
  type Signup,
} from '@bunting/core';
import { eq } from 'drizzle-orm';
import type { Caller } from '../../auth/guard';
import { signups } from '../../db/schema';
import { found } from '../../http/refusal';
import { eventItemParams, eventParams, orgParams, type Routes } from '../../http/routes';
import { countStuckEmails } from '../../mail/outbox';
import { cancelSignup, discardSignups } from '../signups/cancel';
import { lockShift, onRoster } from '../signups/lock-shift';
import { reconfirm } from '../signups/reconfirm';
import { addVolunteer, changeVolunteer } from './edit-roster';
import { readRoster } from './read-roster';

export const rosterRoutes: Routes = async (app) => {
  async function readSignup({ org }: Caller, eventId: string, signupId: string): Promise<Signup> {
    return found(await readRoster(app.parts, eventId, org.timezone, eq(signups.id, signupId)), 'signup');
  }

  app.get(
    '/events/:eventId/signups',
    {
      config: { access: 'viewPlans' },
      schema: {
        summary: 'List the confirmed signups',
        params: eventParams,
        response: { 200: signupSchema.array() },
      },
    },
    ({ caller, params }) => readRoster(app.parts, params.eventId, caller.org.timezone),
  );

  app.post(
    '/events/:eventId/signups',
    {
      config: { access: 'editPlans' },
      schema: {
        summary: 'Add a volunteer, and email them',
        params: eventParams,
        body: newSignupSchema,
        response: { 201: signupSchema },
      },
    },
    async ({ caller, params, body }, reply) => {
      const signupId = await app.transact((work) => addVolunteer(work, params.eventId, body));
      return reply.status(201).send(await readSignup(caller, params.eventId, signupId));
    },
  );

  app.patch(
    '/events/:eventId/signups/:itemId',
    {
      config: { access: 'editPlans' },
      schema: {
        summary: 'Move a volunteer, or correct their details',
        params: eventItemParams,
        body: signupChangesSchema,
        response: { 200: signupSchema },
      },
    },
    async ({ caller, params, body }) => {
      await app.transact((work) => changeVolunteer(work, params.eventId, params.itemId, body));
      return readSignup(caller, params.eventId, params.itemId);
    },
  );

  app.post(
    '/events/:eventId/signups/:itemId/resend',
    {
      config: { access: 'editPlans' },
      schema: { summary: 'Send the confirmation again', params: eventItemParams },
    },
    async ({ params: { eventId, itemId } }, reply) => {
      await app.transact(async (work) =>
        reconfirm(work, await lockShift(work.tx, onRoster(eventId, itemId), 'update')),
      );
      return reply.status(204).send();
    },
  );

  app.delete(
    '/events/:eventId/signups/:itemId',
    {
      config: { access: 'editPlans' },
      schema: { summary: 'Remove a volunteer, and email them', params: eventItemParams },
    },
    async ({ params: { eventId, itemId } }, reply) => {
      await app.transact(async (work) =>
        cancelSignup(work, await lockShift(work.tx, onRoster(eventId, itemId), 'share'), 'organizer'),
      );
      return reply.status(204).send();
    },
  );

  app.post(
    '/events/:eventId/signups/discard',
    {
      config: { access: 'editPlans' },
      schema: { summary: 'Delete junk signups, without mail', params: eventParams, body: chosenIdsSchema },
    },
    async ({ params, body }, reply) => {
      await app.transact((work) => discardSignups(work, params.eventId, body.ids));
      return reply.status(204).send();
    },
  );

  app.get(
    '/orgs/:orgId/mail-health',
    {
      config: { access: 'editPlans' },
      schema: {
        summary: "Count the group's emails that are stuck",
        params: orgParams,
        response: { 200: mailHealthSchema },
      },
    },
    async ({ params }) => ({
      stuckEmails: await countStuckEmails(app.parts.db, params.orgId, app.parts.clock.now()),
    }),
  );
};
