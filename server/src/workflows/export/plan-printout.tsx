/** @jsxRuntime automatic @jsxImportSource preact */
import { formatAmount, formatDay, joinDetails } from '@bunting/core';
import type { ComponentChildren, VNode } from 'preact';
import { Printout } from '../../documents/printout';
import { whenAndWhere } from '../../events/when-and-where';
import { dayIn } from '../../time/zones';
import { expenseTables, shoppingTables, spotTables, taskTables } from './plan-tables';
import type { WholePlan } from './whole-plan';

interface PartProps {
  title: string;
  progress?: string;
  tables: VNode[];
  whenEmpty: string;
  children?: ComponentChildren;
}

function Part({ title, progress, tables, whenEmpty, children }: PartProps): VNode {
  const isEmpty = tables.length === 0;
  return (
    <section>
      <h2>
        {title} {!isEmpty && progress && <span class="soft">{progress}</span>}
      </h2>
      {children}
      {isEmpty ? <p class="none">{whenEmpty}</p> : tables}
    </section>
  );
}

function budgetFigures({ event, budget }: WholePlan): VNode {
  const figures = {
    Total: budget.totalCents,
    Spent: budget.spentCents,
    Planned: budget.plannedCents,
    Left: budget.leftCents,
  };
  return (
    <dl class="figures">
      {Object.entries(figures).map(([name, cents]) => (
        <div>
          <dt>{name}</dt>
          <dd class={cents < 0 ? 'danger' : undefined}>{formatAmount(cents, event.org.currency)}</dd>
        </div>
      ))}
    </dl>
  );
}

export function planPrintout(plan: WholePlan): VNode {
  const { event, tally, now } = plan;
  const today = formatDay(dayIn(now, event.org.timezone), 'briefWithYear');
  return (
    <Printout
      caption={joinDetails(event.org.name, `Event plan as of ${today}`)}
      title={event.title}
      details={whenAndWhere(event)}
    >
      <p class="soft">Contact: {event.contact.name}</p>
      {event.description && <p class="intro typed">{event.description}</p>}
      <Part
        title="Tasks"
        progress={`${tally.tasksDone} of ${tally.tasks} done`}
        tables={taskTables(plan)}
        whenEmpty="No tasks yet."
      />
      <Part
        title="Volunteers"
        progress={`${tally.placesFilled} of ${tally.placesNeeded} filled`}
        tables={spotTables(plan)}
        whenEmpty="No volunteer spots yet."
      />
      <Part
        title="Shopping"
        progress={`${tally.itemsBought} of ${tally.items} bought`}
        tables={shoppingTables(plan)}
        whenEmpty="Nothing on the shopping list yet."
      />
      <Part title="Budget" tables={expenseTables(plan)} whenEmpty="No expenses yet.">
        {budgetFigures(plan)}
      </Part>
    </Printout>
  );
}
