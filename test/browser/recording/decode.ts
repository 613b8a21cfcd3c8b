import type { Page } from '@playwright/test';
import { readPixels } from '../support';

/** Plays a recording in the browser: its length, the sound in it and two small frames a second. */
export async function decode(page: Page, file: Buffer) {
  const { pictures, ...facts } = await page.evaluate(async (bytes) => {
    const video = document.createElement('video');
    const next = (event: string) =>
      new Promise((resolve, reject) => {
        video.addEventListener(event, resolve, { once: true });
        video.onerror = () => reject(new Error(video.error.message));
      });
    video.src = URL.createObjectURL(new Blob([bytes]));
    await next('loadeddata');

    const canvas = document.createElement('canvas');
    canvas.width = video.videoWidth / 2;
    canvas.height = video.videoHeight / 2;
    const context = canvas.getContext('2d', { willReadFrequently: true });
    const pictures = [];
    for (let time = 0; video.videoWidth && time < Math.min(video.duration, 120); time += 0.5) {
      video.currentTime = time;
      await next('seeked');
      context.drawImage(video, 0, 0, canvas.width, canvas.height);
      pictures.push(canvas.toDataURL().split(',')[1]);
    }

    const sound = await new OfflineAudioContext(1, 1, 8000).decodeAudioData(bytes.slice().buffer);
    const isAudible = sound.getChannelData(0).some((sample) => Math.abs(sample) > 0.01);
    return { seconds: video.duration, soundSeconds: sound.duration, isAudible, pictures };
  }, new Uint8Array(file));

  return { ...facts, frames: pictures.map((png) => readPixels(Buffer.from(png, 'base64'))) };
}
