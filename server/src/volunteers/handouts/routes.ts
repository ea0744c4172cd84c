// What organizers print, hang up or open in a spreadsheet.
import { qrCodeSchema, type QrCode } from '@bunting/core';
import QRCode from 'qrcode';
import { sendPrintout } from '../../documents/printout';
import { readEvent, type HostedEvent } from '../../events/lock-event';
import { signupUrl } from '../../events/signup-link';
import { eventParams, type Routes } from '../../http/routes';
import { confirmedShifts } from '../shifts';
import { readSpots } from '../spots/read-spots';
import { flyer } from './flyer';
import { rosterCsv } from './roster-csv';
import { signInSheet } from './sign-in-sheet';

export const handoutRoutes: Routes = async (app) => {
  const { db, publicUrl } = app.parts;

  async function qrCodeOf(event: HostedEvent): Promise<QrCode> {
    const url = signupUrl(publicUrl, event.signupSlug);
    return { url, svg: await QRCode.toString(url, { type: 'svg' }) };
  }

  app.get(
    '/events/:eventId/qr-code',
    {
      config: { access: 'viewPlans' },
      schema: {
        summary: 'Draw the signup link as a QR code',
        params: eventParams,
        response: { 200: qrCodeSchema },
      },
    },
    async ({ params }) => qrCodeOf(await readEvent(db, params.eventId)),
  );

  app.get(
    '/events/:eventId/flyer',
    {
      config: { access: 'viewPlans' },
      schema: { summary: 'Get a printable flyer with the QR code, as HTML', params: eventParams },
    },
    async ({ params }, reply) => {
      const event = await readEvent(db, params.eventId);
      return sendPrintout(reply, flyer(event, await qrCodeOf(event)));
    },
  );

  app.get(
    '/events/:eventId/sign-in-sheet',
    {
      config: { access: 'viewPlans' },
      schema: { summary: 'Get the roster as a printable sign-in sheet, as HTML', params: eventParams },
    },
    async ({ params: { eventId } }, reply) => {
      const event = await readEvent(db, eventId);
      return sendPrintout(
        reply,
        signInSheet(
          event,
          await readSpots(db, eventId, event.org.timezone),
          await confirmedShifts(db, eventId),
        ),
      );
    },
  );

  app.get(
    '/events/:eventId/roster.csv',
    { config: { access: 'viewPlans' }, schema: { summary: 'Get the roster as CSV', params: eventParams } },
    async ({ caller, params }, reply) => {
      const csv = rosterCsv(await confirmedShifts(db, params.eventId), caller.org.timezone);
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="roster.csv"')
        .send(csv);
    },
  );
};
