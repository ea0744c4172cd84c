import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Chips, type Choice } from '../controls/Chips';
import { Field } from './Field';
import type { FieldProps } from './use-form';

interface ChoiceFieldProps<Typed extends FieldValues> extends FieldProps<Typed> {
  choices: readonly Choice<string | number | null>[];
}

export function ChoiceField<Typed extends FieldValues>({
  form,
  name,
  label,
  hint,
  choices,
}: ChoiceFieldProps<Typed>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Chips<string | number | null>
        label={label}
        choices={choices}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

/** Members or areas as choices, after a choice of none if that has a label. */
export function choicesOf(
  records: readonly { id: string; name: string }[],
  noneLabel?: string,
): Choice<string | null>[] {
  const choices = records.map(({ id, name }) => ({ value: id, label: name }));
  return noneLabel ? [{ value: null, label: noneLabel }, ...choices] : choices;
}
