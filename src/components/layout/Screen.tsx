import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, column } from '../../theme';
import { OfflineBanner } from '../feedback/OfflineBanner';

interface ScreenProps {
  children: ReactNode;
  /** Spans the whole width, above the column. */
  banner?: ReactNode;
}

/** The page that a screen is drawn on: clear of the status bar, and a readable column on a laptop. */
export function Screen({ children, banner }: ScreenProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View role="main" style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <OfflineBanner />
      {banner}
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, ...column },
});
