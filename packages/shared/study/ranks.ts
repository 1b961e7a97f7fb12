import { FIELDS, type Field } from '../schemas';
import type { Progress } from './progress';

export const POINTS_PER_LEVEL = 300;
export const TOP_LEVEL = 10;

export type Rank = { field: Field; points: number; level: number };

export function ranksOf({ points }: Pick<Progress, 'points'>): Rank[] {
  return FIELDS.map((field) => ({
    field,
    points: points[field],
    level: Math.min(TOP_LEVEL, 1 + Math.floor(points[field] / POINTS_PER_LEVEL)),
  }));
}
