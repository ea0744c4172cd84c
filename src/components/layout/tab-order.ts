// A List reuses its rows as it scrolls, which shuffles them in a browser's document. Tab would skip some.
import { groupBy } from '@bunting/core';
import type { KeyboardEvent } from 'react';
import { Platform } from 'react-native';

function sortRows({ key, currentTarget: screen }: KeyboardEvent): void {
  if (key !== 'Tab') return;
  const everyRow = [...screen.querySelectorAll<HTMLElement>('[data-list-row]')];

  for (const rows of groupBy(everyRow, (row) => row.parentElement).values()) {
    rows.sort((one, other) => one.offsetTop - other.offsetTop);
    // A row that is moved loses the focus, so the others gather around it.
    const anchor = rows.find((row) => row.contains(document.activeElement)) ?? rows[0];
    anchor.before(...rows.slice(0, rows.indexOf(anchor)));
    anchor.after(...rows.slice(rows.indexOf(anchor) + 1));
  }
}

export const tabOrderProps = Platform.select<{ screen: object; row: object }>({
  web: { screen: { onKeyDownCapture: sortRows }, row: { dataSet: { listRow: true } } },
});
