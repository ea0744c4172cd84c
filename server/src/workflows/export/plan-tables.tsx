/** @jsxRuntime automatic @jsxImportSource preact */
import {
  formatAmount,
  formatDay,
  formatTimeSpan,
  groupBy,
  groupByStore,
  isOverdue,
  placesLeft,
  scheduleOf,
} from '@bunting/core';
import type { VNode } from 'preact';
import { PrintedTable, TickBox } from '../../documents/printed-table';
import type { WholePlan } from './whole-plan';

export function taskTables({ areas, tasks, nameOf, now }: WholePlan): VNode[] {
  const byArea = groupBy(tasks, ({ areaId }) => areaId);
  const loose = byArea.has(null) ? [{ id: null, name: 'No area', leadId: null }] : [];
  return [...areas, ...loose].map(({ id, name, leadId }) => {
    const lead = nameOf(leadId);
    const rows = byArea.get(id)?.map((task) => [
      <TickBox ticked={task.status === 'done'} />,
      <>
        {task.title} {isOverdue(task, now.getTime()) && <b class="danger flag">Overdue</b>}
        {task.notes && <p class="note typed">{task.notes}</p>}
      </>,
      nameOf(task.assigneeId),
      task.dueDate && formatDay(task.dueDate, 'briefWithYear'),
    ]);
    return (
      <PrintedTable
        title={name}
        aside={lead && `${lead} leads`}
        columns={[
          { heading: 'Done', size: 'box' },
          { heading: 'Task' },
          { heading: 'Assigned to', size: 'medium' },
          { heading: 'Due', size: 'short' },
        ]}
        rows={rows ?? [[null, <span class="soft">No tasks in this area.</span>]]}
      />
    );
  });
}

/** Names only: the plan gets passed around, so nobody's address or phone is in it. */
export function spotTables({ spots, shifts }: WholePlan): VNode[] {
  const bySpot = groupBy(shifts, ({ spotId }) => spotId);
  return scheduleOf(spots).flatMap(({ day, jobs }) =>
    jobs.map((job) => (
      <PrintedTable
        title={job.title}
        aside={formatDay(day)}
        columns={[
          { heading: 'Time', size: 'medium' },
          { heading: 'Volunteers' },
          { heading: 'Filled', size: 'medium' },
        ]}
        rows={job.shifts.map((spot) => [
          formatTimeSpan(spot),
          bySpot
            .get(spot.id)
            ?.map(({ name, places }) => (places > 1 ? `${name} (${places} people)` : name))
            .join(', '),
          <>
            {spot.confirmed} of {spot.needed}{' '}
            {placesLeft(spot) > 0 && <b class="caution flag">Needs {placesLeft(spot)}</b>}
          </>,
        ])}
      />
    )),
  );
}

export function shoppingTables({ event, items, nameOf }: WholePlan): VNode[] {
  const { currency } = event.org;
  return groupByStore(items).map((group) => (
    <PrintedTable
      title={group.store}
      columns={[
        { heading: 'Got', size: 'box' },
        { heading: 'Item' },
        { heading: 'Buyer', size: 'medium' },
        { heading: 'Estimate', size: 'amount' },
        { heading: 'Paid', size: 'amount' },
      ]}
      rows={group.items.map((item) => [
        <TickBox ticked={item.bought} />,
        <>
          {item.name} {item.quantity && <span class="soft">· {item.quantity}</span>}
        </>,
        nameOf(item.buyerId),
        item.estCostCents > 0 && formatAmount(item.estCostCents, currency),
        item.actualCostCents !== null && formatAmount(item.actualCostCents, currency),
      ])}
    />
  ));
}

export function expenseTables({ event, expenses, nameOf }: WholePlan): VNode[] {
  if (expenses.length === 0) return [];
  return [
    <PrintedTable
      title="Expenses"
      columns={[
        { heading: 'Date', size: 'short' },
        { heading: 'For' },
        { heading: 'Paid by', size: 'medium' },
        { heading: 'Amount', size: 'amount' },
      ]}
      rows={expenses.map((expense) => [
        formatDay(expense.spentOn, 'briefWithYear'),
        expense.description,
        nameOf(expense.paidBy),
        formatAmount(expense.amountCents, event.org.currency),
      ])}
    />,
  ];
}
