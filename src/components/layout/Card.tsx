import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, corners, lift, space } from '../../theme';
import { Touchable } from '../controls/Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, style }: CardProps): ReactNode {
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.card, style]}>
      {children}
    </Touchable>
  ) : (
    <View style={[styles.card, style]}>{children}</View>
  );
}

export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: corners.card,
    padding: space.lg,
    gap: space.md,
    ...lift.card,
  },
  divider: { height: 1, backgroundColor: colors.wash },
});
