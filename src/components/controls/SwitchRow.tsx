import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, sizes, space } from '../../theme';
import { Text } from '../basics/Text';
import { Stack } from '../layout/Stack';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which makes a larger target than the platform's own control. */
export function SwitchRow({ label, detail, value, onChange }: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Stack grow>
        <Text variant="row">{label}</Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </Stack>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: sizes.touch },
  track: { width: 48, padding: 3, borderRadius: corners.full, backgroundColor: colors.fieldBorder },
  on: { backgroundColor: colors.action, alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: corners.full, backgroundColor: colors.card },
});
