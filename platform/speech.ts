import { stop } from 'expo-speech';
import type { Speech } from '@/lib/services';

export const createSpeech = (): Speech => ({ stop: () => void stop() });
