import type { GradeId } from '@/lib/grades';

export const ENGLISH = {
  language: 'en',
  rtl: false,
  grade: (id: GradeId) => (id === 'kg' ? 'Kindergarten' : `Grade ${id}`),
  kindergartenMark: 'KG',
  studentsBook: 'Student’s Book',
  publisher: 'Kurrasa Sample Library',
  belongsTo: 'This book belongs to',
  ownerFields: ['Name', 'Class', 'School'],
  contents: 'Contents',
  unit: 'Unit',
  inThisUnit: 'In this unit',
  lesson: 'Read and learn',
  keyWords: 'Key words',
  practice: 'Practice',
  activity: 'Try it yourself',
  glossary: 'Glossary',
  notice: 'A sample book, made for trying Kurrasa. It is not part of any curriculum.',
};

export type Wording = typeof ENGLISH;

const ORDINALS =
  'الأول,الثاني,الثالث,الرابع,الخامس,السادس,السابع,الثامن,التاسع,العاشر,الحادي عشر,الثاني عشر'.split(',');

export const ARABIC: Wording = {
  language: 'ar',
  rtl: true,
  grade: (id) => (id === 'kg' ? 'رياض الأطفال' : `الصف ${ORDINALS[Number(id) - 1]}`),
  kindergartenMark: 'روضة',
  studentsBook: 'كتاب الطالب',
  publisher: 'مكتبة كراسة التجريبية',
  belongsTo: 'هذا كتابي',
  ownerFields: ['الاسم', 'الصف', 'المدرسة'],
  contents: 'المحتويات',
  unit: 'الوحدة',
  inThisUnit: 'في هذه الوحدة',
  lesson: 'أقرأ وأتعلم',
  keyWords: 'كلمات جديدة',
  practice: 'تدريبات',
  activity: 'أجرب بنفسي',
  glossary: 'معجم الكتاب',
  notice: 'هذا كتاب تجريبي لتطبيق كراسة، وليس من أي منهج دراسي.',
};
