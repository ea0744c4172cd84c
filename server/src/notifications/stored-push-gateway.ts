import { notifications } from '../db/schema';
import type { PushGateway } from '../parts';

export const storedPushGateway: PushGateway = {
  async register() {},
  async send({ tx, now }, pushes) {
    if (pushes.length === 0) return;
    await tx
      .insert(notifications)
      .values(
        pushes.map(({ ref: { id, ...ref }, ...push }) => ({ ...push, ...ref, refId: id, createdAt: now })),
      );
  },
};
