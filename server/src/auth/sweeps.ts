import { forgetOldQuotaUses } from '../db/hourly-quota';
import type { Sweep } from '../parts';
import { forgetExpiredCodes } from './codes';
import { forgetIdleTokens } from './tokens';

export const forgetExpiredSignIns: Sweep = async (transact) => {
  await transact(forgetExpiredCodes);
  await transact(forgetIdleTokens);
  await transact(forgetOldQuotaUses);
};
