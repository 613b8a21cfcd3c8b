import { cachedFile } from '../cache';
import { noise } from '../noise';
import { addPlainPage } from './plainPage';
import { PdfWriter, type Chunk } from './writer';

interface LargePdf {
  /** Millions of bytes, met within about 1% unless the text alone takes more. */
  megabytes: number;
  pages?: number;
  /** Books with different seeds have different text and pictures. */
  seed?: number;
}

const WORDS =
  `the of and a in is to that each when we can from with its by force energy water light cell plant
  number angle circle measure motion heat sound current magnet planet river climate fraction equation graph
  pattern compare explain observe predict record result surface volume pressure balance mixture particle
  oxygen carbon habitat species triangle ratio average distance speed mass weight change system model`.split(
    /\s+/,
  );
const LINES = 26;
const WORDS_A_LINE = 12;
const PAGES_A_CHAPTER = 20;
/** What a page takes besides its picture. */
const PAGE_BYTES = 4900;

function prose(seed: string): string {
  const words = [...noise(LINES * WORDS_A_LINE, seed)].map((byte) => WORDS[byte % WORDS.length]);
  return Array.from({ length: LINES }, () => words.splice(0, WORDS_A_LINE).join(' ')).join('\n');
}

function* write({ megabytes, pages, seed }: Required<LargePdf>): Iterable<Chunk> {
  const pdf = new PdfWriter();
  const side = Math.round(Math.sqrt(Math.max(3, (megabytes * 1e6) / pages - PAGE_BYTES) / 3));
  for (let page = 1; page <= pages; page++) {
    const picture = pdf.stream(
      noise(3 * side * side, `picture ${seed} ${page}`),
      `/Subtype /Image /Width ${side} /Height ${side} /ColorSpace /DeviceRGB /BitsPerComponent 8`,
    );
    addPlainPage(pdf, {
      text: `Page ${page}\n${prose(`text ${seed} ${page}`)}`,
      fontSize: 11,
      drawing: '483 0 0 260 56 56 cm /Picture Do',
      resources: `/XObject << /Picture ${picture} >>`,
    });
    yield* pdf.drain();
  }
  yield* pdf.finish(
    Array.from({ length: Math.ceil(pages / PAGES_A_CHAPTER) }, (_, index) => ({
      title: `Chapter ${index + 1}`,
      page: index * PAGES_A_CHAPTER + 1,
    })),
  );
}

/** The path of a cached PDF whose every page has 300 words and a picture of its own. */
export function largePdf({ megabytes, pages = Math.ceil((megabytes * 10) / 3), seed = 0 }: LargePdf): string {
  return cachedFile(`large/${megabytes}mb-${pages}p-${seed}.pdf`, () => write({ megabytes, pages, seed }));
}
