import { render, screen, waitFor } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { Platform, StyleSheet } from 'react-native';
import { PageView } from '@/features/reader/components/page/PageView';
import { ServicesContext } from '@/lib/services';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));
jest.mock('react-native-pdf', () => 'Pdf');

const PROPS = {
  pdf: { root: 'internal', path: 'books/math/book.pdf' },
  page: 7,
  paper: { width: 374, height: 529 },
  relativeWidth: 2,
  onShown: jest.fn(),
  onError: jest.fn(),
};

const openUri = async ({ root, path }) => ({ uri: `file:///${root}/${path}`, release() {} });
const nativeView = () => waitFor(() => screen.UNSAFE_getByType('Pdf'));

function show(services = { files: { openUri } }) {
  useIsFocused.mockReturnValue(true);
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  render(<PageView {...PROPS} />, { wrapper });
}

it('shows one page edge to edge, with no gestures of its own', async () => {
  show();
  const { props } = await nativeView();
  const scale = Platform.OS === 'ios' ? 0.5 : 1;
  expect(props).toMatchObject({
    source: { uri: 'file:///internal/books/math/book.pdf' },
    page: 7,
    singlePage: true,
    spacing: 0,
    fitPolicy: 0,
    scale,
    minScale: scale,
    maxScale: scale,
    scrollEnabled: false,
    enableDoubleTapZoom: false,
    onLoadComplete: PROPS.onShown,
    onError: PROPS.onError,
  });
  expect(StyleSheet.flatten(props.style)).toMatchObject(PROPS.paper);
});

it.each([
  ['the book moves', { pdf: { ...PROPS.pdf, root: 'external' } }, true],
  ['the phone turns', { paper: { width: 640, height: 906 } }, true],
  ['another screen covers it', {}, false],
])('gets a new native view only when %s', async (_, change, focused) => {
  show();
  const first = await nativeView();
  screen.rerender(<PageView {...PROPS} paper={{ ...PROPS.paper }} />);
  expect((await nativeView()) === first).toBe(true);

  useIsFocused.mockReturnValue(focused);
  screen.rerender(<PageView {...PROPS} {...change} />);
  expect((await nativeView()) === first).toBe(false);
});

it('reports a file that cannot be opened', async () => {
  show({ files: { openUri: () => Promise.reject(new Error('gone')) } });
  await waitFor(() => expect(PROPS.onError).toHaveBeenCalledTimes(1));
});
