import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { colors, stylesFor, textStyles, type Color } from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof textStyles;
  color?: Color;
  centered?: boolean;
  /** Takes the room that is left in a row. */
  grow?: boolean;
}

export function Text({ variant = 'body', color, centered, grow, style, ...props }: TextProps): ReactNode {
  const ink = color ?? (variant === 'detail' || variant === 'small' ? 'inkSoft' : 'ink');
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        variants[variant],
        styles.text,
        inks[ink],
        centered && styles.centered,
        grow && styles.grow,
        style,
      ]}
      {...props}
    />
  );
}

const variants = stylesFor(textStyles, (style) => ({ ...style }));
const inks = stylesFor(colors, (color) => ({ color }));

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
  grow: { flex: 1 },
});
