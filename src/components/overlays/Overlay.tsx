import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useId, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { Overlays } from './pile';

export interface OverlayProps {
  label: string;
  /** Android's back button, VoiceOver's escape gesture, or a keyboard's Escape. */
  onRequestClose: () => void;
  children: ReactNode;
}

function Layer({ label, onRequestClose, children }: OverlayProps): ReactNode {
  const id = useId();
  const isTopmost = Overlays.useIsTopmost();
  const requestClose = useEffectEvent(onRequestClose);
  useEffect(() => {
    // A sheet rises only for its own fields, so a keyboard that is up already would cover it.
    Keyboard.dismiss();
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => listener.remove();
  }, []);

  return (
    <Portal>
      <View
        // The host draws its portals without keys, so one would inherit the state of another that closed.
        key={id}
        // Flattened away, the view would not hear the escape gesture.
        collapsable={false}
        role="dialog"
        // Not `aria-modal`, which a phone's View ignores.
        aria-hidden={!isTopmost}
        aria-label={label}
        onAccessibilityEscape={onRequestClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}

/**
 * A layer over the whole app. It is a portal, since iOS can't open a picker or a second Modal while one is
 * closing. Its children see the contexts above OverlayHost, and not those of the screen that opened it.
 * When a tapped banner leads to another screen, it is put away until its own is back.
 */
export function Overlay(props: OverlayProps): ReactNode {
  return useIsFocused() && <Layer {...props} />;
}
