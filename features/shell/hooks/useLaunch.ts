import { Lora_600SemiBold } from '@expo-google-fonts/lora/600SemiBold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { catalogOf } from '@/features/catalog';
import { booksOf } from '@/features/downloads';
import { checkFormat, NewerFormatError } from '@/lib/persistence';
import { useServices, type Services } from '@/lib/services';
import { settingsOf } from '@/lib/settings';
import { SERIF } from '@/theme';
import { claimData } from '../lib/claimData';

type LaunchState = 'loading' | 'ready' | 'elsewhere' | 'newer_format' | 'unreadable';

/** Only what the first screen shows. Notes, ink, the startup scan and the engines come later. */
async function loadFirstScreen(services: Services): Promise<LaunchState> {
  const claimed = await claimData();
  await checkFormat(services.keyValue);
  await Promise.all([settingsOf(services).load(), catalogOf(services).load(), booksOf(services).load()]);
  return claimed ? 'ready' : 'elsewhere';
}

export function useLaunch(): { state: LaunchState; retry(): void } {
  const services = useServices();
  const [fontsLoaded, fontError] = useFonts({ [SERIF]: Lora_600SemiBold, ...Feather.font });
  const [state, setState] = useState<LaunchState>('loading');

  useEffect(() => {
    if (state !== 'loading') return;
    loadFirstScreen(services).then(setState, (error: unknown) =>
      setState(error instanceof NewerFormatError ? 'newer_format' : 'unreadable'),
    );
  }, [services, state]);

  return { state: fontsLoaded || fontError ? state : 'loading', retry: () => setState('loading') };
}
