import {
  amountAsTyped,
  formatAmount,
  formatDayFrom,
  joinDetails,
  type EventFile,
  type Expense,
} from '@bunting/core';
import type { ReactNode } from 'react';
import {
  ChoiceField,
  choicesOf,
  FormSheet,
  MomentField,
  Text,
  TextField,
  useForm,
  type Form,
} from '../../../../components';
import { useBoard } from '../../../../contexts/BoardContext';
import { useExpenseChanges } from '../../../../services/expenses.service';
import { useMembers } from '../../../../services/members.service';
import { useNewId } from '../../../../utils/use-new-id';
import { useQueueReceipt } from '../../uploads/use-queue-receipt';
import { expenseFormSchema, type ExpenseFormValues } from './expense-form';
import { ReceiptField } from './ReceiptField';

interface ExpenseFieldsProps {
  form: Form<ExpenseFormValues>;
  expense: Expense | undefined;
}

function ExpenseFields({ form, expense }: ExpenseFieldsProps): ReactNode {
  const { currency } = useBoard().org;
  const payers = (useMembers().data ?? []).filter(
    ({ id, status }) => status !== 'removed' || id === expense?.paidBy,
  );
  return (
    <>
      <TextField form={form} name="description" label="What it was for" />
      <TextField
        form={form}
        name="amountCents"
        label={`Amount (${currency})`}
        hint={expense?.shoppingItemId ? 'Its cost on the shopping list changes too.' : undefined}
        kind="amount"
        submits
      />
      <MomentField form={form} name="spentOn" label="Date" mode="date" />
      <ChoiceField form={form} name="paidBy" label="Paid by" choices={choicesOf(payers, 'The group')} />
    </>
  );
}

function whatDeletingDoes(expense: Expense, currency: string): string {
  return [
    `${formatAmount(expense.amountCents, currency)} for "${expense.description}" will leave the budget.`,
    expense.shoppingItemId && 'Its shopping item will be marked as not bought.',
    expense.receiptFileId && 'Its receipt stays in Files.',
  ]
    .filter(Boolean)
    .join(' ');
}

interface ExpenseSheetProps {
  eventId: string;
  /** Missing for a new one. */
  expense?: Expense;
  receipt?: EventFile;
  onClose: () => void;
}

/** The whole expense for those who may edit, and only its receipt for a viewer who paid it. */
export function ExpenseSheet({ eventId, expense, receipt, onClose }: ExpenseSheetProps): ReactNode {
  const newId = useNewId();
  const id = expense?.id ?? newId;
  const { org, me, canEdit } = useBoard();
  const { add, update, remove } = useExpenseChanges(eventId);
  const queueReceipt = useQueueReceipt(eventId);
  const { description = '', paidBy = me.id, spentOn = org.today, receiptFileId = null } = expense ?? {};
  const amountCents = expense ? amountAsTyped(expense.amountCents) : '';

  const form = useForm({
    schema: expenseFormSchema,
    startingValues: { description, amountCents, paidBy, spentOn, receiptFileId, newReceipt: null },
    async save({ newReceipt, ...values }, { newReceipt: _, ...changes }) {
      if (!expense) await add({ ...values, id });
      // A receipt alone needs no call, so it can be added offline.
      else if (Object.keys(changes).length > 0) await update({ id, changes });
      if (newReceipt) await queueReceipt(newReceipt, { expenseId: id }, values.description);
      onClose();
    },
  });
  const removal = expense && {
    label: 'Delete expense',
    title: 'Delete this expense?',
    message: whatDeletingDoes(expense, org.currency),
    run: () => remove(id),
  };
  const editorsTitle = expense ? 'Edit expense' : 'New expense';

  return (
    <FormSheet
      form={form}
      title={canEdit ? editorsTitle : description}
      submitLabel={expense ? 'Save' : 'Add expense'}
      removal={canEdit ? removal : undefined}
      onClose={onClose}
    >
      {canEdit && <ExpenseFields form={form} expense={expense} />}
      {!canEdit && expense && (
        <Text color="inkSoft">
          {joinDetails(
            `You paid ${formatAmount(expense.amountCents, org.currency)}`,
            formatDayFrom(org.today, spentOn),
          )}
        </Text>
      )}
      <ReceiptField form={form} receipt={receipt} />
    </FormSheet>
  );
}
