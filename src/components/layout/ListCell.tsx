import { useLayoutEffect, useRef, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { tabOrderProps } from './tab-order';

interface ListCellProps extends Pick<ViewProps, 'style' | 'onLayout' | 'children'> {
  ref?: Ref<View>;
}

/**
 * A browser reports a row's size a moment late, to the handler that the row had back then. If the list has
 * shrunk meanwhile, FlashList throws on that old position. This passes the size to the current handler.
 */
export function ListCell({ ref, style, onLayout, children }: ListCellProps): ReactNode {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
  }, [onLayout]);
  return (
    <View
      ref={ref}
      {...tabOrderProps?.row}
      style={style}
      onLayout={(event) => currentHandler.current?.(event)}
    >
      {children}
    </View>
  );
}
