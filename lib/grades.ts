/** In school order; Kindergarten is order 0. */
export const GRADE_IDS = ['kg', '1', '2', '3', '4', '5', '6', '7', '8', '9', '10', '11', '12'] as const;
export type GradeId = (typeof GRADE_IDS)[number];
