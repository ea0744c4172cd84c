import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';
import { Stack } from '../components';
import { InViewContext } from '../contexts/InViewContext';

interface RestsOutOfViewProps {
  children: ReactNode;
}

/** A screen that was left stays mounted. Meanwhile it stops reading, and a browser's keyboard can't reach it. */
export function RestsOutOfView({ children }: RestsOutOfViewProps): ReactNode {
  const isFocused = useIsFocused();
  const browserProps = { inert: !isFocused };
  // Deferred, so that the switch is shown before the two screens redraw for it.
  const isInView = useDeferredValue(isFocused);
  return (
    <Stack grow {...browserProps}>
      <InViewContext value={isInView}>{children}</InViewContext>
    </Stack>
  );
}
