import { basename } from 'node:path';
import { crc32 } from 'node:zlib';
import { cachedFile } from './cache';
import { bytesOf, chunksOf, contentOf, joined, type Content, type Source } from './content';

export type RarVersion = 4 | 5;

/** Each member's name and file. `declaredSize` makes its header claim another unpacked size. */
type Members = Record<string, Source | { file: Source; declaredSize: number }>;

interface Header {
  name: string;
  size: number;
  declaredSize: number;
  crc: number;
}

const UNIX_FILE_MODE = 0o100644;

const uint = (value: number, bytes: number) =>
  Array.from({ length: bytes }, (_, index) => Math.floor(value / 256 ** index) % 256);

const vint = (value: number): number[] =>
  value < 128 ? [value] : [128 + (value % 128), ...vint(Math.floor(value / 128))];

function block4(type: number, flags: number, fields: number[] = []): number[] {
  const header = [type, ...uint(flags, 2), ...uint(7 + fields.length, 2), ...fields];
  return [...uint(crc32(Buffer.from(header)), 2), ...header];
}

function block5(type: number, fields: number[]): number[] {
  const header = [...vint(1 + fields.length), type, ...fields];
  return [...uint(crc32(Buffer.from(header)), 4), ...header];
}

function member4({ name, size, declaredSize, crc }: Header): number[] {
  const nameBytes = Buffer.from(name.replaceAll('/', '\\'));
  const [hasData, utf8Name, wideSizes] = [0x8000, 0x200, 0x100];
  const [unix, firstOf2024, unpackerVersion, stored] = [3, 0x58210000, 20, 0x30];
  return block4(0x74, hasData | utf8Name | wideSizes, [
    ...[uint(size, 4), uint(declaredSize, 4), unix, uint(crc, 4), uint(firstOf2024, 4)].flat(),
    ...[unpackerVersion, stored, uint(nameBytes.length, 2), uint(UNIX_FILE_MODE, 4)].flat(),
    ...[uint(size / 2 ** 32, 4), uint(declaredSize / 2 ** 32, 4)].flat(),
    ...nameBytes,
  ]);
}

function member5({ name, size, declaredSize, crc }: Header): number[] {
  const nameBytes = Buffer.from(name);
  const [hasData, hasCrc, stored, unix] = [2, 4, 0, 1];
  return block5(2, [
    ...[hasData, vint(size), hasCrc, vint(declaredSize), vint(UNIX_FILE_MODE), uint(crc, 4)].flat(),
    ...[stored, unix, vint(nameBytes.length)].flat(),
    ...nameBytes,
  ]);
}

const SIGNATURE = [...Buffer.from('Rar!\x1a\x07')];
const FORMATS = {
  4: { start: [...SIGNATURE, 0, ...block4(0x73, 0, uint(0, 6))], member: member4, end: block4(0x7b, 0x4000) },
  5: { start: [...SIGNATURE, 1, 0, ...block5(1, [0, 0])], member: member5, end: block5(5, [0, 0]) },
};

/** An archive that stores its members uncompressed, and reads them only as it is read. */
export function rarContent(version: RarVersion, members: Members): Content {
  const { start, member, end } = FORMATS[version];
  const parts = Object.entries(members).flatMap(([name, given]) => {
    const lying = typeof given === 'object' && 'file' in given;
    const content = contentOf(lying ? given.file : given);
    const { size } = content;
    let crc = 0;
    for (const chunk of chunksOf(content)) crc = crc32(chunk, crc);
    return [
      Buffer.from(member({ name, size, declaredSize: lying ? given.declaredSize : size, crc })),
      content,
    ];
  });
  return joined([Buffer.from(start), ...parts, Buffer.from(end)]);
}

export const makeRar = (version: RarVersion, members: Members) => bytesOf(rarContent(version, members));

/** The path of a cached archive of one file from `largePdf`. */
export const largeRar = (version: RarVersion, pdfPath: string) =>
  cachedFile(`large/${basename(pdfPath, '.pdf')}.v${version}.rar`, () =>
    chunksOf(rarContent(version, { 'book.pdf': pdfPath })),
  );
