import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';

interface ScrimProps {
  onPress: () => void;
}

/** Dims what lies under an overlay. It takes no focus: keyboards and screen readers have a Close button. */
export function Scrim({ onPress }: ScrimProps): ReactNode {
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
      style={styles.scrim}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
});
