import { useState } from 'react';
import { Platform, RefreshControl, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '../../theme';
import { refetchAll, type Query } from '../feedback/Loaded';
import { usePageMargin } from './window-width';

type PageScrollProps = Pick<
  ScrollViewProps,
  'refreshControl' | 'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'tabIndex'
>;

/** What every scrolling page shares: its margins, and pull to refresh for the queries that it shows. */
export function usePageScroll(refreshes: Query[] | undefined): PageScrollProps {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { bottom } = useSafeAreaInsets();

  function refresh(): void {
    setIsRefreshing(true);
    void refetchAll(refreshes ?? []).finally(() => setIsRefreshing(false));
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    // A viewer's page may hold no control, and a keyboard must still be able to scroll it.
    ...(Platform.OS === 'web' && { tabIndex: 0 }),
    contentContainerStyle: {
      paddingHorizontal: usePageMargin(),
      paddingTop: space.sm,
      paddingBottom: bottom + sizes.floatingClearance,
    },
    refreshControl: refreshes && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refresh}
        tintColor={colors.action}
        colors={[colors.action]}
      />
    ),
  };
}
