import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import type { Choice } from '../controls/Chips';
import { Touchable } from '../controls/Touchable';
import { Row } from '../layout/Stack';
import { PickerSheet } from '../overlays/PickerSheet';
import { Field, fieldStyles } from './Field';
import type { FieldProps } from './use-form';

interface SearchableFieldProps<Typed extends FieldValues> extends FieldProps<Typed> {
  choices: Choice<string>[];
}

/** One choice among too many for chips. */
export function SearchableField<Typed extends FieldValues>({
  form,
  name,
  label,
  hint,
  choices,
}: SearchableFieldProps<Typed>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const [isOpen, setIsOpen] = useState(false);
  const shown = choices.find(({ value }) => value === field.value)?.label ?? String(field.value);

  function choose(value: string): void {
    field.onChange(value);
    setIsOpen(false);
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Touchable
        aria-label={`${label}: ${shown}`}
        onPress={() => setIsOpen(true)}
        style={[fieldStyles.box, fieldStyles.button]}
      >
        <Row spread>
          <Text variant="input">{shown}</Text>
          <Icon glyph={ChevronDown} />
        </Row>
      </Touchable>
      {isOpen && (
        <PickerSheet title={label} choices={choices} onChoose={choose} onClose={() => setIsOpen(false)} />
      )}
    </Field>
  );
}
