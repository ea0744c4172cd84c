import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { sizes, space } from '../../theme';
import { Text } from '../basics/Text';
import { CheckMark } from '../controls/Checkbox';
import { Touchable } from '../controls/Touchable';
import type { FieldProps } from './use-form';

export function CheckField<Typed extends FieldValues>({
  form,
  name,
  label,
}: Omit<FieldProps<Typed>, 'hint'>): ReactNode {
  const { field } = useController({ control: form.control, name });
  return (
    <Touchable
      role="checkbox"
      aria-checked={field.value}
      onPress={() => field.onChange(!field.value)}
      style={styles.row}
    >
      <CheckMark meaning="chosen" checked={field.value} />
      <Text grow>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: sizes.touch },
});
