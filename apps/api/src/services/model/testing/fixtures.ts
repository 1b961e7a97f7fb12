import { randomUUID } from 'node:crypto';
import { placeDrafts, reviseBank } from '@pilfer/shared/bank';
import type { Notes } from '@pilfer/shared/schemas';
import { writeQuestions } from '@pilfer/shared/writer';
import { onTestFinished } from 'vitest';
import { createModel, type ModelSettings } from '../client/model';
import { startStandInModel, type StandInOptions } from './stand-in-model';

/** A stand-in for this test, and a client that hardly waits between tries. */
export async function standInWithClient(options?: StandInOptions, settings?: Partial<ModelSettings>) {
  const server = await startStandInModel(options);
  onTestFinished(() => server.close());
  return { server, model: createModel({ url: server.url, name: server.name, backoffMs: 1, ...settings }) };
}

/** These pages as notes, with their starter questions. */
export async function materialOf(...texts: string[]) {
  const stamp = '000000000000001-a';
  const pages = texts.map((text, at) => ({ number: at + 1, text }));
  const notes: Notes = { id: randomUUID(), courseId: randomUUID(), stamp, by: 'student', pages };
  const { questions } = await writeQuestions(pages);
  return { notes, bank: reviseBank(notes, placeDrafts(questions, notes, 'built-in'), undefined, stamp), more: false };
}
