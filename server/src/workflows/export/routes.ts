// An event, to take out of Bunting: on paper, or into a calendar.
import { calendarFile, calendarMime } from '../../documents/calendar-file';
import { sendPrintout } from '../../documents/printout';
import { readEvent } from '../../events/lock-event';
import { eventParams, type Routes } from '../../http/routes';
import { eventEntry } from './event-entry';
import { planPrintout } from './plan-printout';
import { readWholePlan } from './whole-plan';

export const exportRoutes: Routes = async (app) => {
  app.get(
    '/events/:eventId/plan',
    {
      config: { access: 'viewPlans' },
      schema: { summary: 'Get the whole plan for printing, as HTML', params: eventParams },
    },
    async ({ params }, reply) =>
      sendPrintout(reply, planPrintout(await readWholePlan(app.parts, params.eventId))),
  );

  app.get(
    '/events/:eventId/event.ics',
    {
      config: { access: 'viewPlans' },
      schema: { summary: 'Get the event as an iCalendar file', params: eventParams },
    },
    async ({ params }, reply) => {
      const event = await readEvent(app.parts.db, params.eventId);
      return reply
        .type(calendarMime('PUBLISH'))
        .header('content-disposition', 'attachment; filename="event.ics"')
        .send(calendarFile('PUBLISH', [eventEntry(event, app.parts.clock.now())]));
    },
  );
};
