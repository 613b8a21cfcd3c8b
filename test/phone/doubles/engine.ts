// Import this before any app code: it gives the app its engine page, and a WebView that runs it.
import { pathToFileURL } from 'node:url';
import { buildAssets, ROOT } from '@/scripts/commands';
import { closeBrowser } from './webView';

const localUri = pathToFileURL(`${ROOT}/modules/engine/dist/engine.html`).href;
const mockAsset = { hash: 'f00d', downloadAsync: async () => ({ localUri }) };

jest.mock('react-native-webview', () => jest.requireActual('./webView'));
jest.mock('../../../modules/engine/dist/engine.html', () => mockAsset, { virtual: true });
jest.mock('expo-asset', () => ({ Asset: { fromModule: (asset) => asset } }));

beforeAll(buildAssets);
afterAll(closeBrowser);

export { webViews } from './webView';
