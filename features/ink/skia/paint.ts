import { PaintStyle, Skia, StrokeCap, StrokeJoin, type SkCanvas } from '@shopify/react-native-skia';
import { SHAPE_PAGE_WIDTH, type Shape } from '../lib/shapes';

const HIGHLIGHTER_OPACITY = 0.28;

function paintShapes(canvas: SkCanvas, shapes: readonly Shape[]): void {
  'worklet';
  const paint = Skia.Paint();
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  for (const { color, width, curve } of shapes) {
    const path = Skia.Path.MakeFromSVGString(curve);
    if (!path) continue;
    paint.setColor(Skia.Color(color));
    paint.setStrokeWidth(width * SHAPE_PAGE_WIDTH);
    canvas.drawPath(path, paint);
    path.dispose();
  }
  paint.dispose();
}

/** Highlights share one translucent layer under the pen, so they do not darken where they cross. */
export function paintInk(canvas: SkCanvas, shapes: readonly Shape[], pageWidth: number): void {
  'worklet';
  const highlights = shapes.filter(({ tool }) => tool === 'highlighter');
  const writing = shapes.filter(({ tool }) => tool === 'pen');
  canvas.scale(pageWidth / SHAPE_PAGE_WIDTH, pageWidth / SHAPE_PAGE_WIDTH);
  if (highlights.length > 0) {
    const wash = Skia.Paint();
    wash.setAlphaf(HIGHLIGHTER_OPACITY);
    canvas.saveLayer(wash);
    paintShapes(canvas, highlights);
    canvas.restore();
    wash.dispose();
  }
  paintShapes(canvas, writing);
}
