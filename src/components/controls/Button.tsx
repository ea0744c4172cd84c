import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, corners, lift, sizes, space } from '../../theme';
import { Icon, type Glyph } from '../basics/Icon';
import { Text } from '../basics/Text';
import { useDialog } from '../overlays/dialogs';
import { showFailure } from '../overlays/toasts';
import { Touchable } from './Touchable';

const INKS = {
  primary: 'onSolid',
  secondary: 'actionInk',
  soft: 'actionInk',
  link: 'actionInk',
  danger: 'onSolid',
  dangerLink: 'dangerInk',
} as const;

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button spins and ignores taps. Its failure shows as a toast. */
  onPress: () => unknown;
  variant?: keyof typeof INKS;
  icon?: Glyph;
  busy?: boolean;
  disabled?: boolean;
  /** For a screen reader, where the label leans on what stands around it. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  disabled,
  spokenLabel,
  style,
}: ButtonProps): ReactNode {
  const [isPending, setIsPending] = useState(false);
  const isBusy = busy === true || isPending;
  // While it waits for an answer to its own question, nothing is under way yet.
  const isSpinning = useDialog(({ question }) => isBusy && question === null);
  const ink = INKS[variant];
  const isLink = variant === 'link' || variant === 'dangerLink';

  function press(): void {
    if (isBusy) return;
    const outcome = onPress();
    if (!(outcome instanceof Promise)) return;
    setIsPending(true);
    void outcome.catch(showFailure).finally(() => setIsPending(false));
  }

  return (
    <Touchable
      onPress={press}
      disabled={disabled}
      aria-busy={isBusy}
      aria-label={spokenLabel ?? label}
      style={[styles.button, styles[variant], style]}
    >
      {isSpinning ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon glyph={icon} color={ink} />
      )}
      <Text variant={isLink ? 'label' : 'strong'} color={ink} centered={!(isLink && icon)}>
        {label}
      </Text>
    </Touchable>
  );
}

const bare = { minHeight: sizes.touch, paddingHorizontal: space.xs, gap: space.xs };

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: sizes.control,
    minWidth: sizes.touch,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: corners.row,
  },
  primary: { backgroundColor: colors.action, outlineOffset: 2 },
  secondary: { backgroundColor: colors.card, ...lift.card },
  soft: { backgroundColor: colors.actionWash },
  danger: { backgroundColor: colors.dangerInk, outlineOffset: 2 },
  link: bare,
  dangerLink: bare,
});
