/** @jsxRuntime automatic @jsxImportSource preact */
import type { ComponentChildren, VNode } from 'preact';

export interface Column {
  heading: string;
  /** Decides its width and alignment. Columns without one share what is left. */
  size?: 'box' | 'short' | 'medium' | 'amount';
}

interface PrintedTableProps {
  /** Stands in the table's head, which is printed again on each page that the table reaches. */
  title: string;
  aside?: string;
  columns: Column[];
  rows: ComponentChildren[][];
}

export function PrintedTable({ title, aside, columns, rows }: PrintedTableProps): VNode {
  return (
    <table>
      <colgroup>
        {columns.map(({ size }) => (
          <col class={size} />
        ))}
      </colgroup>
      <thead>
        <tr>
          <th scope="colgroup" colspan={columns.length}>
            {title} {aside && <span class="soft">{aside}</span>}
          </th>
        </tr>
        <tr>
          {columns.map(({ heading, size }) => (
            <th scope="col" class={size}>
              {heading}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map((cells) => (
          <tr>
            {columns.map(({ size }, column) => (
              <td class={size}>{cells[column]}</td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}

export function TickBox({ ticked }: { ticked?: boolean }): VNode {
  return <span class="tick">{ticked && '✓'}</span>;
}
