/**
 * The language tags of the browser's voices; null while it lists none, since they load late.
 * expo-speech's own list waits for them, forever where there are none.
 */
export async function voiceLanguages(): Promise<string[] | null> {
  if (!window.speechSynthesis) return [];
  const voices = speechSynthesis.getVoices();
  return voices.length > 0 ? voices.map((voice) => voice.lang) : null;
}
