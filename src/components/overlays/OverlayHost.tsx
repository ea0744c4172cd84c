import { PortalProvider } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { OpenDialog } from './OpenDialog';
import { Overlays } from './pile';
import { ToastOutlet } from './ToastOutlet';

interface OverlayHostProps {
  children: ReactNode;
}

/** Where sheets, dialogs and toasts are drawn. It also keeps screens and their toasts above the keyboard. */
export function OverlayHost({ children }: OverlayHostProps): ReactNode {
  // A browser's modal dialog does this by itself.
  const isCovered = !Overlays.useIsEmpty() && Platform.OS !== 'web';
  return (
    <PortalProvider>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {/* Never flattened, or each sheet would move every screen to another native parent. */}
        <View collapsable={false} aria-hidden={isCovered} style={styles.fill}>
          {children}
          <ToastOutlet />
        </View>
      </KeyboardAvoidingView>
      <OpenDialog />
    </PortalProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
