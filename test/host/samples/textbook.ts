import type { GradeId } from '@/lib/grades';
import type { shadesOf } from './colors';
import type { Picture } from './pictures/parts';
import type { Wording } from './wording';

/** Kindergarten to grade 2, grades 3 to 6, 7 to 9, and 10 to 12. */
export type Stage = 'early' | 'primary' | 'middle' | 'secondary';

export interface Unit {
  title: string;
  picture: Picture;
  paragraphs: string[];
  /** Each key word and its meaning. */
  words: Record<string, string>;
  questions: string[];
  activity: string;
}

export type Course = Record<Stage, Unit[]>;

/** All that is printed in one sample book. */
export interface Textbook {
  title: string;
  subject: string;
  gradeId: GradeId;
  stage: Stage;
  wording: Wording;
  shades: ReturnType<typeof shadesOf>;
  coverPicture: Picture;
  units: Unit[];
}
