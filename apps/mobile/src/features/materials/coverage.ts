import type { Question } from '@pilfer/shared/schemas';

/** "1–3, 7": the pages that the questions quote. */
export function pagesCovered(questions: readonly Question[]): string {
  const pages = [...new Set(questions.map(({ source }) => source.page))].sort((a, b) => a - b);
  const starts = pages.filter((page) => !pages.includes(page - 1));
  const ends = pages.filter((page) => !pages.includes(page + 1));
  return starts.map((start, at) => (start === ends[at] ? `${start}` : `${start}–${ends[at]}`)).join(', ');
}

export function writtenBy(questions: readonly Question[]): string {
  const byModel = questions.filter(({ writer }) => writer === 'model').length;
  if (byModel === 0) return 'Written by the built-in writer';
  if (byModel === questions.length) return 'Written by the cat’s model';
  return `${byModel} by the cat’s model, ${questions.length - byModel} by the built-in writer`;
}
