import { amountAsTyped, typedAmountOrZeroField, type PlannedEvent } from '@bunting/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { FormSheet, TextField, useForm } from '../../../../components';
import { useBoard } from '../../../../contexts/BoardContext';
import { useEditEvent } from '../../../../services/events.service';

interface TotalSheetProps {
  event: PlannedEvent;
  onClose: () => void;
}

const totalFormSchema = z.object({ budgetTotalCents: typedAmountOrZeroField });

export function TotalSheet({ event: { id, budgetTotalCents }, onClose }: TotalSheetProps): ReactNode {
  const { currency } = useBoard().org;
  const editEvent = useEditEvent();
  const form = useForm({
    schema: totalFormSchema,
    startingValues: { budgetTotalCents: budgetTotalCents === 0 ? '' : amountAsTyped(budgetTotalCents) },
    save: (_, changes) => editEvent({ id, changes }).then(onClose),
  });
  return (
    <FormSheet form={form} title="Budget" submitLabel="Save" onClose={onClose}>
      <TextField form={form} name="budgetTotalCents" label={`Total (${currency})`} kind="amount" submits />
    </FormSheet>
  );
}
