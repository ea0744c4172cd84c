import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, tones, type Tone } from '../../theme';

interface ProgressBarProps {
  share: number | null;
  tone?: Tone;
  /** Without one, it spans its container. */
  width?: number;
}

/** Always stands beside its figures in words, so a screen reader skips it. */
export function ProgressBar({ share, tone = 'action', width }: ProgressBarProps): ReactNode {
  return (
    <View aria-hidden style={[styles.bar, { width }]}>
      <View
        style={[
          styles.bar,
          { width: `${Math.min(share ?? 0, 1) * 100}%`, backgroundColor: tones[tone].solid },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: corners.full, backgroundColor: colors.line },
});
