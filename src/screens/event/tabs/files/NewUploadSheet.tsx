import { fitFileName, newUploadSchema, NO_FILE_CHOSEN } from '@bunting/core';
import type { ReactNode } from 'react';
import { ChoiceField, FormSheet, TextField, useForm } from '../../../../components';
import { useDevice } from '../../../../contexts/DeviceContext';
import type { PickedFile } from '../../../../device/media';
import { queueUpload } from '../../../../services/uploads.service';
import { FileField, pickedFileField } from '../../uploads/FileField';
import { TAG_CHOICES } from './file-kinds';

interface NewUploadSheetProps {
  eventId: string;
  onClose: () => void;
}

const uploadFormSchema = newUploadSchema
  .pick({ name: true, kind: true })
  .extend({ file: pickedFileField.refine((file) => file !== null, NO_FILE_CHOSEN) });

export function NewUploadSheet({ eventId, onClose }: NewUploadSheetProps): ReactNode {
  const { media } = useDevice();
  const form = useForm({
    schema: uploadFormSchema,
    startingValues: { file: null, name: '', kind: 'photo' },
    save: ({ file, ...details }) => queueUpload(media, file, { ...details, eventId }).then(onClose),
  });

  /** Fills in what the member hasn't set by hand. */
  function suggestDetails({ name, mime }: PickedFile): void {
    if (!form.getFieldState('name').isDirty) form.resetField('name', { defaultValue: fitFileName(name) });
    if (!form.getFieldState('kind').isDirty) {
      form.resetField('kind', { defaultValue: mime === 'application/pdf' ? 'contract' : 'photo' });
    }
  }

  return (
    <FormSheet form={form} title="Upload a file" submitLabel="Upload" onClose={onClose}>
      <FileField form={form} name="file" label="File" onPick={suggestDetails} />
      <TextField form={form} name="name" label="Name" submits />
      <ChoiceField form={form} name="kind" label="Tag" choices={TAG_CHOICES} />
    </FormSheet>
  );
}
