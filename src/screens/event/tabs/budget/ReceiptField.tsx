import type { EventFile } from '@bunting/core';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Field, IconButton, ListRow, type Form } from '../../../../components';
import { FileField } from '../../uploads/FileField';
import { Thumbnail } from '../../uploads/Thumbnail';
import { PreviewSheet } from '../files/PreviewSheet';
import type { ExpenseFormValues } from './expense-form';

interface ReceiptFieldProps {
  form: Form<ExpenseFormValues>;
  /** The one that the expense has now. */
  receipt: EventFile | undefined;
}

export function ReceiptField({ form, receipt }: ReceiptFieldProps): ReactNode {
  const { field } = useController({ control: form.control, name: 'receiptFileId' });
  const [isPreviewing, setIsPreviewing] = useState(false);

  if (!receipt || !field.value) {
    return (
      <FileField
        form={form}
        name="newReceipt"
        label="Receipt"
        hint={receipt && 'The old one stays in Files.'}
      />
    );
  }
  return (
    <Field label="Receipt">
      <ListRow
        flat
        leading={<Thumbnail file={receipt} />}
        title={receipt.name}
        onPress={() => setIsPreviewing(true)}
        actions={
          <IconButton
            variant="bare"
            icon={X}
            label="Remove the receipt"
            onPress={() => field.onChange(null)}
          />
        }
      />
      {isPreviewing && <PreviewSheet file={receipt} onClose={() => setIsPreviewing(false)} />}
    </Field>
  );
}
