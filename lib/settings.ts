import { useSelector } from '@legendapp/state/react';
import * as v from 'valibot';
import { GRADE_IDS } from './grades';
import { Table } from './persistence';
import { perApp, STORAGE_ROOTS, useServices } from './services';

export const TTS_RATE = { min: 0.5, max: 2 } as const;

const SettingsSchema = v.object({
  gradeId: v.nullish(v.picklist(GRADE_IDS), null),
  storageRoot: v.optional(v.picklist(STORAGE_ROOTS), 'internal'),
  ttsRate: v.optional(v.pipe(v.number(), v.minValue(TTS_RATE.min), v.maxValue(TTS_RATE.max)), 1),
  lastCatalogSync: v.nullish(v.pipe(v.string(), v.isoTimestamp()), null),
  wifiOnly: v.optional(v.boolean(), false),
  language: v.optional(v.picklist(['system', 'en', 'ar']), 'system'),
  appearance: v.optional(v.picklist(['system', 'day', 'night']), 'system'),
});
export type Settings = v.InferOutput<typeof SettingsSchema>;

const DEFAULTS = v.parse(SettingsSchema, {});
const RECORD_ID = 'device';

export const settingsOf = perApp(({ keyValue }) => {
  const table = new Table(keyValue, 'settings', SettingsSchema);
  return {
    load: () => table.loadOne(RECORD_ID),
    /** Tracked by Legend State. */
    get: (): Settings => table.get(RECORD_ID) ?? DEFAULTS,
    change: (patch: Partial<Settings>) =>
      table.update(RECORD_ID, (current) => ({ ...(current ?? DEFAULTS), ...patch })),
  };
});

export function useSetting<K extends keyof Settings>(key: K): Settings[K] {
  const settings = settingsOf(useServices());
  return useSelector(() => settings.get()[key]);
}
