/** Within the 255 bytes that file systems allow, in any script. */
const LONGEST_NAME = 60;

/** What a receiver sees a file called. Only the title's letters and digits are kept, so it steers no path. */
export function shareName(title: string, path: string): string {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['Kurrasa'];
  return [...words.join(' ')].slice(0, LONGEST_NAME).join('').trim() + path.slice(path.lastIndexOf('.'));
}
