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

// The writer loads its English tagger on first use, which no student should wait for.
await writeQuestions([{ number: 1, text: 'A cat is an animal that hides the things which it takes from the house.' }]);

parentPort?.on('message', async (source: StarterSource) => {
  const { questions } = await writeQuestions(source.pages);
  parentPort?.postMessage({ questions, labels: gatedLabels(source) } satisfies StarterDrafts);
});
