import BottomSheet from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, column, corners, motion, sizes, space } from '../../theme';
import { Text } from '../basics/Text';
import { IconButton } from '../controls/IconButton';
import { Row } from '../layout/Stack';
import { InSheetContext } from './in-sheet';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';
import { SheetScroll } from './SheetScroll';
import { ToastOutlet } from './ToastOutlet';

export interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view under the content, however long that is. */
  footer?: ReactNode;
  /** Stops a drag from closing it, while it holds something unsaved. */
  pinned?: boolean;
}

const ANIMATION = { duration: motion.sheetMs };
const HANDLE_HEIGHT = 20;

// The library's own handle and background announce themselves as sliders.
function Handle(): ReactNode {
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

function Background({ style }: ViewProps): ReactNode {
  return <View style={[style, styles.background]} />;
}

function Panel({ title, onClose, children, footer, pinned }: SheetProps): ReactNode {
  const [contentHeight, setContentHeight] = useState<number>(sizes.touch);
  const [footerHeight, setFooterHeight] = useState(0);
  const height = Math.ceil(HANDLE_HEIGHT + contentHeight + (footer ? footerHeight : 0));
  const snapPoints = useMemo(() => [height], [height]);
  const { top, bottom } = useSafeAreaInsets();
  const topInset = top + space.xl;
  const scrolls = height > useWindowDimensions().height - topInset;

  return (
    <BottomSheet
      // The library's own sizing would leave the footer out. It caps this height at the screen's.
      enableDynamicSizing={false}
      snapPoints={snapPoints}
      topInset={topInset}
      enablePanDownToClose={!pinned}
      enableContentPanningGesture={false}
      enableOverDrag={false}
      overDragResistanceFactor={0}
      onClose={onClose}
      keyboardBlurBehavior="restore"
      animationConfigs={ANIMATION}
      handleComponent={Handle}
      backgroundComponent={Background}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <SheetScroll
        onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
        style={[styles.content, { paddingBottom: footer ? space.sm : bottom + space.xl }]}
      >
        <Row style={styles.header}>
          <Text variant="heading" role="heading" aria-level={2} grow style={styles.title}>
            {title}
          </Text>
          <IconButton variant="bare" icon={X} label="Close" onPress={onClose} />
        </Row>
        <InSheetContext value>{children}</InSheetContext>
      </SheetScroll>
      {footer ? (
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, scrolls && styles.ruled, { paddingBottom: bottom + space.lg }]}
        >
          {footer}
        </View>
      ) : null}
    </BottomSheet>
  );
}

/** A bottom sheet, open for as long as it is rendered. It grows with its content, and then scrolls. */
export function Sheet(props: SheetProps): ReactNode {
  return (
    <Overlay label={props.title} onRequestClose={props.onClose}>
      <Scrim onPress={props.onClose} />
      <View style={styles.column}>
        <Panel {...props} />
      </View>
      <ToastOutlet overSheet />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, pointerEvents: 'box-none', ...column },
  background: {
    backgroundColor: colors.card,
    borderTopLeftRadius: corners.card,
    borderTopRightRadius: corners.card,
  },
  handleArea: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handle: { width: 36, height: 4, borderRadius: corners.full, backgroundColor: colors.line },
  content: { paddingHorizontal: space.edge, gap: space.md },
  footer: { paddingHorizontal: space.edge, paddingTop: space.sm, gap: space.sm },
  // A shadow, since a border would change the height that it depends on.
  ruled: { boxShadow: `0 -1px 0 ${colors.line}` },
  header: { alignItems: 'flex-start', marginRight: -space.md, marginBottom: -space.sm },
  title: { paddingVertical: space.sm },
});
