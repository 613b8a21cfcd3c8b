import { existsSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import simulations from '@/features/simulations/simulations.json';
import { GRADE_IDS, type GradeId } from '@/lib/grades';
import { CACHE, cachedFile, fingerprint } from '../cache';
import { chunksOf } from '../content';
import { rarContent } from '../rar';
import type { NewBook } from '../shelf';
import { shadesOf } from './colors';
import { bookshelf } from './pictures';
import type { Picture } from './pictures/parts';
import { print } from './print';
import { SUBJECTS, type Subject } from './subjects';
import type { Stage, Textbook } from './textbook';

/** This grade's books are five times the size, to leave time for pausing and for faults. */
const HEAVY_GRADE = '5';
const PRINTING = `samples-${fingerprint(['test/host/samples', 'test/host/pdf', 'test/host/rar.ts'])}`;

const stageOf = (order: number): Stage =>
  order < 3 ? 'early' : order < 7 ? 'primary' : order < 10 ? 'middle' : 'secondary';

/** Takes its cover from one of its units, and from a picture that the grade's other covers left free. */
function textbook(subject: Subject, gradeId: GradeId, onCovers: Set<Picture>): Textbook {
  const order = GRADE_IDS.indexOf(gradeId);
  const stage = stageOf(order);
  const units = subject.course[stage];
  const candidates = [...units.slice(order % units.length), ...units];
  const coverPicture = candidates.find(({ picture }) => !onCovers.has(picture))?.picture ?? bookshelf;
  onCovers.add(coverPicture);
  const [hue, lightness] = subject.color;
  const shades = shadesOf(hue + 6 * ((order % 4) - 1), lightness);
  return {
    title: subject.titles[stage],
    subject: subject.name,
    wording: subject.wording,
    gradeId,
    stage,
    units,
    shades,
    coverPicture,
  };
}

function sample(subject: Subject, book: Textbook): NewBook {
  const { gradeId } = book;
  const { key, rar, megabytes } = subject;
  const order = GRADE_IDS.indexOf(gradeId);
  const id = `${gradeId === 'kg' ? '' : 'g'}${gradeId}-${key}-1`;
  const format = rar ? 'rar' : 'pdf';
  const isNew = (order + SUBJECTS.indexOf(subject)) % 3 === 0;
  const file = cachedFile(`${PRINTING}/${id}.${format}`, () => {
    const pdf = print(
      book,
      Math.round(megabytes * 1e6 * (1 + order / 12) * (gradeId === HEAVY_GRADE ? 5 : 1)),
    );
    return chunksOf(rar ? rarContent(rar, { [`${book.title}.pdf`]: pdf }) : pdf);
  });
  return {
    id,
    gradeId,
    file,
    format,
    isNew,
    title: book.title,
    subject: book.subject,
    language: book.wording.language,
    edition: isNew ? '2026' : '2024',
    ttsEnabled: key === 'english' && book.stage === 'secondary',
    simulationIds: simulations
      .filter((one) => one.gradeId === gradeId && one.subject === key)
      .map((one) => one.id),
  };
}

function removeOldPrintings(): void {
  for (const name of existsSync(CACHE) ? readdirSync(CACHE) : []) {
    if (name.startsWith('samples-') && name !== PRINTING)
      rmSync(join(CACHE, name), { recursive: true, force: true });
  }
}

/** The sample books of these grades, ready for `host.publish`. Each is printed once, into .cache/. */
export function sampleBooks(gradeIds: readonly GradeId[] = GRADE_IDS): NewBook[] {
  removeOldPrintings();
  return gradeIds.flatMap((gradeId) => {
    const onCovers = new Set<Picture>();
    return SUBJECTS.map((subject) => sample(subject, textbook(subject, gradeId, onCovers)));
  });
}
