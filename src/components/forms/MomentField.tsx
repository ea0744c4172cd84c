import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { IconButton } from '../controls/IconButton';
import { Row, Stack } from '../layout/Stack';
import { Field } from './Field';
import { MomentPicker } from './MomentPicker';
import type { FieldProps } from './use-form';

interface MomentFieldProps<Typed extends FieldValues> extends FieldProps<Typed> {
  /** The form holds `2027-10-23` for a date, `14:00` for a time, and null for neither. */
  mode: 'date' | 'time';
  optional?: boolean;
}

export function MomentField<Typed extends FieldValues>({
  form,
  name,
  label,
  hint,
  mode,
  optional,
}: MomentFieldProps<Typed>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Row gap="xs">
        <Stack grow>
          <MomentPicker
            mode={mode}
            label={label}
            value={field.value}
            onChange={field.onChange}
            invalid={fieldState.invalid}
          />
        </Stack>
        {optional && field.value !== null && (
          <IconButton
            variant="bare"
            icon={X}
            label={`Clear the ${mode}`}
            onPress={() => field.onChange(null)}
          />
        )}
      </Row>
    </Field>
  );
}
