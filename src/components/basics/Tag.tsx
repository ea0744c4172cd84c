import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, space, tones, type Tone } from '../../theme';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone?: Tone;
}

export function Tag({ label, tone = 'plain' }: TagProps): ReactNode {
  return (
    <View style={[styles.tag, { backgroundColor: tones[tone].wash }]}>
      <Text variant="tag" numberOfLines={1} style={{ color: tones[tone].ink }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { borderRadius: corners.full, paddingHorizontal: space.sm, paddingVertical: 3, maxWidth: 200 },
});
