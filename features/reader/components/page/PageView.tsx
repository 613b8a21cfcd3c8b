import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { Platform, View } from 'react-native';
import Pdf from 'react-native-pdf';
import { useFileUri } from '@/lib/services';
import { useColors } from '@/theme';
import type { PageViewProps } from './pageViewProps';

const FIT_WIDTH = 0;

/** One whole page, drawn by the phone's PDF view with its own gestures off. */
export function PageView({ pdf, page, paper, relativeWidth, onShown, onError }: PageViewProps) {
  const { uri, failed } = useFileUri(pdf);
  const focused = useIsFocused();
  const colors = useColors();
  const fail = useEffectEvent(onError);

  useEffect(() => {
    if (failed) fail();
  }, [failed]);

  if (!uri) return null;
  // iOS fits the document's first page to the view, whichever page it shows.
  const scale = Platform.OS === 'ios' ? 1 / relativeWidth : 1;
  // Android reloads the view when a prop changes or its screen comes back, and a single-page view then
  // shows page 1. So a view is never updated, only replaced.
  const key = [uri, page, paper.width, paper.height, focused].join();
  return (
    <Pdf
      key={key}
      source={{ uri }}
      page={page}
      singlePage
      fitPolicy={FIT_WIDTH}
      spacing={0}
      scale={scale}
      minScale={scale}
      maxScale={scale}
      scrollEnabled={false}
      enableDoubleTapZoom={false}
      enableTextSelection={false}
      trustAllCerts={false}
      renderActivityIndicator={() => <View />}
      onLoadComplete={onShown}
      onError={onError}
      style={[paper, { backgroundColor: colors.page }]}
    />
  );
}
