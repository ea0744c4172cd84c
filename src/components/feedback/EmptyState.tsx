import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, space } from '../../theme';
import { Icon, type Glyph } from '../basics/Icon';
import { Text } from '../basics/Text';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  /** What to do next. */
  hint?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <View style={styles.badge}>
        <Icon glyph={icon} size={28} color="actionInk" />
      </View>
      <Text variant="section" centered>
        {title}
      </Text>
      {hint ? (
        <Text color="inkSoft" centered>
          {hint}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingVertical: space.xxl,
    paddingHorizontal: space.lg,
  },
  badge: { padding: space.edge, borderRadius: corners.full, backgroundColor: colors.actionWash },
});
