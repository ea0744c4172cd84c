import type { FastifyReply, FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import type { Routes } from '../http/routes';
import { shiftPath } from '../volunteers/shifts';
import { catalogs } from '../volunteers/words/catalogs';
import { draftOf, setbackOf } from './draft';
import { asPage, seeOther, sendPage } from './pages/page';
import { signupPage, type SignupOutcome } from './pages/signup-page';
import { renderedSignupPage } from './page-cache';
import { prepareSnapshots, publicEventOf } from './public-event';
import { addressSchema, bookedSchema, publicEventSchema, slugParams, submissionSchema } from './schemas';
import { languageOf, markBrowser, wantsJson } from './visitor';
import { emailMySignups, signUp } from './volunteer-actions';

const JSON_MIME = 'application/json; charset=utf-8';

export const signupRoutes: Routes = async (app) => {
  const { db, clock, publicUrl } = app.parts;
  const snapshotOf = prepareSnapshots(db);

  /** The signup page again, with fresh counts and all that the visitor picked and typed. */
  async function showAgain(
    request: FastifyRequest,
    reply: FastifyReply,
    slug: string,
    outcome: SignupOutcome,
  ): Promise<FastifyReply> {
    const event = publicEventOf(await snapshotOf(slug), clock.now());
    const page = signupPage({
      slug,
      event,
      language: languageOf(request),
      draft: draftOf(request.body),
      outcome,
    });
    return sendPage(reply.status(outcome.status), page);
  }

  app.get(
    '/public/:slug',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'Get the signup page, or its data as JSON',
        params: slugParams,
        response: { 200: publicEventSchema },
      },
    },
    async (request, reply) => {
      const { slug } = request.params;
      const snapshot = await snapshotOf(slug);
      const edition = wantsJson(request) ? 'json' : languageOf(request);
      const { text, gzipped } = renderedSignupPage(slug, edition, snapshot, clock.now());

      const answer: FastifyReply = edition === 'json' ? reply.type(JSON_MIME) : asPage(reply);
      if (!new Negotiator(request).encoding(['gzip'])) return answer.send(text);
      return answer.header('content-encoding', 'gzip').send(gzipped);
    },
  );

  app.post(
    '/public/:slug/signups',
    {
      config: { access: 'anyone' },
      attachValidation: true,
      schema: {
        summary: 'Sign up for one or more spots: all of them, or none',
        params: slugParams,
        body: submissionSchema,
        response: { 201: bookedSchema },
      },
    },
    async (request, reply) => {
      const { params, body } = request;
      try {
        if (request.validationError) throw request.validationError;
        const booking = {
          language: languageOf(request),
          ...body,
          browserKeyHash: markBrowser(request, reply),
        };
        const shifts = await app.transact((work) => signUp(work, params.slug, booking));
        const path = shiftPath('signups', shifts[0]);
        if (wantsJson(request))
          return reply.status(201).send({ manageUrl: publicUrl + path, signups: shifts });
        return seeOther(reply, `${path}?done=signup`);
      } catch (error) {
        if (wantsJson(request)) throw error;
        return showAgain(request, reply, params.slug, setbackOf(error, catalogs[languageOf(request)]));
      }
    },
  );

  app.post(
    '/public/:slug/my-signups',
    {
      config: { access: 'anyone' },
      attachValidation: true,
      schema: {
        summary: "Email an address's signups to it",
        params: slugParams,
        // Loose, since the form carries the visitor's draft along.
        body: addressSchema.loose(),
      },
    },
    async (request, reply) => {
      const { params, body } = request;
      try {
        if (request.validationError) throw request.validationError;
        await app.transact((work) => emailMySignups(work, params.slug, body.email));
      } catch (error) {
        if (wantsJson(request)) throw error;
        return showAgain(request, reply, params.slug, {
          ...setbackOf(error, catalogs[languageOf(request)]),
          lookup: 'failed',
        });
      }
      return wantsJson(request)
        ? reply.status(202).send({ email: body.email })
        : showAgain(request, reply, params.slug, { status: 200, lookup: 'sent' });
    },
  );

  // The link gets passed on with a closing slash, or as it stands in the address bar after a refusal.
  for (const form of ['', 'signups', 'my-signups']) {
    app.get(
      `/public/:slug/${form}`,
      { config: { access: 'anyone' }, schema: { hide: true, params: slugParams } },
      (request, reply) => seeOther(reply, `/public/${request.params.slug}?lang=${languageOf(request)}`),
    );
  }
};
