import { router } from 'expo-router';

/** Closes the storage screens, however many were pushed over Settings. */
export const backToSettings = (): void => router.dismissTo('/settings');
