import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, corners, sizes, space } from '../../theme';
import { Icon, type Glyph } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Left out for a chip that does something, and is not a choice. */
  selected?: boolean;
  role?: 'radio' | 'checkbox';
  icon?: Glyph;
}

export function Chip({ label, onPress, selected, role = 'checkbox', icon }: ChipProps): ReactNode {
  const isChoice = selected !== undefined;
  const restingInk = isChoice ? 'inkSoft' : 'actionInk';
  const ink = selected ? 'onSolid' : restingInk;
  return (
    <Touchable
      role={isChoice ? role : 'button'}
      aria-checked={selected}
      aria-label={label}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon glyph={icon} size={16} color={ink} />}
        <Text variant="chip" color={ink} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChipsProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** One row that scrolls sideways, for filters. Otherwise the chips wrap. */
  scrolls?: boolean;
}

/** One choice among a few. */
export function Chips<Value>({ label, choices, value, onChange, scrolls }: ChipsProps<Value>): ReactNode {
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, scrolls ? styles.scrolling : styles.wrapping]}
    >
      {choices.map((choice) => (
        <Chip
          key={String(choice.value)}
          role="radio"
          label={choice.label}
          selected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  );
  if (!scrolls) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', columnGap: space.sm },
  wrapping: { flexWrap: 'wrap' },
  // It reaches over the page's margins, so that chips slide out at the screen's edge.
  scroller: { marginHorizontal: -space.edge },
  scrolling: { paddingHorizontal: space.edge },
  target: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: 260,
    justifyContent: 'center',
    borderRadius: corners.full,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: corners.full,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.action, borderColor: colors.action },
});
