import type { Sweep } from '../parts';

export const notifyDueTasks: Sweep = async () => {};
