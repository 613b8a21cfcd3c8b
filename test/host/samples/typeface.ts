import { create, type Font, type Glyph } from 'fontkit';
import { readFileSync } from 'node:fs';
import { deflateSync } from 'node:zlib';
import { hex, utf16Hex, type PdfWriter } from '../pdf/writer';

/** Shaped text, from left to right. */
interface Run {
  glyphs: Glyph[];
  /** In ems. */
  width: number;
  /** The operands of PDF's TJ operator. */
  operands: string;
}

const ARABIC = /\p{Script=Arabic}/u;

const PRESENTATION_FORMS = Array.from({ length: 0x3ad }, (_, index) => String.fromCharCode(0xfb50 + index));
const LIGATURES = new Map(PRESENTATION_FORMS.map((form) => [form.normalize('NFKC'), form]));

/** PDFium reverses the letters of an Arabic ligature unless it is named by its one presentation form. */
function textOf(codePoints: number[]): string {
  const letters = String.fromCodePoint(...codePoints);
  return (letters.length > 1 && LIGATURES.get(letters)) || letters;
}

/** A TrueType font that shapes text and embeds itself in a PDF, text layer included. */
export class Typeface {
  private readonly font: Font;
  private readonly packed: Uint8Array;
  private readonly fileSize: number;
  private readonly words = new Map<string, Run>();
  readonly name: string;

  constructor(path: string) {
    const file = readFileSync(path);
    this.font = create(file) as Font;
    this.packed = deflateSync(file);
    this.fileSize = file.length;
    this.name = this.font.postscriptName;
  }

  /** A line with any Arabic runs right to left, a word at a time, so its numbers keep their order. */
  shape(line: string): Run {
    const runs = line.split(/( )/).map((word) => this.shapeWord(word));
    if (ARABIC.test(line)) runs.reverse();
    return {
      glyphs: runs.flatMap((run) => run.glyphs),
      width: runs.reduce((sum, run) => sum + run.width, 0),
      operands: runs.map((run) => run.operands).join(''),
    };
  }

  embed(pdf: PdfWriter, used: Glyph[]): string {
    const { name, font } = this;
    const file = pdf.stream(this.packed, `/Filter /FlateDecode /Length1 ${this.fileSize}`);
    const [ascent, descent] = [font.ascent, font.descent].map(this.thousandths);
    const descriptor = pdf.object(
      `/Type /FontDescriptor /FontName /${name} /Flags 4 /FontBBox [0 ${descent} 1000 ${ascent}] /ItalicAngle 0
       /Ascent ${ascent} /Descent ${descent} /CapHeight 700 /StemV 80 /FontFile2 ${file}`,
    );
    const widths = used.map(({ id, advanceWidth }) => `${id} [${this.thousandths(advanceWidth)}]`);
    const glyphs = pdf.object(
      `/Type /Font /Subtype /CIDFontType2 /BaseFont /${name} /FontDescriptor ${descriptor} /CIDToGIDMap /Identity
       /CIDSystemInfo << /Registry (Adobe) /Ordering (Identity) /Supplement 0 >> /W [${widths.join(' ')}]`,
    );
    const letters = used.map(
      ({ id, codePoints }) => `1 beginbfchar <${hex(id)}> <${utf16Hex(textOf(codePoints))}> endbfchar`,
    );
    const toUnicode = pdf.stream(
      `/CIDInit /ProcSet findresource begin 12 dict begin begincmap /CMapName /Adobe-Identity-UCS def /CMapType 2 def
       1 begincodespacerange <0000> <ffff> endcodespacerange\n${letters.join('\n')}
       endcmap CMapName currentdict /CMap defineresource pop end end`,
    );
    return pdf.object(
      `/Type /Font /Subtype /Type0 /BaseFont /${name} /Encoding /Identity-H
       /DescendantFonts [${glyphs}] /ToUnicode ${toUnicode}`,
    );
  }

  private readonly thousandths = (units: number) => Math.round((units * 1000) / this.font.unitsPerEm);

  private shapeWord(word: string): Run {
    const known = this.words.get(word);
    if (known) return known;
    const { glyphs, positions } = this.font.layout(word, { liga: false, calt: false });
    if (glyphs.some(({ id }) => id === 0)) throw new Error(`${this.name} cannot set "${word}".`);
    const run = { glyphs, width: 0, operands: '' };
    glyphs.forEach(({ id, advanceWidth }, index) => {
      // Kerning only tightens, since PDFium reads a widened gap as a space.
      const kerning = Math.max(0, advanceWidth - (positions[index]?.xAdvance ?? advanceWidth));
      run.width += (advanceWidth - kerning) / this.font.unitsPerEm;
      run.operands += `<${hex(id)}>${this.thousandths(kerning) || ''}`;
    });
    this.words.set(word, run);
    return run;
  }
}

const load = (file: string) => new Typeface(require.resolve(`@expo-google-fonts/${file}.ttf`));

export const SANS = {
  regular: load('nunito/500Medium/Nunito_500Medium'),
  bold: load('nunito/800ExtraBold/Nunito_800ExtraBold'),
};
export const SERIF = {
  regular: load('lora/400Regular/Lora_400Regular'),
  bold: load('lora/700Bold/Lora_700Bold'),
};
export const ARABIC_SANS = {
  regular: load('ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular'),
  bold: load('ibm-plex-sans-arabic/700Bold/IBMPlexSansArabic_700Bold'),
};

export type Family = typeof SANS;
