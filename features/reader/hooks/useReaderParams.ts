import { useRoute } from 'expo-router';

export type ReaderParams = { bookId: string; page?: string; find?: string };

/** `useLocalSearchParams` would decode these a second time, and spoil an id that holds "%20". */
export const useReaderParams = () => useRoute<{ key: string; name: string; params: ReaderParams }>().params;
