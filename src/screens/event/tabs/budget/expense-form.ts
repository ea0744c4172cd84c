import { dateField, newExpenseSchema, typedAmountField } from '@bunting/core';
import type { z } from 'zod';
import { pickedFileField } from '../../uploads/FileField';

export const expenseFormSchema = newExpenseSchema
  .pick({ description: true, paidBy: true, receiptFileId: true })
  .extend({ amountCents: typedAmountField, spentOn: dateField, newReceipt: pickedFileField });
export type ExpenseFormValues = z.input<typeof expenseFormSchema>;
