import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices, type SpeechError } from '@/lib/services';
import { useSetting } from '@/lib/settings';
import type { Sentence } from '../lib/sentences';

/**
 * Speaks sentences one after another, and stops when the screen or the app is left. `sentences` is null
 * while they load; a start waits for them.
 */
export function useSpeaking(sentences: readonly Sentence[] | null) {
  const { speech } = useServices();
  const rate = useSetting('ttsRate');
  const [position, setPosition] = useState<number | null>(null);
  const [fault, setFault] = useState<SpeechError['fault'] | null>(null);
  const stop = useCallback(() => setPosition(null), []);

  const current = position === null ? undefined : sentences?.[position];
  if (position !== null && sentences && !current) stop();
  const text = current?.text;

  useEffect(() => {
    if (position === null || text === undefined) return;
    const run = new AbortController();
    speech.say(text, { rate, signal: run.signal }).then(
      (finished) => run.signal.aborted || setPosition(finished ? position + 1 : null),
      (error: SpeechError) => {
        setFault(error.fault);
        stop();
      },
    );
    return () => run.abort();
  }, [speech, text, position, rate, stop]);

  useFocusEffect(
    useCallback(() => {
      const leaving = AppState.addEventListener('change', (state) => state === 'background' && stop());
      return () => {
        leaving.remove();
        stop();
      };
    }, [stop]),
  );

  const start = () => {
    setFault(null);
    setPosition(0);
  };
  return { current, position, fault, start, stop };
}
