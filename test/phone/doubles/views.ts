// Import this before any screen: it stands in for the native views that Jest cannot draw.
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-video', () => ({ VideoView: 'VideoView' }));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('@shopify/react-native-skia', () => {
  // Takes any chain of drawing calls. What ink looks like is tested in the browser.
  const anything = new Proxy(() => anything, {
    get: (_, key) => (typeof key === 'string' ? anything : undefined),
  });
  return { Canvas: 'Canvas', Picture: () => null, ClipOp: {}, Skia: anything };
});
