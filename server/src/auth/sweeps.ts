import type { Sweep } from '../parts';

export const forgetExpiredSignIns: Sweep = async () => {};
