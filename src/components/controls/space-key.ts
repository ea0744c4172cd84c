import type { KeyboardEvent } from 'react';
import { Platform } from 'react-native';

/** In a browser Space ticks a checkbox, but react-native-web hears it only on buttons. */
export function spaceKeyProps(onPress: () => void): object | undefined {
  if (Platform.OS !== 'web') return undefined;
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}
