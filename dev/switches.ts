import { observe } from '@legendapp/state';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { Table } from '@/lib/persistence';
import { HostSwitchesSchema } from './hostSwitches';

export const CARD_BYTES = 8e9;

const SwitchesSchema = v.object({
  ...HostSwitchesSchema.entries,
  mobileData: v.optional(v.boolean(), false),
  extractor: v.optional(v.picklist(['real', 'fixture', 'failing']), 'real'),
  cardInserted: v.optional(v.boolean(), true),
  cardSpace: v.optional(v.picklist(['plenty', 'little', 'none']), 'plenty'),
  /** How much of the card the app's files may take. */
  cardLimit: v.optional(v.number(), CARD_BYTES),
  garbleCopies: v.optional(v.boolean(), false),
});
export type Switches = v.InferOutput<typeof SwitchesSchema>;

export const AT_REST = v.parse(SwitchesSchema, {});

const RECORD_ID = 'switches';
const table = new Table(AsyncStorage, 'dev', SwitchesSchema);
const get = (): Switches => table.get(RECORD_ID) ?? AT_REST;

/** The fault panel's state. It survives a reload. */
export const switches = {
  /** Tracked by Legend State. */
  get,
  load: () => table.loadOne(RECORD_ID).then(get),
  change: (patch: Partial<Switches>) =>
    table.update(RECORD_ID, (stored) => ({ ...AT_REST, ...stored, ...patch })),

  subscribe(names: (keyof Switches)[], onChange: () => void): () => void {
    let seen = get();
    return observe(get, ({ value = AT_REST }) => {
      const changed = names.some((name) => value[name] !== seen[name]);
      seen = value;
      if (changed) onChange();
    });
  },
};
