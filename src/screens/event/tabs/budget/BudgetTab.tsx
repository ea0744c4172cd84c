import { canChangeExpense, type EventFile, type Expense } from '@bunting/core';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactNode } from 'react';
import { EmptyState, FloatingAction, List, Loaded, SectionHeading, Stack } from '../../../../components';
import { useBoard } from '../../../../contexts/BoardContext';
import type { EventTabProps } from '../../../../navigation/types';
import { useEvent } from '../../../../services/events.service';
import { useExpenses } from '../../../../services/expenses.service';
import { useFiles } from '../../../../services/files.service';
import { useMembers, usePeople } from '../../../../services/members.service';
import { useMyUploads } from '../../../../stores/uploads.store';
import { WaitingUploads } from '../../uploads/WaitingUploads';
import { PreviewSheet } from '../files/PreviewSheet';
import { BudgetCard } from './BudgetCard';
import { ExpenseRow } from './ExpenseRow';
import { ExpenseSheet } from './ExpenseSheet';
import { TotalSheet } from './TotalSheet';

type OpenSheet =
  | { kind: 'total' }
  | { kind: 'expense'; expense?: Expense; receipt?: EventFile }
  | { kind: 'receipt'; receipt: EventFile };

function newestFirst(expenses: Expense[]): Expense[] {
  return [...expenses].sort((one, other) => one.spentOn.localeCompare(other.spentOn)).reverse();
}

export function BudgetTab({ event }: EventTabProps<'Budget'>): ReactNode {
  const { me, canEdit } = useBoard();
  const queries = [useExpenses(event.id), useFiles(event.id), useMembers(), useEvent(event.id)] as const;
  const people = usePeople();
  const receipts = useMyUploads(event.id).filter(({ receiptFor }) => receiptFor);
  const [sheet, setSheet] = useState<OpenSheet>();
  const close = (): void => setSheet(undefined);

  function renderExpense(expense: Expense, files: EventFile[]): ReactNode {
    const receipt = files.find(({ id }) => id === expense.receiptFileId);
    const itsSheet: OpenSheet | undefined = canChangeExpense(me, expense, { receiptFileId: null })
      ? { kind: 'expense', expense, receipt }
      : receipt && { kind: 'receipt', receipt };
    return (
      <ExpenseRow
        expense={expense}
        payerName={people.find(expense.paidBy)?.name}
        receipt={receipt}
        onOpen={itsSheet && (() => setSheet(itsSheet))}
      />
    );
  }

  return (
    <Loaded queries={[...queries]}>
      {(expenses, files) => (
        <>
          <List
            items={newestFirst(expenses)}
            keyOf={({ id }) => id}
            renderItem={(expense) => renderExpense(expense, files)}
            refreshes={[...queries]}
            header={
              <Stack gap="sm">
                <BudgetCard event={event} onChangeTotal={() => setSheet({ kind: 'total' })} />
                <WaitingUploads uploads={receipts} />
                {expenses.length > 0 && <SectionHeading title="Expenses" />}
              </Stack>
            }
            empty={
              <EmptyState
                icon={ReceiptText}
                title="Nothing spent yet"
                hint={`Shopping items show here once they are bought.${canEdit ? ' Add any other cost as an expense.' : ''}`}
              />
            }
          />
          {canEdit && <FloatingAction label="New expense" onPress={() => setSheet({ kind: 'expense' })} />}
          {sheet?.kind === 'total' && <TotalSheet event={event} onClose={close} />}
          {sheet?.kind === 'receipt' && <PreviewSheet file={sheet.receipt} onClose={close} />}
          {sheet?.kind === 'expense' && (
            <ExpenseSheet
              eventId={event.id}
              expense={sheet.expense}
              receipt={sheet.receipt}
              onClose={close}
            />
          )}
        </>
      )}
    </Loaded>
  );
}
