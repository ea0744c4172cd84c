// The time zones and currencies that a new group can choose from. Phones have no such lists of their own.
import type { GroupOptions } from '@bunting/core';

const USUAL_ZONES = [
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Los_Angeles',
  'America/Toronto',
  'Europe/London',
];
const USUAL_CURRENCIES = ['USD', 'CAD', 'GBP', 'EUR', 'AUD', 'MXN'];

/** "New York (Eastern Time)" */
function zoneLabel(timeZone: string): string {
  const parts = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longGeneric' }).formatToParts();
  const city = timeZone.split('/').pop()?.replaceAll('_', ' ');
  return `${city} (${parts.find(({ type }) => type === 'timeZoneName')?.value})`;
}

function usualFirst(usual: string[], kind: 'timeZone' | 'currency'): string[] {
  return [...new Set([...usual, ...Intl.supportedValuesOf(kind)])];
}

let options: GroupOptions | undefined;

export function groupOptions(): GroupOptions {
  const currencyNames = new Intl.DisplayNames('en-US', { type: 'currency' });
  return (options ??= {
    timezones: usualFirst(USUAL_ZONES, 'timeZone').map((value) => ({ value, label: zoneLabel(value) })),
    currencies: usualFirst(USUAL_CURRENCIES, 'currency').map((value) => ({
      value,
      label: `${currencyNames.of(value)} (${value})`,
    })),
  });
}
