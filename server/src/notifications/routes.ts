import { chosenIdsSchema, notificationSchema, notificationSettingsSchema } from '@bunting/core';
import { orgParams, type Routes } from '../http/routes';
import { changeSettings, collectNotifications, listNotifications, markRead } from './notifications';

export const notificationRoutes: Routes = async (app) => {
  app.get(
    '/orgs/:orgId/notifications',
    {
      config: { access: 'viewPlans' },
      schema: {
        summary: "List the caller's latest notifications, newest first",
        params: orgParams,
        response: { 200: notificationSchema.array() },
      },
    },
    ({ caller }) => listNotifications(app.parts.db, caller),
  );

  app.post(
    '/notifications/collect',
    {
      config: { access: 'signedIn' },
      schema: {
        summary:
          "Take the notifications that wait in all of the caller's groups, so that they are not emailed",
        response: { 200: notificationSchema.array() },
      },
    },
    ({ person }) => app.transact((work) => collectNotifications(work, person.memberships)),
  );

  app.post(
    '/orgs/:orgId/notifications/read',
    {
      config: { access: 'viewPlans' },
      schema: {
        summary: "Mark some of the caller's notifications as read, or all of them if no ids are given",
        params: orgParams,
        body: chosenIdsSchema.partial(),
      },
    },
    async ({ caller, body }, reply) => {
      await app.transact((work) => markRead(work, caller.member.id, body.ids));
      return reply.status(204).send();
    },
  );

  const settingsRoute = { params: orgParams, response: { 200: notificationSettingsSchema } };

  app.get(
    '/orgs/:orgId/notification-settings',
    {
      config: { access: 'viewPlans' },
      schema: { ...settingsRoute, summary: "Read the caller's notification settings" },
    },
    async ({ caller }) => caller.member.notificationSettings,
  );

  app.patch(
    '/orgs/:orgId/notification-settings',
    {
      config: { access: 'viewPlans' },
      schema: {
        ...settingsRoute,
        summary: "Change the caller's notification settings",
        body: notificationSettingsSchema.partial(),
      },
    },
    ({ caller, body }) => changeSettings(app.parts.db, caller.member.id, body),
  );
};
