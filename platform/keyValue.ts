import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '@/lib/services';

/** On a phone, AsyncStorage compares each key of one read with every other. */
const KEYS_A_READ = 250;

export const keyValue: KeyValueStore = {
  ...AsyncStorage,
  async multiGet(keys) {
    const rows = [];
    for (let first = 0; first < keys.length; first += KEYS_A_READ) {
      rows.push(...(await AsyncStorage.multiGet(keys.slice(first, first + KEYS_A_READ))));
    }
    return rows;
  },
};
