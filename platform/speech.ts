import { speak, stop, type SpeechOptions } from 'expo-speech';
import { Platform } from 'react-native';
import { SpeechError, type Speech } from '@/lib/services';
import { voiceLanguages } from './speechVoices';

/** expo-speech calls nothing back when the system refuses a text outright. */
const START_TIMEOUT_MS = 10_000;

/** The language to ask for; null when no voice speaks English. The system picks the voice the user prefers. */
function englishAmong(languages: string[] | null): string | null {
  const english = languages?.filter((tag) => /^eng?([-_]|$)/i.test(tag)) ?? ['en-US'];
  const tag = english.find((one) => one === 'en-US') ?? english[0] ?? null;
  // Android reads the whole tag as a language code, and falls back to the phone's language on "en-US".
  return tag && Platform.OS === 'android' ? 'en' : tag;
}

function utter(text: string, options: SpeechOptions, signal: AbortSignal) {
  return new Promise<'done' | 'stopped' | 'failed'>((resolve) => {
    const end: typeof resolve = (outcome) => {
      clearTimeout(watchdog);
      signal.removeEventListener('abort', onAbort);
      resolve(outcome);
    };
    const cut: typeof resolve = (outcome) => {
      end(outcome);
      void stop();
    };
    const onAbort = () => cut('stopped');
    const watchdog = setTimeout(() => cut('failed'), START_TIMEOUT_MS);
    signal.addEventListener('abort', onAbort);
    speak(text, {
      ...options,
      onStart: () => clearTimeout(watchdog),
      onDone: () => end('done'),
      onStopped: () => end('stopped'),
      onError: () => end('failed'),
    });
  });
}

export const createSpeech = (): Speech => ({
  async say(text, { rate, signal }) {
    // This also waits for Android's engine to start: a text queued before that cannot be stopped.
    const languages = await voiceLanguages();
    if (signal.aborted) return false;
    const language = englishAmong(languages);
    if (!language) throw new SpeechError('no_voice');
    // With an audio session of its own, iOS speaks whatever mode a recording left the app's in.
    const outcome = await utter(text, { language, rate, useApplicationAudioSession: false }, signal);
    if (outcome === 'failed') throw new SpeechError(languages ? 'failed' : 'no_voice');
    return outcome === 'done';
  },
});
