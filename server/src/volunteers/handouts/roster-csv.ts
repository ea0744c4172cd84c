import { dayOf, formatTime, timeOf } from '@bunting/core';
import { stringify } from 'csv-stringify/sync';
import { toLocalSpan } from '../../time/zones';
import type { Shift } from '../shifts';

const COLUMNS = ['Date', 'From', 'Until', 'Job', 'Name', 'People', 'Email', 'Phone', 'Comment'];

/** Excel would drop a leading zero, round a long number, and turn "3/4" into a date. */
function asText(typed: string | null): string | null {
  return typed && /^(0\d+|\d{12,}|\d{1,2}[-/]\d{1,2})$/.test(typed) ? `'${typed}` : typed;
}

export function rosterCsv(shifts: Shift[], zone: string): string {
  const rows = shifts.map(({ spot, name, places, email, phone, comment }) => {
    const { startsLocal, endsLocal } = toLocalSpan(spot, zone);
    const times = [startsLocal, endsLocal].map((local) => formatTime(timeOf(local)));
    return [
      dayOf(startsLocal),
      ...times,
      asText(spot.title),
      asText(name),
      places,
      email,
      asText(phone),
      asText(comment),
    ];
  });
  // Excel needs the byte order mark to read UTF-8.
  return stringify([COLUMNS, ...rows], {
    bom: true,
    record_delimiter: 'windows',
    quoted_string: true,
    escape_formulas: true,
  });
}
