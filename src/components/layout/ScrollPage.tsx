import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { Query } from '../feedback/Loaded';
import { Stack } from './Stack';
import { usePageScroll } from './use-page-scroll';

interface ScrollPageProps {
  children: ReactNode;
  refreshes?: Query[];
}

/** For content of a fixed, modest length. What can grow long goes in a List. */
export function ScrollPage({ children, refreshes }: ScrollPageProps): ReactNode {
  return (
    <ScrollView {...usePageScroll(refreshes)}>
      <Stack gap="lg">{children}</Stack>
    </ScrollView>
  );
}
