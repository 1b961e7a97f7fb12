import { placeDrafts } from '@pilfer/shared/bank';
import { FREE } from '@pilfer/shared/plans';
import { LIMITS, SESSION_LENGTH, type Bank, type Notes, type Question } from '@pilfer/shared/schemas';
import type { Model } from '../client/model';
import { ModelFailure } from '../failure';
import { modelDrafts, type RunOptions } from './drafts';

const isFree = ({ type }: Question) => FREE.questionTypes.includes(type);
const isStarter = ({ writer, type }: Question) => writer === 'built-in' && type !== 'label';

/** Replaces starter questions concept by concept, as long as a student on the free plan keeps a full session. */
export function replaceStarters(held: readonly Question[], written: readonly Question[]): Question[] {
  const writtenIds = new Set(written.map(({ id }) => id));
  let questions = [...held.filter(({ id }) => !writtenIds.has(id)), ...written];
  for (const conceptId of new Set(written.filter(isFree).map((question) => question.conceptId))) {
    const without = questions.filter((question) => question.conceptId !== conceptId || !isStarter(question));
    if (without.filter(isFree).length >= SESSION_LENGTH) questions = without;
  }
  return questions;
}

/** The bank's whole list of questions after one run of the model. "More questions" only ever adds. */
export async function runModel(
  model: Model,
  { notes, bank, more }: { notes: Notes; bank: Bank; more: boolean },
  options: RunOptions = {},
): Promise<Question[]> {
  const held = bank.questions;
  if (more && held.length >= LIMITS.questionsPerMaterial) throw new ModelFailure('full');
  const staying = more ? held : held.filter((question) => !isStarter(question));
  const { drafts, asked, dropped } = await modelDrafts(model, notes.pages, held, { ...options, more, staying });
  if (asked === 0) return held;
  if (drafts.length === 0) throw new ModelFailure('nothing-kept', JSON.stringify(dropped));
  const written = placeDrafts(drafts, notes, 'model');
  const added = written.filter(({ id }) => !held.some((question) => question.id === id));
  return (more ? [...held, ...added] : replaceStarters(held, written)).slice(0, LIMITS.questionsPerMaterial);
}
