import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Field } from './Field';
import { Input, type InputProps } from './Input';
import type { FieldProps } from './use-form';

/** The right keyboard for each kind of text. */
const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  count: { inputMode: 'numeric', selectTextOnFocus: true },
  amount: { inputMode: 'decimal', placeholder: '0.00', selectTextOnFocus: true },
  paragraphs: { multiline: true },
} satisfies Record<string, InputProps>;

interface TextFieldProps<Typed extends FieldValues> extends FieldProps<Typed>, Omit<InputProps, 'ref'> {
  kind?: keyof typeof KINDS;
  /** Whether the return key saves the form. */
  submits?: boolean;
}

export function TextField<Typed extends FieldValues>({
  form,
  name,
  label,
  hint,
  kind = 'text',
  submits,
  ...props
}: TextFieldProps<Typed>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Input
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        onSubmitEditing={submits ? form.submit : undefined}
        invalid={fieldState.invalid}
        {...KINDS[kind]}
        {...props}
      />
    </Field>
  );
}
