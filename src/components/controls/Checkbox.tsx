import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, sizes, space } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from './Touchable';

interface CheckMarkProps {
  checked: boolean;
  /** 'done' is round and green; 'chosen' is square and indigo. */
  meaning?: 'done' | 'chosen';
  faint?: boolean;
}

function CheckMark({ checked, meaning = 'done', faint }: CheckMarkProps): ReactNode {
  const fill = meaning === 'done' ? colors.good : colors.action;
  return (
    <View
      style={[
        styles.mark,
        styles[meaning],
        faint && styles.faint,
        checked && { backgroundColor: fill, borderColor: fill },
      ]}
    >
      {checked && <Icon glyph={Check} size={16} color="onSolid" />}
    </View>
  );
}

interface CheckboxProps extends Omit<CheckMarkProps, 'faint'> {
  label: string;
  /** Without it, the box only shows its state. */
  onChange?: (checked: boolean) => void;
}

export function Checkbox({ label, onChange, ...mark }: CheckboxProps): ReactNode {
  if (!onChange) {
    return (
      <View aria-hidden style={styles.target}>
        <CheckMark {...mark} faint />
      </View>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={mark.checked}
      onPress={() => onChange(!mark.checked)}
      style={styles.target}
    >
      <CheckMark {...mark} />
    </Touchable>
  );
}

/** A box with its label beside it, for an option in a form. */
export function CheckRow({ label, checked, onChange }: Required<Omit<CheckboxProps, 'meaning'>>): ReactNode {
  return (
    <Touchable role="checkbox" aria-checked={checked} onPress={() => onChange(!checked)} style={styles.row}>
      <CheckMark meaning="chosen" checked={checked} />
      <Text grow>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: sizes.touch },
  target: { width: sizes.touch, height: sizes.touch, alignItems: 'center', justifyContent: 'center' },
  mark: {
    width: 24,
    height: 24,
    borderWidth: 2,
    borderColor: colors.inkFaint,
    alignItems: 'center',
    justifyContent: 'center',
  },
  done: { borderRadius: corners.full },
  chosen: { borderRadius: 7 },
  faint: { borderColor: colors.line },
});
