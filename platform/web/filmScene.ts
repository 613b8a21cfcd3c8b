import { LESSON_QUALITY, type Scene } from '@/lib/services';

const { frameRate, longSide } = LESSON_QUALITY;

const elementOf = (view: Scene['stage']) => view.current as unknown as HTMLElement | null;

/** H.264 takes no odd sizes. */
const even = (length: number) => 2 * Math.round(length / 2);

function paintPages(context: CanvasRenderingContext2D, stage: HTMLElement): void {
  for (const canvas of stage.querySelectorAll('canvas')) {
    if (canvas.width * canvas.height === 0 || !canvas.checkVisibility({ opacityProperty: true })) continue;
    const { x, y, width, height } = canvas.getBoundingClientRect();
    context.drawImage(canvas, x, y, width, height);
  }
}

function paintBubble(context: CanvasRenderingContext2D, camera: HTMLVideoElement): void {
  const { x, y, width } = camera.getBoundingClientRect();
  const { videoWidth, videoHeight } = camera;
  const side = Math.min(videoWidth, videoHeight);
  context.beginPath();
  context.roundRect(x, y, width, width, width / 2);
  context.clip();
  context.drawImage(
    camera,
    (videoWidth - side) / 2,
    (videoHeight - side) / 2,
    side,
    side,
    x,
    y,
    width,
    width,
  );
}

/** Fits the stage, whose size can change, into the frame, whose size cannot. */
function paint(context: CanvasRenderingContext2D, scene: Scene): void {
  const stage = elementOf(scene.stage);
  if (!stage) return;
  const frame = context.canvas;
  const { x, y, width, height } = stage.getBoundingClientRect();
  const scale = Math.min(frame.width / width, frame.height / height);

  context.reset();
  context.fillStyle = scene.backdrop;
  context.fillRect(0, 0, frame.width, frame.height);
  context.translate(frame.width / 2, frame.height / 2);
  context.scale(scale, scale);
  context.translate(-x - width / 2, -y - height / 2);
  context.rect(x, y, width, height);
  context.clip();
  paintPages(context, stage);
  const camera = elementOf(scene.bubble)?.querySelector('video');
  if (camera?.videoWidth) paintBubble(context, camera);
}

/** A video of the stage's canvases with the camera bubble over them. It runs until its track is stopped. */
export function filmScene(scene: Scene): MediaStream {
  const { width, height } = (elementOf(scene.stage) ?? document.body).getBoundingClientRect();
  const scale = Math.min(devicePixelRatio, longSide / Math.max(width, height));
  const frame = document.createElement('canvas');
  frame.width = even(width * scale);
  frame.height = even(height * scale);
  const context = frame.getContext('2d', { alpha: false })!;
  const stream = frame.captureStream();
  const timer = setInterval(
    () => (stream.active ? paint(context, scene) : clearInterval(timer)),
    1000 / frameRate,
  );
  paint(context, scene);
  return stream;
}
