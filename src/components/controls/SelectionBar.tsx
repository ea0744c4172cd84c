import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../theme';
import { Text } from '../basics/Text';
import { Row } from '../layout/Stack';
import { usePageMargin } from '../layout/window-width';
import { Button } from './Button';

interface SelectionBarProps {
  count: number;
  onDone: () => void;
  /** What can be done with the selected rows. */
  children: ReactNode;
}

/** Stands under a list while several of its rows are being selected. */
export function SelectionBar({ count, onDone, children }: SelectionBarProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingHorizontal: usePageMargin(), paddingBottom: bottom + space.xs }]}>
      <Row spread>
        <Text variant="row" role="status">
          {count} selected
        </Text>
        <Button variant="link" label="Done" onPress={onDone} />
      </Row>
      <Row spread wrap gap="xs">
        {children}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
});
