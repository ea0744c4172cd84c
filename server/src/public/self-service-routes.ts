// The pages behind a volunteer's private links. Mail scanners open links, so a GET changes nothing.
import { eq } from 'drizzle-orm';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { signups } from '../db/schema';
import { calendarFile, calendarMime } from '../documents/calendar-file';
import { readEvent } from '../events/lock-event';
import { found } from '../http/refusal';
import type { Routes } from '../http/routes';
import { calendarEntryOf } from '../volunteers/calendar-entry';
import { confirmedShifts, readShifts, shiftPath } from '../volunteers/shifts';
import { cancelSignup } from '../volunteers/signups/cancel';
import { lockShift, withToken } from '../volunteers/signups/lock-shift';
import { SignupRefusal } from '../volunteers/signups/refusals';
import { catalogs } from '../volunteers/words/catalogs';
import { draftOf, setbackOf } from './draft';
import { cancelPage } from './pages/cancel-page';
import { mySignupsPage } from './pages/my-signups-page';
import { seeOther, sendPage } from './pages/page';
import type { Visit } from './pages/private-page';
import { swapPage } from './pages/swap-page';
import { prepareSnapshots, publicEventOf } from './public-event';
import { addressSchema, languageChoiceSchema, swapSchema, tokenParams } from './schemas';
import { mayCorrectAddress, wantsJson } from './visitor';
import { chooseLanguage, correctOwnAddress, swapShift } from './volunteer-actions';

const doneQuery = z.object({ done: z.enum(['signup', 'swap']).optional().catch(undefined) });

export const selfServiceRoutes: Routes = async (app) => {
  const { db, clock } = app.parts;
  const snapshotOf = prepareSnapshots(db);
  const config = { access: 'anyone' } as const;

  /** A token opens the signups of its own submission, and no others of the same address. */
  async function visit(token: string): Promise<Visit> {
    const shift = found(await readShifts(db, withToken(token)), 'signup');
    const event = await readEvent(db, shift.spot.eventId);
    const submission = await confirmedShifts(db, event.id, eq(signups.submissionId, shift.submissionId));
    return { event, shift, submission, now: clock.now() };
  }

  async function showSwap(reply: FastifyReply, token: string, error?: unknown): Promise<FastifyReply> {
    const visited = await visit(token);
    const setback = error ? setbackOf(error, catalogs[visited.shift.language]) : undefined;
    const { spots } = publicEventOf(await snapshotOf(visited.event.signupSlug), visited.now);
    return sendPage(reply.status(setback?.status ?? 200), swapPage(visited, spots, setback));
  }

  function requireValidToken(request: FastifyRequest): void {
    if (request.validationError?.validationContext === 'params') throw request.validationError;
  }

  app.get(
    '/signups/:token',
    {
      config,
      schema: { summary: "Show a submission's shifts", params: tokenParams, querystring: doneQuery },
    },
    async (request, reply) => {
      const visited = await visit(request.params.token);
      const mayCorrect = mayCorrectAddress(request, visited.shift, visited.now);
      return sendPage(reply, mySignupsPage(visited, { done: request.query.done, mayCorrect }));
    },
  );

  app.get(
    '/signups/:token/calendar.ics',
    { config, schema: { summary: "Download a submission's calendar entries", params: tokenParams } },
    async ({ params }, reply) => {
      const { event, submission, now } = await visit(params.token);
      return reply
        .type(calendarMime('PUBLISH'))
        .header('content-disposition', 'attachment; filename="shifts.ics"')
        .send(
          calendarFile(
            'PUBLISH',
            submission.map((shift) => calendarEntryOf(event, shift, now)),
          ),
        );
    },
  );

  app.post(
    '/signups/:token/address',
    {
      config,
      attachValidation: true,
      schema: {
        summary: 'Correct the address, from the browser that signed up, within an hour',
        params: tokenParams,
        body: addressSchema,
      },
    },
    async (request, reply) => {
      requireValidToken(request);
      const visited = await visit(request.params.token);
      const mayCorrect = mayCorrectAddress(request, visited.shift, visited.now);
      try {
        if (!mayCorrect) throw new SignupRefusal('correction_closed');
        if (request.validationError) throw request.validationError;
        const { shift } = await app.transact((work) =>
          correctOwnAddress(work, request.params.token, request.body.email),
        );
        return seeOther(reply, `${shiftPath('signups', shift)}?done=signup`);
      } catch (error) {
        if (wantsJson(request)) throw error;
        const setback = setbackOf(error, catalogs[visited.shift.language]);
        return sendPage(
          reply.status(setback.status),
          mySignupsPage(visited, { mayCorrect, setback, typedEmail: draftOf(request.body).email }),
        );
      }
    },
  );

  app.post(
    '/signups/:token/language',
    {
      config,
      schema: {
        summary: "Choose the language of a submission's pages and emails",
        params: tokenParams,
        body: languageChoiceSchema,
      },
    },
    async ({ params, body }, reply) => {
      await app.transact((work) => chooseLanguage(work, params.token, body.language));
      return seeOther(reply, shiftPath(body.page, { cancelToken: params.token }));
    },
  );

  app.get(
    '/change/:token',
    { config, schema: { summary: 'Show the spots that a shift can be swapped for', params: tokenParams } },
    ({ params }, reply) => showSwap(reply, params.token),
  );

  app.post(
    '/change/:token',
    {
      config,
      attachValidation: true,
      schema: { summary: 'Swap a shift for another spot', params: tokenParams, body: swapSchema },
    },
    async (request, reply) => {
      requireValidToken(request);
      const { params, body } = request;
      try {
        if (request.validationError) throw request.validationError;
        await app.transact((work) => swapShift(work, params.token, body.spotId));
      } catch (error) {
        if (wantsJson(request)) throw error;
        return showSwap(reply, params.token, error);
      }
      return wantsJson(request)
        ? body
        : seeOther(reply, `${shiftPath('signups', { cancelToken: params.token })}?done=swap`);
    },
  );

  app.get(
    '/cancel/:token',
    { config, schema: { summary: 'Ask whether to cancel a shift', params: tokenParams } },
    async ({ params }, reply) => sendPage(reply, cancelPage(await visit(params.token))),
  );

  app.post(
    '/cancel/:token',
    { config, schema: { summary: 'Cancel a shift', params: tokenParams } },
    async (request, reply) => {
      const { token } = request.params;
      try {
        await app.transact(async (work) =>
          cancelSignup(work, await lockShift(work.tx, withToken(token), 'share'), 'volunteer'),
        );
      } catch (error) {
        // The page itself says that the shift is over.
        if (wantsJson(request) || !(error instanceof SignupRefusal)) throw error;
      }
      return wantsJson(request) ? { status: 'cancelled' } : sendPage(reply, cancelPage(await visit(token)));
    },
  );
};
