import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/lib/services';
import { studioOf } from '../lib/stores';

/** Ends the recording when the user leaves the screen or the app. */
export function useStopOnLeaving(): void {
  const studio = studioOf(useServices());
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (state) => {
        // iOS also turns inactive behind its own question about recording the screen.
        const asking = state === 'inactive' && studio.phase() === 'starting';
        if (state !== 'active' && !asking) studio.stop('interrupted');
      });
      return () => {
        subscription.remove();
        studio.stop('left_book');
      };
    }, [studio]),
  );
}
