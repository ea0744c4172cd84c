import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, lift, sizes, space } from '../../theme';
import { Icon, type Glyph } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: Glyph;
  label: string;
  onPress: () => void;
  /** 'round' sits in a header, 'square' beside a button, and 'bare' inside a row. */
  variant?: keyof typeof INKS;
  badge?: number;
  disabled?: boolean;
}

const INKS = { round: 'ink', square: 'actionInk', bare: 'inkSoft' } as const;

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'round',
  badge = 0,
  disabled,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.bare, styles[variant]]}
    >
      <Icon glyph={icon} color={INKS[variant]} />
      {badge > 0 && (
        <View style={styles.badge}>
          <Text variant="tag" color="onSolid" allowFontScaling={false} centered>
            {badge > 9 ? '9+' : badge}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bare: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.full,
  },
  round: { backgroundColor: colors.card, ...lift.card },
  square: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: corners.row,
    backgroundColor: colors.card,
    ...lift.card,
  },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    paddingVertical: 1,
    paddingHorizontal: space.xs,
    borderRadius: corners.full,
    backgroundColor: colors.dangerInk,
  },
});
