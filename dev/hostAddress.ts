import Constants from 'expo-constants';
import { Platform } from 'react-native';

const appSource = new URL(
  Platform.OS === 'web' ? location.origin : `http://${Constants.expoConfig?.hostUri}`,
);

/** The host runs on the computer that served the app, which to a phone is not localhost. */
export const CATALOG_URL = new URL(
  (process.env.EXPO_PUBLIC_CATALOG_URL ?? '').replace('//localhost:', `//${appSource.hostname}:`),
  appSource,
).href;

export const besideCatalog = (name: string) => new URL(name, CATALOG_URL).href;
