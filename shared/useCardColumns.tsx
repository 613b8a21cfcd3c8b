import { useWindowDimensions, View, type ViewProps, type ViewStyle } from 'react-native';
import { size, space } from '@/theme';
import { useContentFrame } from './Screen';

const TWO_COLUMNS_FROM = 700;
const HALF_GUTTER = space.md / 2;

/** The list places its columns from the left, which a browser does not mirror in Arabic. */
function Cell({ style: { left, ...style }, ...rest }: ViewProps & { style: ViewStyle }) {
  return <View {...rest} style={{ ...style, start: left, paddingHorizontal: HALF_GUTTER }} />;
}

/**
 * Props for a FlashList of cards, in two columns where they fit. Key the list by `numColumns`, or its
 * cards keep the heights of their old rows when the screen turns.
 */
export function useCardColumns() {
  const { width, padding } = useContentFrame(size.grid);
  const paddingHorizontal = padding.paddingHorizontal - HALF_GUTTER;
  return {
    numColumns: width / useWindowDimensions().fontScale < TWO_COLUMNS_FROM ? 1 : 2,
    CellRendererComponent: Cell,
    ListHeaderComponentStyle: { paddingHorizontal: HALF_GUTTER },
    contentContainerStyle: { flexGrow: 1, ...padding, paddingHorizontal },
  };
}
