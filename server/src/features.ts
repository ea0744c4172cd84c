// Everything that the server answers and does by itself. A new feature adds its lines here.
import { forgetExpiredSignIns } from './auth/sweeps';
import { calendarRoutes } from './calendar/routes';
import { directoryRoutes } from './directory/routes';
import { fileRoutes } from './files/routes';
import { healthRoutes } from './http/health';
import type { Routes } from './http/routes';
import { webAppRoutes } from './http/web-app';
import { forgetHeededWithdrawals } from './mail/outbox';
import { moneyRoutes } from './money/routes';
import { myStuffRoutes } from './my-stuff/routes';
import { emailUncollectedNotifications } from './notifications/email-uncollected';
import { notificationRoutes } from './notifications/routes';
import { orgRoutes } from './orgs/routes';
import { notifyDueTasks } from './plan/due-tasks';
import { areaRoutes } from './plan/area-routes';
import { taskRoutes } from './plan/task-routes';
import { publicRoutes } from './public/routes';
import type { ScheduledSweep } from './time/sweeper';
import { announcementRoutes } from './volunteers/announcements/routes';
import { handoutRoutes } from './volunteers/handouts/routes';
import { queueDueReminders } from './volunteers/reminders/sweep';
import { rosterRoutes } from './volunteers/roster/routes';
import { spotRoutes } from './volunteers/spots/routes';
import { eventRoutes } from './workflows/events/routes';
import { eventLifecycleRoutes } from './workflows/events/lifecycle-routes';
import { exportRoutes } from './workflows/export/routes';
import { gettingInRoutes } from './workflows/getting-in/routes';
import { membershipRoutes } from './workflows/membership/routes';

export const routes: Routes[] = [
  healthRoutes,
  webAppRoutes,
  gettingInRoutes,
  orgRoutes,
  membershipRoutes,
  eventRoutes,
  eventLifecycleRoutes,
  exportRoutes,
  areaRoutes,
  taskRoutes,
  spotRoutes,
  rosterRoutes,
  announcementRoutes,
  handoutRoutes,
  publicRoutes,
  moneyRoutes,
  fileRoutes,
  notificationRoutes,
  calendarRoutes,
  myStuffRoutes,
  directoryRoutes,
];

export const sweeps: ScheduledSweep[] = [
  { run: queueDueReminders, everySeconds: 60 },
  { run: notifyDueTasks, everySeconds: 60 },
  // Apps get 30 seconds to collect a notification, and the email must still leave within the minute.
  { run: emailUncollectedNotifications, everySeconds: 10 },
  { run: forgetExpiredSignIns, everySeconds: 60 },
  { run: forgetHeededWithdrawals, everySeconds: 60 },
];
