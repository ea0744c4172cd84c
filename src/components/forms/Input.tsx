import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, type ComponentType, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, space } from '../../theme';
import { InSheetContext } from '../overlays/in-sheet';
import { fieldStyles } from './Field';

export interface InputProps extends TextInputProps {
  invalid?: boolean;
  /** Keeps the keyboard up after the return key, for entering one thing after another. */
  staysFocused?: boolean;
  ref?: Ref<TextInput>;
}

// The sheet's own input lifts it above a phone's keyboard, but throws on blur in a browser.
const SheetInput = (Platform.OS === 'web' ? TextInput : BottomSheetTextInput) as ComponentType<InputProps>;

export function Input({ invalid, staysFocused, style, ...props }: InputProps): ReactNode {
  const Control = use(InSheetContext) ? SheetInput : TextInput;
  return (
    <Control
      placeholderTextColor={colors.inkFaint}
      maxFontSizeMultiplier={2}
      // Phones read the first of these, and react-native-web the second.
      {...(staysFocused && { submitBehavior: 'submit', blurOnSubmit: false })}
      style={[
        fieldStyles.box,
        fieldStyles.text,
        props.multiline && styles.multiline,
        invalid && fieldStyles.invalid,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 84, maxHeight: 240, paddingVertical: space.md, textAlignVertical: 'top' },
});
