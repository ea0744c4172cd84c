import { formatAmount, typedAmountField, type ShoppingItem } from '@bunting/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { FormSheet, TextField, useForm } from '../../../../components';
import { useBoard } from '../../../../contexts/BoardContext';
import { useShoppingChanges } from '../../../../services/shopping.service';

interface PurchaseSheetProps {
  item: Pick<ShoppingItem, 'id' | 'eventId' | 'name' | 'estCostCents'>;
  onClose: () => void;
}

const purchaseFormSchema = z.object({ actualCostCents: typedAmountField });

/** Asks what an item cost, and marks it as bought. */
export function PurchaseSheet({ item, onClose }: PurchaseSheetProps): ReactNode {
  const { currency } = useBoard().org;
  const { update } = useShoppingChanges(item.eventId);
  const form = useForm({
    schema: purchaseFormSchema,
    startingValues: { actualCostCents: '' },
    save: (cost) => update({ id: item.id, changes: { bought: true, ...cost } }).then(onClose),
  });

  return (
    <FormSheet form={form} title={item.name} submitLabel="Mark as bought" onClose={onClose}>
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
    </FormSheet>
  );
}
