import { describe, expect, it } from 'vitest';
import { runModel } from '..';
import { SAMPLE_NOTES } from '../testing';
import { materialOf, standInWithClient } from '../testing/fixtures';
import { planPassages } from './passages';
import { replaceStarters } from './run';

const byModel = (questions) => questions.filter(({ writer }) => writer === 'model');
const conceptsOf = (questions) => new Set(questions.map(({ conceptId }) => conceptId));

describe('a run', () => {
  it('leaves exactly the 9 sound items of 12, on the concepts that the material had', async () => {
    const { model } = await standInWithClient({ malformed: 3 });
    const material = await materialOf(SAMPLE_NOTES);
    const progress = [];
    const questions = await runModel(model, material, { onProgress: (...step) => progress.push(step) });
    expect(byModel(questions)).toHaveLength(9);
    expect(questions).toHaveLength(9);
    expect(conceptsOf(questions)).toEqual(conceptsOf(material.bank.questions));
    expect(progress).toEqual(Array.from({ length: 13 }, (_, done) => [done, 12]));
  });

  it.each(['prose', 'thinking'])('is the same with %s round every reply', async (always) => {
    const material = await materialOf(SAMPLE_NOTES);
    const [plain, wrapped] = [await standInWithClient(), await standInWithClient({ always })];
    expect(await runModel(wrapped.model, material)).toEqual(await runModel(plain.model, material));
  });

  it('keeps the whole items of a reply that is cut off, and asks again after one that ignores the schema', async () => {
    const { model } = await standInWithClient({ next: ['ignored-schema', 'cut-off'] });
    const { length } = byModel(await runModel(model, await materialOf(SAMPLE_NOTES)));
    expect(length).toBeGreaterThan(6);
    expect(length).toBeLessThan(12);
  });

  it.each([
    [{ always: 'ignored-schema' }, 'garbled'],
    [{ malformed: 12 }, 'nothing-kept'],
    [{ always: 'context-full' }, 'refused'],
    [{ next: ['prose'], always: 'crash' }, 'broken'],
  ])('fails given %j', async (options, fault) => {
    const { model } = await standInWithClient(options);
    await expect(runModel(model, await materialOf(SAMPLE_NOTES))).rejects.toMatchObject({ fault });
  });

  it('does not trouble the model for more once the bank is full', async () => {
    const { model, server } = await standInWithClient();
    const { notes, bank } = await materialOf(SAMPLE_NOTES);
    const full = { ...bank, questions: Array(300).fill(bank.questions[0]) };
    await expect(runModel(model, { notes, bank: full, more: true })).rejects.toMatchObject({ fault: 'full' });
    expect(server.requests).toEqual([]);
  });

  it('only adds when asked for more', async () => {
    const { model } = await standInWithClient({ malformed: 3 });
    const material = await materialOf(SAMPLE_NOTES);
    const first = await runModel(model, material);
    const second = await runModel(model, { ...material, bank: { ...material.bank, questions: first }, more: true });
    expect(second.slice(0, first.length)).toEqual(first);
    expect(new Set(second.map(({ id }) => id)).size).toBe(second.length);
    expect(second.length).toBeGreaterThan(first.length);
  });
});

describe('replacing starter questions', () => {
  const some = (count, conceptId, writer, type = 'mcq') =>
    Array.from({ length: count }, (_, at) => ({ id: [conceptId, writer, type, at].join(), conceptId, writer, type }));

  it('goes concept by concept, and leaves labels and other concepts alone', () => {
    const staying = [...some(1, 'a', 'built-in', 'label'), ...some(7, 'b', 'built-in')];
    const written = some(1, 'a', 'model');
    expect(replaceStarters([...some(3, 'a', 'built-in'), ...staying], written)).toEqual([...staying, ...written]);
  });

  it('never takes the free plan under a session, nor a concept from it', () => {
    const short = [...some(3, 'a', 'built-in'), ...some(6, 'b', 'built-in'), ...some(4, 'c', 'built-in', 'fix')];
    expect(replaceStarters(short, some(1, 'a', 'model'))).toHaveLength(14);
    const long = [...some(3, 'a', 'built-in'), ...some(9, 'b', 'built-in')];
    expect(replaceStarters(long, some(1, 'a', 'model', 'fix'))).toHaveLength(13);
  });
});

describe('the plan for 50 pages', () => {
  // Text that recurs from page to page would be taken for a running header.
  const planet = (at) => `on planet ${'abcdefghij'[at % 10]}${'klmno'[Math.floor(at / 10)]}`;
  const pages = Array.from({ length: 50 }, (_, at) => ({
    number: at + 1,
    text: SAMPLE_NOTES.replace(/\.(?=\s|$)/g, ` ${planet(at)}.`),
  }));
  const pagesOf = (plan) => plan.flatMap(({ sentences }) => sentences.map(({ page }) => page));

  it('asks for 30 questions, from every fifth of the material, in requests of a bounded size', () => {
    const plan = planPassages(pages, [], false, '');
    expect(plan.reduce((total, { count }) => total + count, 0)).toBe(30);
    expect(new Set(pagesOf(plan).map((page) => Math.ceil(page / 10))).size).toBe(5);
    for (const { sentences } of plan) expect(sentences.map(({ text }) => text).join('').length).toBeLessThan(2800);
  });

  it('turns to the parts without questions when asked for more', () => {
    const held = pages.slice(0, 25).map(({ number: page }) => ({
      concept: 'Runoff',
      source: { page, quote: 'Runoff is water that flows over the ground into streams and rivers.' },
    }));
    expect(Math.min(...pagesOf(planPassages(pages, held, true, '')))).toBeGreaterThan(24);
  });
});
