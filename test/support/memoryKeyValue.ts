/** AsyncStorage in memory. Hand the same `rows` to a second one to relaunch on the same data. */
export function memoryKeyValue(rows = new Map<string, string>()) {
  return {
    rows,
    getItem: async (key: string) => rows.get(key) ?? null,
    multiGet: async (keys: readonly string[]) => keys.map((key) => [key, rows.get(key) ?? null] as const),
    getAllKeys: async () => [...rows.keys()],
    setItem: async (key: string, value: string) => void rows.set(key, value),
    removeItem: async (key: string) => void rows.delete(key),
  };
}
