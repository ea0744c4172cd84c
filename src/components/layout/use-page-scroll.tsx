import { useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '../../theme';
import { refetchAll, type Query } from '../feedback/Loaded';

type PageScrollProps = Pick<
  ScrollViewProps,
  'refreshControl' | 'contentContainerStyle' | 'keyboardShouldPersistTaps'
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
    contentContainerStyle: {
      paddingHorizontal: space.edge,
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
