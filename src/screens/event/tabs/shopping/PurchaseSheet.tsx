import { amountAsTyped, formatAmount, typedAmountField, type ShoppingItem } from '@bunting/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { FormSheet, TextField, useForm } from '../../../../components';
import { useBoard } from '../../../../contexts/BoardContext';
import { useShoppingChanges } from '../../../../services/shopping.service';
import { FileField, pickedFileField } from '../../uploads/FileField';
import { useQueueReceipt } from '../../uploads/use-queue-receipt';

interface PurchaseSheetProps {
  item: ShoppingItem;
  onClose: () => void;
}

const purchaseFormSchema = z.object({ actualCostCents: typedAmountField, receipt: pickedFileField });

/** Asks what an item cost, and marks it as bought. */
export function PurchaseSheet({ item, onClose }: PurchaseSheetProps): ReactNode {
  const { currency } = useBoard().org;
  const { update } = useShoppingChanges(item.eventId);
  const queueReceipt = useQueueReceipt(item.eventId);
  const form = useForm({
    schema: purchaseFormSchema,
    startingValues: {
      actualCostCents: item.actualCostCents === null ? '' : amountAsTyped(item.actualCostCents),
      receipt: null,
    },
    async save({ actualCostCents, receipt }) {
      await update({ id: item.id, changes: { bought: true, actualCostCents } });
      if (receipt) await queueReceipt(receipt, { shoppingItemId: item.id }, item.name);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={item.name}
      submitLabel={item.bought ? 'Save' : 'Mark as bought'}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="actualCostCents"
        label={`Actual cost (${currency})`}
        hint={
          item.estCostCents > 0 ? `The estimate was ${formatAmount(item.estCostCents, currency)}.` : undefined
        }
        kind="amount"
        submits
      />
      <FileField form={form} name="receipt" label="Receipt (optional)" />
    </FormSheet>
  );
}
