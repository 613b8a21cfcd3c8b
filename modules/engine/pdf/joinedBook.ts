import type { Sink } from '../worker/disk';
import type { Output } from '../worker/output';
import type { Heading } from './layout';
import { outlineObjects, ref } from './outlineObjects';

const [CATALOG, PAGE_TREE, BLANK_PAGE] = [1, 2, 3];
/** Room for the cross-reference table of a run with 400,000 objects. */
const TAIL_BYTES = 8 * 1024 * 1024;

const encode = (text: string) => new TextEncoder().encode(text);
const object = (id: number, entries: string) => `${id} 0 obj\n<<${entries}>>\nendobj\n`;

/** A blank PDF whose last object is `branch`. PDFium numbers the objects it adds from there on. */
const seedFor = (branch: number) =>
  '%PDF-1.7\n' +
  object(CATALOG, `/Type/Catalog/Pages ${ref(branch)}`) +
  object(BLANK_PAGE, `/Type/Page/Parent ${ref(branch)}`) +
  object(branch, `/Type/Pages/Parent ${ref(PAGE_TREE)}/Kids[${ref(BLANK_PAGE)}]/Count 1`) +
  `trailer\n<</Root ${ref(CATALOG)}>>\n`;

/** Each object's number and offset, from the cross-reference table that ends a PDF saved by PDFium. */
function* crossReferences(tail: string): Generator<[id: number, offset: number]> {
  const start = tail.lastIndexOf('\nxref');
  if (start < 0) throw new Error('A run of pages has too many objects to join');
  const table = tail.slice(start, tail.lastIndexOf('trailer'));
  let id = 0;
  for (const [, number, state] of table.matchAll(/^(\d+) \d+(?: ([nf]))?/gm)) {
    if (state === 'n') yield [id, Number(number)];
    id = state ? id + 1 : Number(number);
  }
}

/**
 * A PDF written as it is made. Each run of pages is a complete PDF whose object numbers follow those
 * of the last, so the runs can be laid end to end. A page tree and one table at the end bind them.
 */
export class JoinedBook {
  /** By object number, with gaps. */
  private readonly offsets: number[] = [];
  private readonly branches: number[] = [];
  private readonly headings: Heading[] = [];
  private pageCount = 0;

  constructor(private readonly output: Output) {}

  /** Their pages count from the next page to be added. */
  addHeadings(headings: Heading[]): void {
    for (const heading of headings) this.headings.push({ ...heading, page: heading.page + this.pageCount });
  }

  /** `save` must write `seed` with the run's pages in it. Returns the bytes that took. */
  addRun(pageCount: number, save: (seed: Uint8Array, write: Sink['write']) => void): number {
    const { output } = this;
    const start = output.size;
    const branch = Math.max(this.offsets.length, BLANK_PAGE + 1);
    const tail: { end: number; bytes: Uint8Array }[] = [];
    save(encode(seedFor(branch)), (bytes) => {
      output.write(bytes);
      tail.push({ end: output.size, bytes: bytes.slice(-TAIL_BYTES) });
      while (tail[0] && tail[0].end < output.size - TAIL_BYTES) tail.shift();
    });

    const decoder = new TextDecoder('latin1');
    const ending = tail.map(({ bytes }) => decoder.decode(bytes)).join('');
    for (const [id, offset] of crossReferences(ending)) this.offsets[id] = start + offset;
    this.branches.push(branch);
    this.pageCount += pageCount;
    return output.size - start;
  }

  finish(): void {
    const outline = this.offsets.length;
    outlineObjects(this.headings, outline).forEach((entries, index) => this.add(outline + index, entries));
    this.add(PAGE_TREE, `/Type/Pages/Kids[${this.branches.map(ref).join(' ')}]/Count ${this.pageCount}`);
    this.add(CATALOG, `/Type/Catalog/Pages ${ref(PAGE_TREE)}/Outlines ${ref(outline)}`);

    const rows = Array.from(this.offsets, (offset) =>
      offset ? `${String(offset).padStart(10, '0')} 00000 n\r\n` : '0000000000 65535 f\r\n',
    );
    const trailer = `trailer\n<</Size ${rows.length}/Root ${ref(CATALOG)}>>\nstartxref\n${this.output.size}`;
    this.output.write(encode(`xref\n0 ${rows.length}\n${rows.join('')}${trailer}\n%%EOF\n`));
  }

  private add(id: number, entries: string): void {
    this.offsets[id] = this.output.size;
    this.output.write(encode(object(id, entries)));
  }
}
