export type Chunk = string | Uint8Array;

export interface Bookmark {
  title: string;
  page: number;
  children?: Bookmark[];
}

interface PageParts {
  size: readonly [width: number, height: number];
  /** What goes inside the page's Resources dictionary. */
  resources: string;
  drawing: string;
  /** More entries of the page's dictionary. */
  entries?: string;
}

export const hex = (value: number, digits = 4) => value.toString(16).padStart(digits, '0');

export const utf16Hex = (text: string) => text.replace(/[^]/g, (unit) => hex(unit.charCodeAt(0)));

/** Writes a PDF from front to back. Strings are ASCII, so that their lengths are byte counts. */
export class PdfWriter {
  private readonly offsets: number[] = [];
  private readonly pages: string[] = [];
  private readonly pageTree = this.reserve();
  private pending: Chunk[] = [];
  private size = 0;

  constructor() {
    this.write('%PDF-1.7\n');
  }

  /** A reference to an object that is written later. */
  reserve(): string {
    return `${this.offsets.push(0)} 0 R`;
  }

  object(entries: string, ref = this.reserve()): string {
    return this.define(ref, `<< ${entries} >>`);
  }

  stream(data: Chunk, entries = ''): string {
    return this.define(
      this.reserve(),
      `<< ${entries} /Length ${data.length} >>\nstream\n`,
      data,
      '\nendstream',
    );
  }

  page({ size, resources, drawing, entries = '' }: PageParts): void {
    const frame = `/Type /Page /Parent ${this.pageTree} /MediaBox [0 0 ${size.join(' ')}] ${entries}`;
    this.pages.push(this.object(`${frame} /Resources << ${resources} >> /Contents ${this.stream(drawing)}`));
  }

  /** Hands over what was written since the last call, so that a large file can be streamed. */
  drain(): Chunk[] {
    return this.pending.splice(0);
  }

  /** Ends the file, and hands over what is left of it. `entries` go in the document's catalog. */
  finish(outline: Bookmark[] = [], entries = ''): Chunk[] {
    this.object(`/Type /Pages /Count ${this.pages.length} /Kids [${this.pages.join(' ')}]`, this.pageTree);
    const outlines = this.reserve();
    this.object(`/Type /Outlines ${this.bookmarks(outline, outlines)}`, outlines);
    const root = this.object(`/Type /Catalog /Pages ${this.pageTree} /Outlines ${outlines} ${entries}`);
    const count = this.offsets.length + 1;
    const rows = this.offsets.map((offset) => `${String(offset).padStart(10, '0')} 00000 n \n`);
    this.write(
      `xref\n0 ${count}\n0000000000 65535 f \n${rows.join('')}`,
      `trailer\n<< /Size ${count} /Root ${root} >>\nstartxref\n${this.size}\n%%EOF\n`,
    );
    return this.drain();
  }

  /** Writes one level of the outline, and returns the entries that link its parent to it. */
  private bookmarks(level: Bookmark[], parent: string): string {
    const items = level.map((bookmark) => ({ ...bookmark, ref: this.reserve() }));
    const link = (name: string, index: number) => (items[index] ? `/${name} ${items[index].ref}` : '');
    items.forEach(({ title, page, children = [], ref }, index) => {
      const links = `/Parent ${parent} ${link('Prev', index - 1)} ${link('Next', index + 1)}`;
      const target = `/Title <feff${utf16Hex(title)}> /Dest [${this.pages[page - 1]} /Fit]`;
      this.object(`${target} ${links} ${this.bookmarks(children, ref)}`, ref);
    });
    return `${link('First', 0)} ${link('Last', items.length - 1)}`;
  }

  private define(ref: string, ...body: Chunk[]): string {
    const id = parseInt(ref, 10);
    this.offsets[id - 1] = this.size;
    this.write(`${id} 0 obj\n`, ...body, '\nendobj\n');
    return ref;
  }

  private write(...chunks: Chunk[]): void {
    this.pending.push(...chunks);
    for (const chunk of chunks) this.size += chunk.length;
  }
}
