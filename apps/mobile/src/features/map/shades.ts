import type { Concept } from '@pilfer/shared/study';

export const SHADES = [
  { tone: 'plain', label: 'Not asked yet' },
  { tone: 'bad', label: 'Under 30%' },
  { tone: 'warn', label: '30–69%' },
  { tone: 'good', label: '70% or more' },
] as const;

export function shadeOf({ mastery, lastSeen }: Pick<Concept, 'mastery' | 'lastSeen'>) {
  if (lastSeen === null) return SHADES[0];
  const percent = Math.round(mastery * 100);
  return percent < 30 ? SHADES[1] : percent < 70 ? SHADES[2] : SHADES[3];
}
