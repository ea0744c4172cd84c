import {
  calendarItemChangesSchema,
  calendarItemSchema,
  calendarMonthSchema,
  monthField,
  newCalendarItemSchema,
} from '@bunting/core';
import { orgItemParams, orgParams, type Routes } from '../http/routes';
import { changeCalendarItem, createCalendarItem, deleteCalendarItem, listCalendarItems } from './items';
import { readMonth } from './read-month';

export const calendarRoutes: Routes = async (app) => {
  app.get(
    '/orgs/:orgId/calendar/:month',
    {
      config: { access: 'viewPlans' },
      schema: {
        summary: "Read one month's events, calendar items and due tasks",
        params: orgParams.extend({ month: monthField }),
        response: { 200: calendarMonthSchema },
      },
    },
    ({ caller, params }) => readMonth(app.parts.db, caller.org, params.month),
  );

  app.get(
    '/orgs/:orgId/calendar-items',
    {
      config: { access: 'viewPlans' },
      schema: {
        summary: 'List the board meetings, school dates and deadlines',
        params: orgParams,
        response: { 200: calendarItemSchema.array() },
      },
    },
    ({ params }) => listCalendarItems(app.parts.db, params.orgId),
  );

  app.post(
    '/orgs/:orgId/calendar-items',
    {
      config: { access: 'editPlans' },
      schema: {
        summary: 'Add a calendar item',
        params: orgParams,
        body: newCalendarItemSchema,
        response: { 201: calendarItemSchema },
      },
    },
    async ({ params, body }, reply) =>
      reply.status(201).send(await app.transact((work) => createCalendarItem(work, params.orgId, body))),
  );

  app.patch(
    '/orgs/:orgId/calendar-items/:itemId',
    {
      config: { access: 'editPlans' },
      schema: {
        summary: 'Change a calendar item',
        params: orgItemParams,
        body: calendarItemChangesSchema,
        response: { 200: calendarItemSchema },
      },
    },
    ({ params, body }) => app.transact((work) => changeCalendarItem(work, params.orgId, params.itemId, body)),
  );

  app.delete(
    '/orgs/:orgId/calendar-items/:itemId',
    { config: { access: 'editPlans' }, schema: { summary: 'Delete a calendar item', params: orgItemParams } },
    async ({ params }, reply) => {
      await app.transact((work) => deleteCalendarItem(work, params.orgId, params.itemId));
      return reply.status(204).send();
    },
  );
};
