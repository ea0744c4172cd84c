import { PortalProvider } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { OpenDialog } from './OpenDialog';
import { ToastOutlet } from './ToastOutlet';

interface OverlayHostProps {
  children: ReactNode;
}

/** Where sheets, dialogs and toasts are drawn. It also keeps the screens under them above the keyboard. */
export function OverlayHost({ children }: OverlayHostProps): ReactNode {
  return (
    <PortalProvider>
      <KeyboardAvoidingView behavior="padding" style={styles.screens}>
        {children}
      </KeyboardAvoidingView>
      <ToastOutlet />
      <OpenDialog />
    </PortalProvider>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
