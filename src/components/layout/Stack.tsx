import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space, stylesFor, type Space } from '../../theme';

interface StackProps extends ViewProps {
  gap?: Space;
  /** Takes the room that is left in its parent. */
  grow?: boolean;
}

/** Children, top to bottom. */
export function Stack({ gap, grow, style, ...props }: StackProps): ReactNode {
  return <View style={[gap && gaps[gap], grow && styles.grow, style]} {...props} />;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Pushes the first and the last child to the edges. */
  spread?: boolean;
}

/** Children, side by side. */
export function Row({ gap = 'sm', wrap, spread, style, ...props }: RowProps): ReactNode {
  return (
    <Stack
      style={[styles.row, columnGaps[gap], wrap && styles.wrap, spread && styles.spread, style]}
      {...props}
    />
  );
}

interface PairProps {
  children: [ReactNode, ReactNode];
}

/** Two fields or buttons of equal width. */
export function Pair({ children: [left, right] }: PairProps): ReactNode {
  return (
    <View style={styles.pair}>
      <Stack grow>{left}</Stack>
      <Stack grow>{right}</Stack>
    </View>
  );
}

const gaps = stylesFor(space, (gap) => ({ gap }));
const columnGaps = stylesFor(space, (columnGap) => ({ columnGap }));

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap', rowGap: space.xs },
  spread: { justifyContent: 'space-between' },
  pair: { flexDirection: 'row', gap: space.md },
});
