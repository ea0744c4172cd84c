import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import type { OverlayProps } from './Overlay';
import { Overlays } from './pile';

/** In a browser, Modal keeps the keyboard's focus inside and hears Escape. */
export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactNode {
  const isTopmost = Overlays.useIsTopmost();
  return (
    <Modal transparent aria-hidden={!isTopmost} aria-label={label} onRequestClose={onRequestClose}>
      {/* Takes the first focus, which would otherwise scroll to a sheet that is still sliding in. */}
      <View tabIndex={-1} />
      {children}
    </Modal>
  );
}
