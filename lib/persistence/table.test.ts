import { observe } from '@legendapp/state';
import * as v from 'valibot';
import { memoryKeyValue } from '@/test/support/memoryKeyValue';
import { checkFormat, NewerFormatError } from './format';
import { Table } from './table';

const Counter = v.object({ count: v.number() });
const open = (store = memoryKeyValue()) => ({ store, table: new Table(store, 'counter', Counter) });
const refuse = () => Promise.reject(new Error('disk full'));

test('each record has its own key and is there after a relaunch', async () => {
  const { store, table } = open();
  await table.put('a', { count: 1 });
  await table.put('__proto__', { count: 2 });
  expect([...store.rows.keys()]).toEqual(['kurrasa:counter:a', 'kurrasa:counter:__proto__']);

  const again = open(store).table;
  await again.load();
  expect(again.all()).toEqual([{ count: 1 }, { count: 2 }]);
});

test('changes made at once all count', async () => {
  const { table } = open();
  const add = () => table.update('a', (record) => ({ count: (record?.count ?? 0) + 1 }));
  await Promise.all([add(), add(), table.load(), add()]);
  expect(table.get('a')).toEqual({ count: 3 });
});

test('a failed write rejects and leaves memory as it was', async () => {
  const { store, table } = open();
  await table.put('a', { count: 1 });
  store.setItem = refuse;
  await expect(table.put('a', { count: 2 })).rejects.toThrow('disk full');
  expect(table.get('a')).toEqual({ count: 1 });
});

test('an unreadable record is set aside, and the others load', async () => {
  const { store, table } = open();
  store.rows.set('kurrasa:counter:bad', '{"count":').set('kurrasa:counter:good', '{"count":1}');
  await table.load();
  await table.put('bad', { count: 5 });
  expect(table.all()).toEqual([{ count: 1 }, { count: 5 }]);
  expect([...store.rows]).toContainEqual([
    expect.stringMatching(/^kurrasa:unreadable:\d+:counter:bad$/),
    '{"count":',
  ]);
});

test('a record that cannot be read is never overwritten', async () => {
  const { store, table } = open();
  store.rows.set('kurrasa:counter:a', '{"count":1}');
  store.getItem = refuse;
  await expect(table.put('a', { count: 2 })).rejects.toThrow();
  expect(store.rows.get('kurrasa:counter:a')).toBe('{"count":1}');
});

test('a failed load is tried again', async () => {
  const { store, table } = open();
  store.rows.set('kurrasa:counter:a', '{"count":1}');
  jest.spyOn(store, 'multiGet').mockImplementationOnce(refuse);
  await expect(table.load()).rejects.toThrow();
  expect(table.isLoaded()).toBe(false);
  await table.load();
  expect(table.all()).toEqual([{ count: 1 }]);
});

test('a reader of one record does not hear of the others', async () => {
  const { table } = open();
  const seen = [];
  observe(() => void seen.push(table.get('a')));
  await table.put('b', { count: 1 });
  await table.put('a', { count: 2 });
  await table.remove('a');
  expect(seen).toEqual([undefined, { count: 2 }, undefined]);
});

test('a fresh store is stamped, and one from a newer release is left as it is', async () => {
  const store = memoryKeyValue();
  await checkFormat(store);
  expect(store.rows.get('kurrasa:format')).toBe('1');

  store.rows.set('kurrasa:format', '2');
  await expect(checkFormat(store)).rejects.toBeInstanceOf(NewerFormatError);
  expect(store.rows.get('kurrasa:format')).toBe('2');
});
