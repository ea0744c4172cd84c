import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, corners, space } from '../../theme';
import { Text } from '../basics/Text';

interface SwipeToActProps {
  /** Shown under the row as it slides. */
  label: string;
  onSwipe: () => void;
  /** A mouse's drag ends in a click, which the row must ignore while it is sliding. */
  children: (isSliding: boolean) => ReactNode;
}

const START_DISTANCE = 12;
const ACT_DISTANCE = 80;

export function SwipeToAct({ label, onSwipe, children }: SwipeToActProps): ReactNode {
  const [isSliding, setIsSliding] = useState(false);
  const offset = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const swipe = Gesture.Pan()
    .activeOffsetX([-START_DISTANCE, START_DISTANCE])
    .failOffsetY([-START_DISTANCE, START_DISTANCE])
    .onStart(() => scheduleOnRN(setIsSliding, true))
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }, wasReleased) => {
      if (wasReleased && Math.abs(translationX) > ACT_DISTANCE) scheduleOnRN(onSwipe);
      offset.set(withTiming(0, undefined, () => scheduleOnRN(setIsSliding, false)));
    });

  return (
    <View>
      {isSliding && (
        <View style={styles.underneath}>
          <Text variant="label" color="goodInk">
            {label}
          </Text>
          <Text variant="label" color="goodInk">
            {label}
          </Text>
        </View>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={slide}>{children(isSliding)}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  underneath: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
    borderRadius: corners.row,
    backgroundColor: colors.goodWash,
  },
});
