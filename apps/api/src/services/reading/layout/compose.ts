import type { NotePage } from '@pilfer/shared/schemas';
import type { Sheet } from '../sheet';

export function composePages(sheets: Sheet[]): NotePage[] {
  return sheets
    .map(({ number, runs, labels, needsReview }) => ({
      number,
      text: [...runs.map((run) => run.text), ...labels].join('\n'),
      ...(needsReview && { needsReview }),
    }))
    .filter((page) => page.text || page.needsReview);
}
