import type { Page } from '@playwright/test';

/**
 * Gives the browser, which has none when headless, a voice that notes what it is handed. It says each
 * text until `finish` is called, or at once when `brisk`. Call it before the app opens.
 */
export async function installVoice(page: Page, { lang = 'en-GB', brisk = false } = {}) {
  await page.addInitScript(
    ({ lang, brisk }) => {
      const voice = (window.voice = { heard: [], saying: null });
      voice.end = (type) => {
        const { saying } = voice;
        voice.saying = null;
        saying?.dispatchEvent(new Event(type));
      };
      Object.assign(speechSynthesis, {
        getVoices: () => [{ lang, voiceURI: lang }],
        cancel: () => voice.end('error'),
        speak(utterance) {
          voice.heard.push({ text: utterance.text, lang: utterance.lang, rate: utterance.rate });
          voice.saying = utterance;
          utterance.dispatchEvent(new Event('start'));
          if (brisk) setTimeout(() => voice.end('end'));
        },
      });
    },
    { lang, brisk },
  );
  const heard = () => page.evaluate(() => window.voice.heard);
  return {
    heard,
    texts: async (): Promise<string[]> => (await heard()).map(({ text }) => text),
    isSpeaking: () => page.evaluate(() => window.voice.saying !== null),
    finish: () => page.evaluate(() => window.voice.end('end')),
  };
}
