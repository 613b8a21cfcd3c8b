import './doubles/views';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { keyValue } from '@/platform/keyValue';

test('many records are read whole and in order, a few hundred at a time', async () => {
  const rows = Array.from({ length: 600 }, (_, index) => [`note:${index}`, `text ${index}`]);
  for (const [key, value] of rows) await keyValue.setItem(key, value);

  expect(await keyValue.multiGet(rows.map(([key]) => key))).toEqual(rows);
  expect(AsyncStorage.multiGet.mock.calls.map(([keys]) => keys.length)).toEqual([250, 250, 100]);
});
