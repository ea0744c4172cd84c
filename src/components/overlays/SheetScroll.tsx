import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, type ReactNode } from 'react';
import { Platform, TextInput, View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import { space } from '../../theme';

/** A sheet's content, which scrolls. When the keyboard takes its room, the field being typed in stays in view. */
export function SheetScroll(contentProps: ViewProps): ReactNode {
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const content = useRef<View>(null);
  const scrolled = useRef(0);

  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = Math.min(top, top + height + space.md - layout.height);
      if (y > scrolled.current) scroller.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <BottomSheetScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      // Android and browsers do this themselves.
      {...(Platform.OS === 'ios' && {
        onLayout: revealFocusedField,
        onScroll: ({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y),
      })}
    >
      <View ref={content} {...contentProps} />
    </BottomSheetScrollView>
  );
}
