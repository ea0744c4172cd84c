import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, lift, sizes, space, tones, type Tone } from '../../theme';
import { Text } from '../basics/Text';
import { Touchable } from '../controls/Touchable';
import { Row, Stack } from './Stack';

interface ListRowProps {
  title: string;
  detail?: string;
  /** Tags, after the detail. */
  tags?: ReactNode;
  onPress?: () => void;
  /** A control of its own, such as a checkbox, before the part that opens the row. */
  control?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Controls of their own, after the part that opens the row. */
  actions?: ReactNode;
  /** Marks a row that needs attention. */
  stripe?: Tone;
  done?: boolean;
  /** Without a card of its own, for use in a card or a sheet. */
  flat?: boolean;
}

export function ListRow({
  title,
  detail,
  tags,
  onPress,
  control,
  leading,
  trailing,
  actions,
  stripe,
  done,
  flat,
}: ListRowProps): ReactNode {
  const bodyStyle = [
    styles.body,
    flat ? styles.flatBody : styles.cardBody,
    Boolean(control) && styles.afterControl,
  ];
  const body = (
    <>
      {leading}
      <Stack grow style={styles.texts}>
        <Text variant="row" color={done ? 'inkFaint' : 'ink'} style={done && styles.done}>
          {title}
        </Text>
        {detail || tags ? (
          <Row wrap>
            {detail ? <Text variant="detail">{detail}</Text> : null}
            {tags}
          </Row>
        ) : null}
      </Stack>
      {trailing}
    </>
  );

  return (
    <View style={[styles.row, !flat && styles.card]}>
      {stripe && <View style={[styles.stripe, { backgroundColor: tones[stripe].solid }]} />}
      {control ? <View style={!flat && styles.control}>{control}</View> : null}
      {onPress ? (
        <Touchable onPress={onPress} style={bodyStyle}>
          {body}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{body}</View>
      )}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  card: { backgroundColor: colors.card, borderRadius: corners.row, overflow: 'hidden', ...lift.card },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: space.xs },
  control: { paddingLeft: space.xs },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, outlineOffset: -2 },
  cardBody: {
    minHeight: sizes.control + space.xs,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: corners.row,
  },
  flatBody: { minHeight: sizes.control, paddingVertical: space.sm },
  afterControl: { paddingLeft: space.xs },
  texts: { gap: 2 },
  done: { textDecorationLine: 'line-through' },
});
