import type { MaterialTopTabBarProps } from '@react-navigation/material-top-tabs';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text, Touchable, usePageMargin } from '../../../components';
import { colors, sizes, space } from '../../../theme';

/** Each segment is as wide as its name, so that all five fit a small phone. With large text the bar scrolls. */
export function SegmentBar({ state, navigation }: MaterialTopTabBarProps): ReactNode {
  return (
    <View style={[styles.bar, { paddingHorizontal: usePageMargin() - space.edge }]}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.fill}>
        <View role="tablist" style={styles.segments}>
          {state.routes.map(({ key, name }, index) => {
            const isCurrent = index === state.index;
            return (
              <Touchable
                key={key}
                role="tab"
                aria-selected={isCurrent}
                onPress={() => navigation.navigate(name)}
                style={styles.segment}
              >
                <Text variant="label" color={isCurrent ? 'action' : 'inkSoft'}>
                  {name}
                </Text>
                {isCurrent && <View style={styles.underline} />}
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.line },
  fill: { flexGrow: 1 },
  segments: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: space.sm },
  segment: {
    flexGrow: 1,
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    outlineOffset: -2,
  },
  underline: {
    position: 'absolute',
    bottom: 0,
    left: space.sm,
    right: space.sm,
    height: 2,
    backgroundColor: colors.action,
  },
});
