import { chooseRange } from './ranges';

const NEED = { offset: 1000, size: 90_000_000, reach: 'piece', bytesPerSecond: 100_000, shaky: false };

test.each([
  ['all that remains', { reach: 'rest' }, 'bytes=1000-'],
  ['no range at all', { reach: 'whole' }, undefined],
  ['four seconds at the measured speed', {}, 'bytes=1000-400999'],
  ['a small first piece', { offset: 0, bytesPerSecond: 0 }, 'bytes=0-131071'],
  ['less after a cut', { shaky: true }, 'bytes=1000-150999'],
  ['no less than 32 KiB', { offset: 0, bytesPerSecond: 10 }, 'bytes=0-32767'],
  ['no more than 16 MiB', { offset: 0, bytesPerSecond: 1e9 }, 'bytes=0-16777215'],
  ['nothing past the end', { size: 1001 }, 'bytes=1000-1000'],
])('asks for %s', (_name, need, Range) => {
  expect(chooseRange({ ...NEED, ...need }).headers).toEqual({ Range });
});
