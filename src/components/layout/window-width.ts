import { useWindowDimensions } from 'react-native';
import { sizes, space } from '../../theme';

/**
 * From the window's edge to the content, which on a laptop is a readable column. It is padding, and not a
 * narrower page, so that a mouse wheel scrolls wherever it points.
 */
export function usePageMargin(): number {
  return space.edge + Math.max(0, Math.floor((useWindowDimensions().width - sizes.column) / 2));
}

/** Whether a line holds few words: on the smallest phones, or with large text. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < sizes.roomyFrom;
}
