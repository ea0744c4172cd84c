import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, corners, lift, sizes, space } from '../../theme';
import { Text } from '../basics/Text';
import { Touchable } from '../controls/Touchable';
import { usePageMargin } from '../layout/window-width';
import { ToastOutlets } from './pile';
import { attempt, hideToast, useToast } from './toasts';

interface ToastOutletProps {
  overSheet?: boolean;
}

const ABOVE_FLOATING_ACTION = 140;

/** The app and each open sheet have one. Only the topmost shows the toast, so that nothing covers it. */
export function ToastOutlet({ overSheet }: ToastOutletProps): ReactNode {
  const isTopmost = ToastOutlets.useIsTopmost();
  const toast = useToast((state) => state.toast);
  const { top, bottom } = useSafeAreaInsets();
  const margin = usePageMargin();

  if (!toast || !isTopmost) return null;
  const { text, action, isFailure } = toast;
  // At the top, neither a sheet's buttons nor an open keyboard are in the way.
  const position =
    overSheet || isFailure ? { top: top + space.lg } : { bottom: bottom + ABOVE_FLOATING_ACTION };

  return (
    <View style={[styles.lane, position, { left: margin, right: margin }]}>
      <View role={isFailure ? 'alert' : 'status'} style={[styles.toast, isFailure && styles.failure]}>
        <Text variant="label" color="onSolid" numberOfLines={action && 2} style={styles.text}>
          {text}
        </Text>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              hideToast();
              attempt(action.onPress);
            }}
          >
            <Text variant="label" color="actionWash" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { position: 'absolute', alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    borderRadius: corners.row,
    backgroundColor: colors.ink,
    pointerEvents: 'box-none',
    ...lift.floating,
  },
  failure: { backgroundColor: colors.dangerInk },
  text: { paddingHorizontal: space.lg, paddingVertical: 14 },
  action: { minHeight: sizes.touch, justifyContent: 'center', paddingRight: space.lg, paddingLeft: space.sm },
  actionLabel: { textDecorationLine: 'underline' },
});
