import { booksOf } from '@/features/downloads';
import { perApp, useServices } from '@/lib/services';
import { createTextStore } from '../lib/textStore';

const textStoreOf = perApp((services) => createTextStore(services, booksOf(services)));

export const useTextStore = () => textStoreOf(useServices());
