import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { avatarColors, colors, corners } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  /** Without a name, it shows an empty seat. */
  name: string | undefined;
  size?: number;
}

function initialsOf(name: string): string {
  const letters = name.split(/\s+/).map((word) => [...word][0]);
  return [letters.shift(), letters.pop()].join('').toUpperCase();
}

function colorOf(name: string): string | undefined {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return avatarColors[sum % avatarColors.length];
}

export function Avatar({ name, size = 32 }: AvatarProps): ReactNode {
  return (
    <View
      role="img"
      aria-label={name ?? 'Nobody yet'}
      style={[
        styles.circle,
        { width: size, height: size },
        name ? { backgroundColor: colorOf(name) } : styles.empty,
      ]}
    >
      {name ? (
        <Text variant={size > 32 ? 'label' : 'tag'} color="onSolid" allowFontScaling={false}>
          {initialsOf(name)}
        </Text>
      ) : (
        <Icon glyph={UserPlus} size={size / 2} color="inkFaint" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: corners.full, alignItems: 'center', justifyContent: 'center' },
  empty: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.inkFaint },
});
