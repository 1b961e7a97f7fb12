import { countOf } from '@pilfer/shared/basics';
import { pastedTextProblem } from '@pilfer/shared/gate';
import { labelDrafts } from '@pilfer/shared/labels';
import { FREE } from '@pilfer/shared/plans';
import { LIMITS, SESSION_LENGTH, type Draft, type Figure, type NotePage } from '@pilfer/shared/schemas';
import { writeQuestions } from '@pilfer/shared/writer';
import type { Reader } from '../../apps/api/src/services/reading';
import { RefusedFile } from '../../apps/api/src/services/reading/refusal';
import { load, refusalOf } from '../files/load';

const { MODEL_URL = '', MODEL_NAME = '', MODEL_API_KEY } = process.env;
const usesModel = process.argv.includes('--model');
const files = process.argv.slice(2).filter((word) => word !== '--model');
if (!files.length || (usesModel && !MODEL_URL)) {
  console.error(
    'Usage: npm run -s ask -- [--model] FILE...\n--model needs MODEL_URL and MODEL_NAME: see docs/model.md.',
  );
  process.exit(2);
}

const NEEDS_READER = /\.(?:pdf|jpe?g|png|webp|hei[cf]|avif|gif|tiff?)$/i;
let reader: Reader | undefined;

function textOf(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new RefusedFile({
      code: 'unreadable',
      message: 'This is not UTF-8 text, a PDF or a photo. Save it as one of those.',
    });
  }
}

async function materialIn(file: string): Promise<{ pages: NotePage[]; figures: Figure[] }> {
  const bytes = await load(file);
  if (NEEDS_READER.test(file)) {
    reader ??= (await import('../../apps/api/src/services/reading')).createReader();
    return reader.read([{ name: file, bytes }]);
  }
  const text = textOf(bytes);
  const problem = pastedTextProblem(text);
  if (problem) throw new RefusedFile(problem);
  return { pages: [{ number: 1, text }], figures: [] };
}

async function askModel(pages: NotePage[], starters: Draft[]) {
  const { createModel, modelDrafts } = await import('../../apps/api/src/services/model');
  const model = createModel({ url: MODEL_URL, name: MODEL_NAME, apiKey: MODEL_API_KEY });
  const { drafts, ...run } = await modelDrafts(model, pages, starters);
  return { drafts, run };
}

function noticeOn(questions: Draft[], pages: NotePage[]): string | undefined {
  const doubtful = pages.filter(({ needsReview }) => needsReview).length;
  if (doubtful) return `${countOf(doubtful, 'page')} could not be read with confidence and gave no questions.`;
  const count = questions.filter(({ type }) => FREE.questionTypes.includes(type)).length;
  if (count >= SESSION_LENGTH) return undefined;
  return `These notes give ${countOf(count, 'good question')} of the ${SESSION_LENGTH} that a session needs. Add more notes.`;
}

async function ask(file: string) {
  const { pages, figures } = await materialIn(file);
  const trusted = pages.filter(({ needsReview }) => !needsReview);
  const labels = labelDrafts(figures, pages).slice(0, LIMITS.questionsPerRun / 5);
  const starters = (await writeQuestions(trusted, { most: LIMITS.questionsPerRun - labels.length })).questions;
  const { drafts, run } = usesModel ? await askModel(trusted, starters) : { drafts: starters, run: undefined };
  const questions = [...drafts, ...labels];
  const concepts = [...new Set(questions.map(({ concept }) => concept))];
  return { concepts, questions, notice: noticeOn(questions, pages), model: run };
}

for (const file of files) {
  const result = await ask(file).catch((error: unknown) => ({ error: refusalOf(error) }));
  console.log(JSON.stringify({ file, ...result }));
}
await reader?.close();
