import { storedPushGateway, storePushes } from '../../server/src/notifications/stored-push-gateway';
import type { PushGateway } from '../../server/src/parts';

/** Writes Notification rows for the app to show, and never falls back on email. */
export const localPushGateway: PushGateway = {
  ...storedPushGateway,
  send: (work, pushes) => storePushes(work, pushes, null),
};
