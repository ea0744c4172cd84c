import { FILE_TOO_LARGE, isImage, LIMITS } from '@bunting/core';
import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { Field, IconButton, ListRow, type FieldProps } from '../../../components';
import type { PickedFile } from '../../../device/media';
import { FileSources } from './FileSources';
import { Tile } from './Thumbnail';

/** What a FileField holds. */
export const pickedFileField = z
  .custom<PickedFile | null>()
  .refine((file) => (file?.sizeBytes ?? 0) <= LIMITS.uploadBytes, FILE_TOO_LARGE);

interface FileFieldProps<Typed extends FieldValues> extends FieldProps<Typed> {
  onPick?: (file: PickedFile) => void;
}

export function FileField<Typed extends FieldValues>({
  form,
  name,
  label,
  hint,
  onPick,
}: FileFieldProps<Typed>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const file: PickedFile | null = field.value;

  function pick(picked: PickedFile): void {
    field.onChange(picked);
    onPick?.(picked);
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      {file ? (
        <ListRow
          flat
          leading={<Tile icon={FileText} imageUri={isImage(file) ? file.uri : undefined} />}
          title={file.name}
          actions={
            <IconButton
              variant="bare"
              icon={X}
              label={`Remove ${file.name}`}
              onPress={() => field.onChange(null)}
            />
          }
        />
      ) : (
        <FileSources onPick={pick} />
      )}
    </Field>
  );
}
