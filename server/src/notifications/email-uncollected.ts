import type { Sweep } from '../parts';

export const emailUncollectedNotifications: Sweep = async () => {};
