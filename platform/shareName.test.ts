import { shareName } from './shareName';

test.each([
  ['Lesson on page 12: Math', 'Lesson on page 12 Math.mp4'],
  ['درس الصفحة 12 \u2068Math\u2069 كرّاسة', 'درس الصفحة 12 Math كرّاسة.mp4'],
  ['../../books/1/2\\a.exe\0', 'books 1 2 a exe.mp4'],
  ['..', 'Kurrasa.mp4'],
])('%j is shared as %j', (title, name) => expect(shareName(title, 'notes/id.mp4')).toBe(name));

test('a long title in any script fits a file name', () => {
  const name = shareName('𝑥'.repeat(500), 'notes/id.webm');
  expect(name).toBe(`${'𝑥'.repeat(60)}.webm`);
  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
});
