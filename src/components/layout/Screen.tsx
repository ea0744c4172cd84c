import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { tabOrderProps } from './tab-order';

interface ScreenProps {
  children: ReactNode;
}

/** The page that a screen is drawn on, clear of the status bar. */
export function Screen({ children }: ScreenProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      role="main"
      {...tabOrderProps?.screen}
      style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <OfflineBanner />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
});
