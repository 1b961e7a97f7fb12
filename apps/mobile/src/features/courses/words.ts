import { dateOf } from '@pilfer/shared/basics';
import type { Course } from '@pilfer/shared/schemas';
import { format } from 'date-fns/format';

/** Such as "BIO 130 · exam 25 Feb". Empty for a course with neither. */
export const courseLine = ({ code, examDate }: Course) =>
  [code, examDate && `exam ${format(dateOf(examDate), 'd MMM')}`].filter(Boolean).join(' · ');
