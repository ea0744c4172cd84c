import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Stack } from '../components';

interface InertUnlessFocusedProps {
  children: ReactNode;
}

/** A tab that was left stays mounted. In a browser, this keeps the keyboard from reaching its hidden controls. */
export function InertUnlessFocused({ children }: InertUnlessFocusedProps): ReactNode {
  const browserProps = { inert: !useIsFocused() };
  return (
    <Stack grow {...browserProps}>
      {children}
    </Stack>
  );
}
