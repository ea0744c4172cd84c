import type { Contact } from '@bunting/core';
import type { Tone } from '../../../theme';

export const KINDS: Record<Contact['kind'], { label: string; tone: Tone }> = {
  vendor: { label: 'Vendor', tone: 'action' },
  donor: { label: 'Donor', tone: 'good' },
};
