import { render, screen } from '@testing-library/react-native';
import CanvasKitInit from 'canvaskit-wasm/bin/full/canvaskit';
import { TextDecoder } from 'node:util';

// Skia's own stand-in: the real drawing calls, on CanvasKit, with no native view.
jest.mock('@shopify/react-native-skia', () => ({
  ...jest.requireActual('@shopify/react-native-skia/lib/commonjs/mock').Mock(global.CanvasKit),
  Canvas: 'Canvas',
  Picture: 'Picture',
}));
jest.mock('react-native-reanimated', () => ({ useDerivedValue: (derive) => derive() }));

const PAGE = { x: 20, y: 10, width: 100, height: 200 };
const RED = { tool: 'pen', color: '#FF0000', width: 0.1 };
const ACROSS = [0, 1].map((x) => ({ x, y: 0.5 }));

beforeAll(async () => {
  // CanvasKit needs UTF-16, which Expo's decoder lacks.
  global.TextDecoder = TextDecoder;
  global.CanvasKit = await CanvasKitInit();
});

/** The opacity of the rendered layer at each place. */
function opacityAt(...places) {
  const { Skia, ColorType, AlphaType } = jest.requireMock('@shopify/react-native-skia');
  const canvas = Skia.Surface.Make(140, 220).getCanvas();
  canvas.drawPicture(screen.UNSAFE_getByType('Picture').props.picture);
  const pixel = { width: 1, height: 1, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  return places.map(([x, y]) => canvas.readPixels(x, y, pixel)[3]);
}

it('draws finished strokes where the page lies, and nothing beyond its edge', () => {
  const { DryInk } = jest.requireActual('@/features/ink/skia/layers');
  render(<DryInk strokes={[{ ...RED, points: ACROSS }]} page={PAGE} />);
  expect(opacityAt([18, 110], [22, 110], [118, 110], [70, 100])).toEqual([0, 255, 255, 0]);
});

it('draws the stroke under the finger with the nib in hand', () => {
  const { WetInk } = jest.requireActual('@/features/ink/skia/layers');
  render(
    <WetInk nib={{ ...RED, tool: 'highlighter' }} trail={{ get: () => ACROSS }} page={{ get: () => PAGE }} />,
  );
  expect(opacityAt([70, 110], [70, 100])).toEqual([71, 0]);
});
