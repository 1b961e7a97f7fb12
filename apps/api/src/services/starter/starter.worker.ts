import { parentPort } from 'node:worker_threads';
import { createGate } from '@pilfer/shared/gate';
import { labelDrafts } from '@pilfer/shared/labels';
import { writeQuestions } from '@pilfer/shared/writer';
import type { StarterDrafts, StarterSource } from './writer';

function gatedLabels({ pages, figures }: StarterSource): StarterDrafts['labels'] {
  const drafts = labelDrafts(figures, pages);
  if (drafts.length === 0) return [];
  const gate = createGate(pages);
  return drafts.filter((draft) => gate(draft).ok);
}

parentPort?.on('message', async (source: StarterSource) => {
  const { questions } = await writeQuestions(source.pages);
  parentPort?.postMessage({ questions, labels: gatedLabels(source) } satisfies StarterDrafts);
});
