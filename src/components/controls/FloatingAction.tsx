import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corners, lift, space } from '../../theme';
import { usePageMargin } from '../layout/window-width';
import { Button, type ButtonProps } from './Button';

/** A screen's main action. It goes after the list that it floats over. */
export function FloatingAction({
  icon = Plus,
  ...props
}: Pick<ButtonProps, 'label' | 'onPress' | 'icon'>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const right = usePageMargin();
  return <Button icon={icon} style={[styles.floating, { right, bottom: bottom + space.lg }]} {...props} />;
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    borderRadius: corners.full,
    paddingHorizontal: space.edge,
    ...lift.floating,
  },
});
