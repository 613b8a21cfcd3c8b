import { getAvailableVoicesAsync } from 'expo-speech';

/** The language tags of the installed voices; null when the system cannot tell. */
export const voiceLanguages = (): Promise<string[] | null> =>
  getAvailableVoicesAsync().then(
    (voices) => voices.map((voice) => voice.language),
    // Some Android engines speak but list no voices.
    () => null,
  );
