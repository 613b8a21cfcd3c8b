import { batch, observablePrimitive } from '@legendapp/state';
import * as v from 'valibot';
import type { KeyValueStore } from '../services';
import { createTrackedMap } from '../tracked';
import { createTurns } from '../turns';
import { KEY_PREFIX } from './keys';

/**
 * Records of one kind, each stored under its own key. Memory changes only after the write has
 * succeeded, so what a screen shows as saved is saved. Its getters are tracked by Legend State.
 */
export class Table<T> {
  private readonly prefix: string;
  private readonly stored: v.GenericSchema<string, T>;
  private readonly records = createTrackedMap<T>();
  private readonly revision$ = observablePrimitive(0);
  /** Ids whose stored value is already reflected in memory. */
  private readonly known = new Set<string>();
  private readonly inTurn = createTurns();
  private list: readonly T[] | null = null;
  private loading: Promise<void> | null = null;
  private loaded = false;

  constructor(
    private readonly store: KeyValueStore,
    private readonly name: string,
    private readonly schema: v.GenericSchema<unknown, T>,
  ) {
    this.prefix = `${KEY_PREFIX}${name}:`;
    this.stored = v.pipe(v.string(), v.parseJson(), schema);
  }

  get(id: string): T | undefined {
    return this.records.get(id);
  }

  /** The loaded records. The same array until one of them changes. */
  all(): readonly T[] {
    this.revision$.get();
    return (this.list ??= [...this.records.untracked.values()]);
  }

  isLoaded(): boolean {
    this.revision$.get();
    return this.loaded;
  }

  /** The ids in storage, loaded or not. */
  async storedIds(): Promise<string[]> {
    const keys = await this.store.getAllKeys();
    return keys.filter((key) => key.startsWith(this.prefix)).map((key) => key.slice(this.prefix.length));
  }

  /** Loads every record, once. A failed load is tried again by the next call. */
  load(): Promise<void> {
    return (this.loading ??= this.readAll().catch((error: unknown) => {
      this.loading = null;
      throw error;
    }));
  }

  loadOne(id: string): Promise<T | undefined> {
    return this.inTurn(id, () => this.read(id));
  }

  /**
   * Stores what `change` makes of the latest record; undefined deletes it. Changes to one id run in
   * the order they were asked for.
   */
  update(id: string, change: (current: T | undefined) => T | undefined): Promise<void> {
    return this.inTurn(id, async () => {
      const current = await this.read(id);
      const changed = change(current);
      if (changed === current) return;
      const next = changed === undefined ? undefined : v.parse(this.schema, changed);
      if (next === undefined) await this.store.removeItem(this.prefix + id);
      else await this.store.setItem(this.prefix + id, JSON.stringify(next));
      this.publish([[id, next]]);
    });
  }

  put(id: string, record: T): Promise<void> {
    return this.update(id, () => record);
  }

  remove(id: string): Promise<void> {
    return this.update(id, () => undefined);
  }

  private async readAll(): Promise<void> {
    const keys = (await this.storedIds()).map((id) => this.prefix + id);
    const rows = keys.length > 0 ? await this.store.multiGet(keys) : [];
    const readable: [string, T][] = [];
    const unreadable: string[] = [];
    for (const [key, text] of rows) {
      const id = key.slice(this.prefix.length);
      if (this.known.has(id)) continue;
      const parsed = v.safeParse(this.stored, text);
      if (parsed.success) readable.push([id, parsed.output]);
      else unreadable.push(id);
    }
    this.loaded = true;
    this.publish(readable);
    // One that cannot be set aside now (a full disk) stays where it is, and refuses writes until it can.
    await Promise.allSettled(unreadable.map((id) => this.loadOne(id)));
  }

  private async read(id: string): Promise<T | undefined> {
    if (this.known.has(id)) return this.records.untracked.get(id);
    const text = await this.store.getItem(this.prefix + id);
    const parsed = v.safeParse(this.stored, text);
    if (parsed.success) this.publish([[id, parsed.output]]);
    else if (text !== null) await this.setAside(id, text);
    this.known.add(id);
    return this.records.untracked.get(id);
  }

  private async setAside(id: string, text: string): Promise<void> {
    await this.store.setItem(`${KEY_PREFIX}unreadable:${Date.now()}:${this.name}:${id}`, text);
    await this.store.removeItem(this.prefix + id);
  }

  private publish(changes: readonly (readonly [string, T | undefined])[]): void {
    batch(() => {
      for (const [id, record] of changes) {
        this.records.set(id, record);
        this.known.add(id);
      }
      this.list = null;
      this.revision$.set((revision) => revision + 1);
    });
  }
}
