import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../../theme';
import { Icon, type Glyph } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../controls/Touchable';
import { Sheet } from './Sheet';
import { attempt } from './toasts';

export interface MenuItem {
  label: string;
  icon: Glyph;
  /** Runs as the menu closes. The failure of a returned promise shows as a toast. */
  onPress: () => unknown;
  /** Set where the item puts another sheet in the menu's place, which does the closing. */
  leadsOn?: boolean;
  destroys?: boolean;
}

interface MenuSheetProps {
  title: string;
  /** `false` stands for an item that this member or device is not offered. */
  items: (MenuItem | false | undefined)[];
  onClose: () => void;
  children?: ReactNode;
}

export function MenuSheet({ title, items, onClose, children }: MenuSheetProps): ReactNode {
  function choose(item: MenuItem): void {
    if (!item.leadsOn) onClose();
    attempt(item.onPress);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <View>
        {items.map(
          (item) =>
            item && (
              <Touchable key={item.label} onPress={() => choose(item)} style={styles.item}>
                <Icon glyph={item.icon} color={item.destroys ? 'dangerInk' : 'actionInk'} />
                <Text variant="row" color={item.destroys ? 'dangerInk' : 'ink'}>
                  {item.label}
                </Text>
              </Touchable>
            ),
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: space.lg, minHeight: sizes.control },
});
