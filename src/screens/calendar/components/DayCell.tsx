import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CalendarProps } from 'react-native-calendars';
import { Text, Touchable } from '../../../components';
import { colors, corners, sizes } from '../../../theme';

type DayCellProps = ComponentProps<NonNullable<CalendarProps['dayComponent']>>;

interface DotProps {
  color: string;
  size?: number;
}

const DOT_SIZE = 6;
const DISC_SIZE = 28;

export function Dot({ color, size = DOT_SIZE }: DotProps): ReactNode {
  return <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: color }} />;
}

/** In place of the library's own, which is too small for a thumb and takes today from the phone's zone. */
export function DayCell({ date, marking = {}, onPress }: DayCellProps): ReactNode {
  const { selected, today, dots, accessibilityLabel } = marking;
  const restingInk = today ? 'actionInk' : 'ink';
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress?.(date)} style={styles.cell}>
      <View style={[styles.disc, today && styles.today, selected && styles.selected]}>
        <Text
          variant={selected || today ? 'row' : 'body'}
          color={selected ? 'onSolid' : restingInk}
          maxFontSizeMultiplier={1.3}
        >
          {date?.day}
        </Text>
      </View>
      <View style={styles.dots}>
        {dots?.map(({ color }) => (
          <Dot key={color} color={color} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    height: sizes.touch,
    borderRadius: corners.field,
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DISC_SIZE / 2,
    overflow: 'hidden',
  },
  today: { backgroundColor: colors.actionWash },
  selected: { backgroundColor: colors.action },
  dots: { flexDirection: 'row', gap: 2, height: DOT_SIZE },
});
