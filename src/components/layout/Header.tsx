import { StackActions, useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Text } from '../basics/Text';
import { IconButton } from '../controls/IconButton';
import { Row, Stack } from './Stack';
import { usePageMargin } from './window-width';

interface HeaderProps {
  title: string;
  caption?: string;
  /** Round buttons, at the right edge. */
  children?: ReactNode;
}

/** The top of a Home tab: a large title under its caption. */
export function TabHeader({ title, caption, children }: HeaderProps): ReactNode {
  return (
    <Row style={[styles.header, { paddingHorizontal: usePageMargin() }]}>
      <Stack grow>
        <Text variant="detail" numberOfLines={1}>
          {caption}
        </Text>
        <Text variant="title" role="heading" aria-level={1}>
          {title}
        </Text>
      </Stack>
      {children}
    </Row>
  );
}

/** The top of a screen that was opened from another. */
export function BackHeader({ title, caption, children }: HeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Row gap="md" style={[styles.header, { paddingHorizontal: usePageMargin() }]}>
      <IconButton icon={ArrowLeft} label="Back" onPress={() => navigation.dispatch(StackActions.pop())} />
      <Stack grow>
        <Text variant="heading" role="heading" aria-level={1} numberOfLines={2}>
          {title}
        </Text>
        {caption ? (
          <Text variant="detail" numberOfLines={2}>
            {caption}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.lg, paddingBottom: space.sm },
});
