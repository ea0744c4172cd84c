import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { colors, motion } from '../../theme';
import { spaceKeyProps } from './space-key';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Whatever can be tapped: it has a role, and shows that it is pressed. */
export function Touchable({ style, role = 'button', onPress, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.focusRing,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...(role !== 'button' && spaceKeyProps(onPress))}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  focusRing: { outlineColor: colors.action },
  pressed: { opacity: motion.pressedOpacity },
  disabled: { opacity: motion.disabledOpacity },
});
