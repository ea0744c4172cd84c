import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../../theme';
import { Icon } from '../basics/Icon';
import { Input } from '../forms/Input';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, onChange, ...props }: SearchFieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <Input
        aria-label={label}
        placeholder={label}
        onChangeText={onChange}
        inputMode="search"
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.input}
        {...props}
      />
      <View style={styles.icon}>
        <Icon glyph={Search} color="inkFaint" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { paddingLeft: sizes.touch, backgroundColor: colors.card },
  icon: { position: 'absolute', left: space.md, pointerEvents: 'none' },
});
