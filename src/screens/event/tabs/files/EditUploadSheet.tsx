import { newUploadSchema, type EventFile, type UploadKind } from '@bunting/core';
import type { ReactNode } from 'react';
import { ChoiceField, FormSheet, TextField, useForm } from '../../../../components';
import { useFileChanges } from '../../../../services/files.service';
import { TAG_CHOICES } from './file-kinds';

interface EditUploadSheetProps {
  file: EventFile;
  onClose: () => void;
}

const editFormSchema = newUploadSchema.pick({ name: true, kind: true });

export function EditUploadSheet({
  file: { id, eventId, name, kind },
  onClose,
}: EditUploadSheetProps): ReactNode {
  const { update, remove } = useFileChanges(eventId);
  const form = useForm({
    schema: editFormSchema,
    startingValues: { name, kind: kind as UploadKind },
    save: (_, changes) => update({ id, changes }).then(onClose),
  });
  const removal = {
    label: 'Delete file',
    title: 'Delete this file?',
    message: `"${name}" will be gone for the whole board.${kind === 'receipt' ? ' Its expense stays, without a receipt.' : ''}`,
    run: () => remove(id),
  };

  return (
    <FormSheet form={form} title="Edit file" submitLabel="Save" removal={removal} onClose={onClose}>
      <TextField form={form} name="name" label="Name" submits />
      <ChoiceField form={form} name="kind" label="Tag" choices={TAG_CHOICES} />
    </FormSheet>
  );
}
