import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, corners, space, textStyles } from '../../theme';
import { Text } from '../basics/Text';
import { Stack } from '../layout/Stack';

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A control with its label above it, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldFrameProps): ReactNode {
  return (
    <Stack gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text variant="detail" color="dangerInk" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="detail">{hint}</Text> : null}
    </Stack>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderStyle: 'solid',
    borderColor: colors.fieldBorder,
    borderRadius: corners.field,
    backgroundColor: colors.field,
    outlineColor: colors.action,
  },
  button: { justifyContent: 'center' },
  text: { ...textStyles.input, color: colors.ink },
  invalid: { borderColor: colors.dangerInk, backgroundColor: colors.dangerWash },
});
