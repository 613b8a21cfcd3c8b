import { useWindowDimensions } from 'react-native';

const SHORT = 480;

/** True when few lines fit on the screen: a phone held sideways, or large text. */
export function useIsShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SHORT;
}
