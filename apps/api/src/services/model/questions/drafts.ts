import { randomUUID } from 'node:crypto';
import { titleKey } from '@pilfer/shared/bank';
import { sum } from '@pilfer/shared/basics';
import { createGate } from '@pilfer/shared/gate';
import type { Draft, NotePage } from '@pilfer/shared/schemas';
import { listIn } from '../client/json';
import type { Caller, Model } from '../client/model';
import { ModelFailure } from '../failure';
import { blindFault } from './blind-check';
import { candidateOf } from './candidate';
import { PER_CONCEPT, planPassages, type Passage } from './passages';
import { writingTask } from './request';
import { supportFault } from './support';

export type RunOptions = Caller & {
  /** Counts questions settled, kept or not, out of those asked for. It is awaited. */
  onProgress?: (done: number, total: number) => unknown;
};

export type DraftOptions = RunOptions & {
  /** Adds to the held questions, on the parts that they cover least. */
  more?: boolean;
  /** Held questions that will stay beside the new ones, which must not repeat them. */
  staying?: readonly Draft[];
};

/** `asked` is the number of drafts plus all those dropped. */
export type ModelDrafts = { drafts: Draft[]; asked: number; dropped: Record<string, number> };

const TRIES_A_PASSAGE = 2;

/** A reply with no item that we can read is asked for again. One that is cut off keeps its whole items. */
async function itemsOn(model: Model, passage: Passage, options: DraftOptions): Promise<unknown[]> {
  for (let tries = 1; ; tries += 1) {
    const { text } = await model.complete(writingTask(passage, options.more ?? false), options);
    const items = listIn(text).slice(0, passage.count);
    const isEmptyList = /"questions"\s*:\s*\[\s*\]/.test(text);
    if (isEmptyList || items.some((item) => candidateOf(item, passage).ok)) return items;
    if (tries < TRIES_A_PASSAGE) continue;
    if (items.length > 0) return items;
    throw new ModelFailure('garbled', `No items in a reply of ${text.length} characters.`);
  }
}

/** The model's questions on these pages that pass every check. `held` gives the concepts to write for. */
export async function modelDrafts(
  model: Model,
  pages: readonly NotePage[],
  held: readonly Draft[],
  options: DraftOptions = {},
): Promise<ModelDrafts> {
  const { more = false, staying = more ? held : [], onProgress } = options;
  const passages = planPassages(pages, held, more, randomUUID());
  const asked = sum(passages.map(({ count }) => count));
  const gate = createGate(pages);
  for (const draft of staying) gate(draft);

  const drafts: Draft[] = [];
  const dropped: Record<string, number> = {};
  const drop = (reason: string, count = 1) => {
    if (count > 0) dropped[reason] = (dropped[reason] ?? 0) + count;
  };
  const report = () => onProgress?.(drafts.length + sum(Object.values(dropped)), asked);

  async function settle(item: unknown, passage: Passage) {
    const candidate = candidateOf(item, passage);
    if (!candidate.ok) return drop(candidate.reason);
    const { draft } = candidate;
    const siblings = drafts.filter(({ concept }) => titleKey(concept) === titleKey(draft.concept));
    if (siblings.length >= PER_CONCEPT) return drop('its concept has enough questions');
    const unsupported = supportFault(draft, passage);
    if (unsupported) return drop(unsupported);
    const verdict = gate(draft);
    const fault = verdict.ok ? await blindFault(model, candidate, passage, options) : verdict.reason;
    if (fault) drop(fault);
    else drafts.push(draft);
  }

  const failures: ModelFailure[] = [];
  await report();
  for (const passage of passages) {
    // A passage that the model chokes on is left out. A server in trouble ends the run.
    const items = await itemsOn(model, passage, options).catch((error: unknown) => {
      if (!(error instanceof ModelFailure) || !['garbled', 'refused'].includes(error.fault)) throw error;
      if (failures.push(error) === passages.length) throw error;
      return [];
    });
    for (const item of items) {
      await settle(item, passage);
      await report();
    }
    drop('not written', passage.count - items.length);
    if (items.length < passage.count) await report();
  }
  return { drafts, asked, dropped };
}
