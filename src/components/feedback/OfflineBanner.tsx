import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import { Text } from '../basics/Text';

const subscribe = (onChange: () => void): (() => void) => onlineManager.subscribe(onChange);

export function OfflineBanner(): ReactNode {
  const isOnline = useSyncExternalStore(subscribe, () => onlineManager.isOnline());
  if (isOnline) return null;
  return (
    <View role="status" style={styles.banner}>
      <Text variant="chip" color="onSolid" centered>
        {"You're offline. This is what was last loaded."}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { backgroundColor: colors.inkSoft, paddingVertical: space.sm, paddingHorizontal: space.md },
});
