import { formatDay, formatTime } from '@bunting/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfHour } from 'date-fns/startOfHour';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { colors } from '../../theme';
import { Text } from '../basics/Text';
import { Button } from '../controls/Button';
import { Touchable } from '../controls/Touchable';
import { Sheet } from '../overlays/Sheet';
import { fieldStyles } from './Field';

export interface MomentPickerProps {
  mode: 'date' | 'time';
  label: string;
  value: string | null;
  onChange: (value: string | null) => void;
  invalid?: boolean;
}

// The pickers speak in Dates of the phone's zone. Noon, and a day in January, keep clear of its clock changes.
const MODES = {
  date: {
    pattern: 'yyyy-MM-dd',
    toIso: (day: string) => `${day}T12:00`,
    show: (day: string) => formatDay(day, 'shortWithYear'),
    iosDisplay: 'inline',
  },
  time: {
    pattern: 'HH:mm',
    toIso: (time: string) => `2025-01-15T${time}`,
    show: formatTime,
    iosDisplay: 'spinner',
  },
} as const;

export function MomentPicker({ mode, label, value, onChange, invalid }: MomentPickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { pattern, toIso, show, iosDisplay } = MODES[mode];
  const shown = value ? show(value) : `Pick a ${mode}`;
  const picker = {
    mode,
    value: value ? parseISO(toIso(value)) : startOfHour(new Date()),
    onValueChange: (_event: unknown, picked: Date) => onChange(format(picked, pattern)),
  };

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(picker);
    else setIsOpen(true);
  }

  function accept(): void {
    onChange(format(picker.value, pattern));
    setIsOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={shown}
        onPress={open}
        style={[fieldStyles.box, fieldStyles.button, invalid && fieldStyles.invalid]}
      >
        <Text variant="input" color={value ? 'ink' : 'inkFaint'}>
          {shown}
        </Text>
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <DateTimePicker
            {...picker}
            display={iosDisplay}
            themeVariant="light"
            accentColor={colors.action}
            style={styles.picker}
          />
          <Button label="Done" onPress={accept} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
