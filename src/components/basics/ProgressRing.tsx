import { formatShare } from '@bunting/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { colors, space, tones, type Tone } from '../../theme';
import { Text } from './Text';

interface ProgressRingProps {
  label: string;
  /** Null when there is nothing to count. */
  share: number | null;
  tone: Tone;
}

const SIZE = 54;
const STROKE = 5;
const ring = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE) / 2, strokeWidth: STROKE, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * ring.r;
/** From here on, a percentage no longer fits in the ring. */
const TENFOLD = 9.995;

export function ProgressRing({ label, share, tone }: ProgressRingProps): ReactNode {
  const percent = share === null ? undefined : formatShare(share);
  return (
    <View accessible role="img" aria-label={`${label}: ${percent ?? 'nothing yet'}`} style={styles.figure}>
      <View style={styles.ring}>
        <View style={styles.drawing}>
          <Svg width={SIZE} height={SIZE}>
            <Circle {...ring} stroke={colors.line} />
            {share !== null && share > 0 && (
              <Circle
                {...ring}
                stroke={tones[tone].solid}
                strokeLinecap="round"
                strokeDasharray={`${CIRCUMFERENCE * Math.min(share, 1)} ${CIRCUMFERENCE}`}
              />
            )}
          </Svg>
        </View>
        <Text variant="tag" color={tone === 'danger' ? 'dangerInk' : 'ink'} allowFontScaling={false}>
          {share !== null && share >= TENFOLD ? `${Math.round(share)}×` : (percent ?? '–')}
        </Text>
      </View>
      <Text variant="small">{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'center', gap: space.xs, flexGrow: 1 },
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
