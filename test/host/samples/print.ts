import type { Glyph } from 'fontkit';
import { joined, type Content } from '../content';
import { noise } from '../noise';
import { PdfWriter, type Bookmark } from '../pdf/writer';
import { Canvas, PAGE } from './canvas';
import { backCover, frontCover } from './covers';
import { layOut, type Layout } from './layout';
import { activity, contents, footer, glossary, lesson, opener, practice, titlePage } from './pages';
import type { Textbook } from './textbook';
import { ARABIC_SANS, SANS, SERIF, type Typeface } from './typeface';

type Page = (layout: Layout) => void;

function paginate({ units, wording }: Textbook): { pages: Page[]; outline: Bookmark[] } {
  const outline: Bookmark[] = [];
  const pages: Page[] = [frontCover, titlePage, (page) => contents(page, outline)];
  const add = (title: string, page: Page): Bookmark => ({ title, page: pages.push(page) });

  units.forEach((unit, index) => {
    const name = `${wording.unit} ${index + 1}`;
    outline.push({
      ...add(`${name} · ${unit.title}`, (page) => opener(page, unit, name)),
      children: [
        add(wording.lesson, (page) => lesson(page, unit)),
        add(wording.practice, (page) => practice(page, unit)),
        add(wording.activity, (page) => activity(page, unit)),
      ],
    });
  });
  outline.push(add(wording.glossary, glossary));
  return { pages: [...pages, backCover], outline };
}

/** The book as a PDF. `padding` bytes stand for the photographs that make a real one large. */
export function print(book: Textbook, padding: number): Content {
  const { rtl, language } = book.wording;
  const family = rtl ? ARABIC_SANS : book.stage === 'secondary' ? SERIF : SANS;
  const { pages, outline } = paginate(book);
  const pdf = new PdfWriter();
  const fonts = pdf.reserve();
  const used = new Map<Typeface, Set<Glyph>>();

  pages.forEach((draw, index) => {
    const layout = layOut(new Canvas(family, used), book);
    draw(layout);
    if (draw !== frontCover && draw !== backCover) footer(layout, index + 1);
    pdf.page({
      size: [PAGE.width, PAGE.height],
      resources: `/Font ${fonts}`,
      drawing: layout.c.operators.join('\n'),
    });
  });
  pdf.object(
    [...used].map(([face, glyphs]) => `/${face.name} ${face.embed(pdf, [...glyphs])}`).join(' '),
    fonts,
  );
  pdf.stream(noise(padding, book.title));

  const reading = `/Lang (${language}) /ViewerPreferences << /Direction /${rtl ? 'R2L' : 'L2R'} >>`;
  return joined(
    pdf.finish(outline, reading).map((chunk) => (typeof chunk === 'string' ? Buffer.from(chunk) : chunk)),
  );
}
