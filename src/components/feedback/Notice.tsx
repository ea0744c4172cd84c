import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, space, tones, type Tone } from '../../theme';
import { Text } from '../basics/Text';

interface NoticeProps {
  text: string;
  tone?: Tone;
  children?: ReactNode;
}

export function Notice({ text, tone = 'action', children }: NoticeProps): ReactNode {
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: tones[tone].wash }]}
    >
      <Text variant="detail" style={{ color: tones[tone].ink }}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: corners.field, padding: space.md, gap: space.xs, alignItems: 'flex-start' },
});
