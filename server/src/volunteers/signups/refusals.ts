import { LIMITS } from '@bunting/core';
import type { SpotRow } from '../../db/schema';
import { Refusal } from '../../http/refusal';
import { catalogs } from '../words/catalogs';

export interface Shortage {
  spot: SpotRow;
  remaining: number;
}

type Reason = keyof typeof catalogs.en.refusals;

const STATUSES: Partial<Record<Reason, number>> = { too_many_emails: 429, correction_closed: 403 };

/** Why a signup can't be made or changed. It keeps its facts, so that a page can word it in any language. */
export class SignupRefusal extends Refusal {
  constructor(
    readonly reason: Reason,
    readonly shortages: Shortage[] = [],
  ) {
    const message = catalogs.en.refusals[reason].title(shortages[0]?.remaining ?? 0);
    super(
      STATUSES[reason] ?? 409,
      reason,
      message,
      reason === 'too_many_places' ? { places: message } : undefined,
    );
  }
}

export function requireWithinAddressLimit(places: number): void {
  if (places > LIMITS.placesPerAddress) throw new SignupRefusal('too_many_places');
}
