import * as v from 'valibot';
import { GRADE_IDS } from '@/lib/grades';

/** Spreadsheets export ids, grades and editions as numbers. U+FFFD marks text saved in another encoding. */
const text = (maxLength: number) =>
  v.pipe(
    v.union([v.string(), v.number()]),
    v.transform(String),
    v.trim(),
    v.nonEmpty(),
    v.maxLength(maxLength),
    v.excludes('\uFFFD'),
  );

/** Text that is shown on one line, however its cell was typed. */
const label = (maxLength: number) =>
  v.pipe(
    text(maxLength),
    v.transform((typed) => typed.replace(/[\s\0-\x1F]+/g, ' ').trim()),
    v.nonEmpty(),
  );

const digits = v.pipe(v.string(), v.trim(), v.digits(), v.transform(Number));

export const CatalogBookSchema = v.object({
  // These two cannot be a segment of the Reader's address.
  id: v.pipe(text(200), v.notValues(['.', '..'])),
  gradeId: v.pipe(text(2), v.toLowerCase(), v.picklist(GRADE_IDS)),
  subject: label(200),
  title: label(1000),
  edition: label(100),
  language: v.pipe(text(35), v.toLowerCase()),
  fileUrl: text(8000),
  format: v.pipe(text(3), v.toLowerCase(), v.picklist(['pdf', 'rar'])),
  sizeBytes: v.pipe(v.union([v.number(), digits]), v.safeInteger(), v.minValue(1)),
  sha256: v.pipe(v.string(), v.trim(), v.toLowerCase(), v.hash(['sha256'])),
  isNew: v.nullish(v.boolean(), false),
  ttsEnabled: v.nullish(v.boolean(), false),
  simulationIds: v.nullish(v.pipe(v.array(text(200)), v.maxLength(200)), []),
});

export type CatalogBook = v.InferOutput<typeof CatalogBookSchema>;
