import type { Sweep } from '../../parts';

export const queueDueReminders: Sweep = async () => {};
