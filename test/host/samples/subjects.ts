import type { RarVersion } from '../rar';
import { arabic } from './lessons/arabic';
import { english } from './lessons/english';
import { math } from './lessons/math';
import { science } from './lessons/science';
import { social } from './lessons/social';
import type { Course, Stage } from './textbook';
import { ARABIC, ENGLISH, type Wording } from './wording';

export interface Subject {
  key: string;
  name: string;
  titles: Record<Stage, string>;
  course: Course;
  wording: Wording;
  color: [hue: number, lightness: number];
  /** The padding of its Kindergarten book. Later grades have more. */
  megabytes: number;
  rar?: RarVersion;
}

export const SUBJECTS: Subject[] = [
  {
    key: 'math',
    name: 'Math',
    titles: {
      early: 'Hello, Numbers!',
      primary: 'Everyday Mathematics',
      middle: 'Algebra and Geometry',
      secondary: 'Advanced Mathematics',
    },
    course: math,
    wording: ENGLISH,
    color: [216, 0.45],
    megabytes: 1.4,
  },
  {
    key: 'science',
    name: 'Science',
    titles: {
      early: 'Look and Wonder',
      primary: 'Exploring Science',
      middle: 'Science in Action',
      secondary: 'Principles of Science',
    },
    course: science,
    wording: ENGLISH,
    color: [160, 0.3],
    megabytes: 4.5,
    rar: 5,
  },
  {
    key: 'arabic',
    name: 'اللغة العربية',
    titles: {
      early: 'حروفي وكلماتي',
      primary: 'بستان العربية',
      middle: 'آفاق اللغة',
      secondary: 'الأدب والبلاغة',
    },
    course: arabic,
    wording: ARABIC,
    color: [350, 0.42],
    megabytes: 0.3,
  },
  {
    key: 'english',
    name: 'English',
    titles: {
      early: 'First Words',
      primary: 'English Adventures',
      middle: 'English Journeys',
      secondary: 'Reading the World',
    },
    course: english,
    wording: ENGLISH,
    color: [266, 0.46],
    megabytes: 0.6,
  },
  {
    key: 'social',
    name: 'الدراسات الاجتماعية',
    titles: {
      early: 'عالمي الصغير',
      primary: 'بلادي والعالم',
      middle: 'الإنسان والمكان',
      secondary: 'الجغرافيا والتنمية',
    },
    course: social,
    wording: ARABIC,
    color: [24, 0.44],
    megabytes: 0.2,
    rar: 4,
  },
];
