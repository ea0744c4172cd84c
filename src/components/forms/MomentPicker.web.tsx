import { LIMITS } from '@bunting/core';
import type { CSSProperties, ReactNode } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { fieldStyles } from './Field';
import type { MomentPickerProps } from './MomentPicker';

/** The browser's own date and time inputs, which speak the same formats as the API. */
export function MomentPicker({ mode, label, value, onChange, invalid }: MomentPickerProps): ReactNode {
  const { paddingHorizontal, paddingVertical, ...box } = StyleSheet.flatten<TextStyle>([
    fieldStyles.box,
    fieldStyles.text,
    invalid && fieldStyles.invalid,
  ]);
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      value={value ?? ''}
      max={mode === 'date' ? `${LIMITS.years.last}-12-31` : undefined}
      onChange={(event) => onChange(event.target.value || null)}
      style={
        {
          ...box,
          paddingInline: paddingHorizontal,
          paddingBlock: paddingVertical,
          boxSizing: 'border-box',
          width: '100%',
          minWidth: 0,
        } as CSSProperties
      }
    />
  );
}
