import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors, sizes, type Color } from '../../theme';

/** Imported one by one, from `lucide-react-native/icons/<name>`: the package's root adds megabytes. */
export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  size?: number;
  color?: Color;
}

export function Icon({ glyph: Drawing, size = sizes.icon, color = 'inkSoft' }: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Drawing size={size} color={colors[color]} />
    </View>
  );
}
