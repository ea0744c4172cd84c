import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useConnection } from '../../stores/connection.store';
import { useSession } from '../../stores/session.store';
import { colors, corners, lift, space } from '../../theme';
import { Text } from '../basics/Text';

const subscribe = (onChange: () => void): (() => void) => onlineManager.subscribe(onChange);

/** Floats over the header, so that nothing moves under a thumb when it comes and goes. */
function SlowCallSpinner(): ReactNode {
  return (
    <View style={styles.anchor}>
      <ActivityIndicator aria-label="Waiting for the server" color={colors.action} style={styles.spinner} />
    </View>
  );
}

/** Says why a screen may be behind: no network, no answer from the server, or a slow one. */
export function OfflineBanner(): ReactNode {
  const isOnline = useSyncExternalStore(subscribe, () => onlineManager.isOnline());
  const isSignedIn = useSession((session) => session.token !== null);
  const isSlow = useConnection((connection) => connection.slowCalls > 0);
  const isUnanswered = useConnection((connection) => connection.isUnanswered);

  if (isOnline && !(isSignedIn && isUnanswered)) return isSlow && <SlowCallSpinner />;
  return (
    <View role="status" style={styles.banner}>
      <Text variant="chip" color="onSolid" centered>
        {isOnline ? "Bunting isn't answering." : "You're offline."}
        {isSignedIn && ' This is what was last loaded.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { backgroundColor: colors.inkSoft, paddingVertical: space.sm, paddingHorizontal: space.md },
  anchor: { zIndex: 1, alignItems: 'center', pointerEvents: 'none' },
  spinner: {
    position: 'absolute',
    top: space.xs,
    padding: space.sm,
    borderRadius: corners.full,
    backgroundColor: colors.card,
    ...lift.floating,
  },
});
