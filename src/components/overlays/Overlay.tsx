import { Portal } from '@gorhom/portal';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { createPile } from './pile';

export interface OverlayProps {
  label: string;
  /** Android's back button, VoiceOver's escape gesture, or a keyboard's Escape. */
  onRequestClose: () => void;
  children: ReactNode;
}

// Two modal views side by side would hide each other from VoiceOver.
const useIsTopmost = createPile();

/**
 * A layer over the whole app. It is a portal, since iOS can't open a picker or a second Modal while one is
 * closing. Its children see the contexts above OverlayHost, and not those of the screen that opened it.
 */
export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactNode {
  const isTopmost = useIsTopmost();
  const requestClose = useEffectEvent(onRequestClose);
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => listener.remove();
  }, []);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal={isTopmost}
        aria-label={label}
        onAccessibilityEscape={onRequestClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}
