import { describe, expect, it } from 'vitest';
import { questionIdOf } from '../bank';
import { seededRandom } from '../basics';
import { createGate, keyTextsOf } from '../gate';
import { sentencesOf, writeQuestions } from '.';
import { titleOf } from './layout/titles';
import * as samples from './testing/samples';

const pagesOf = (...texts: string[]) => texts.map((text, at) => ({ number: at + 1, text }));
const questionsOf = async (text: string) => (await writeQuestions(pagesOf(text))).questions;
const keyFor = async (text: string, cue: RegExp) =>
  (await questionsOf(text)).filter(({ payload }) => cue.test(payload.prompt)).map(keyTextsOf)[0];
const wrapped = (text: string, width: number) =>
  text.replace(new RegExp(`(?=.{${width + 1}})(.{1,${width}}) `, 'g'), '$1\n');

describe('the built-in writer', { timeout: 60_000 }, () => {
  it.each(['PROSE', 'HISTORY', 'STUDENT_NOTES', 'SLIDES', 'TABLES', 'TIMELINE', 'SPANISH'] as const)(
    'gives a free session from %s, all of it through the gate',
    async (name) => {
      const questions = await questionsOf(samples[name]);
      const free = questions.filter(({ type }) => type !== 'fix');
      expect(
        new Set(free.map(({ source, payload }) => source.quote + (name === 'TABLES' ? payload.prompt : ''))).size,
      ).toBeGreaterThanOrEqual(8);
      const gate = createGate(pagesOf(samples[name]));
      expect(questions.map(gate).filter(({ ok }) => !ok)).toEqual([]);
    },
  );

  it('asks for what the notes say', async () => {
    expect(await keyFor(samples.PROSE, /small pores called/)).toEqual(['Stomata']);
    expect(await keyFor(samples.SLIDES, /FIFO queue/)).toEqual(['First Come First Served']);
    expect(await keyFor(samples.TABLES, /gland goes with “Cortisol”/)).toEqual(['Adrenal cortex']);
  });

  it('keeps acronyms when it calms a shouted heading', () => {
    expect(['GPIO PINS', 'UART FRAMES', 'THE STAMP ACT'].map(titleOf)).toEqual([
      'GPIO Pins',
      'UART Frames',
      'The Stamp Act',
    ]);
  });

  it('never offers a near-synonym as a wrong answer', async () => {
    const questions = await questionsOf(
      [
        'Cytoplasm: jelly in which reactions happen',
        'Cytosol: fluid around the organelles',
        'Nucleus: holds the genetic material',
        'Ribosome: builds proteins from amino acids',
        'Lysosome: digests waste with enzymes',
      ].join('\n'),
    );
    const options = questions.flatMap((draft) => (draft.type === 'mcq' ? [draft.payload.options.join()] : []));
    expect(options.some((shown) => shown.includes('Cytosol'))).toBe(true);
    expect(options.filter((shown) => shown.includes('Cytosol') && shown.includes('Cytoplasm'))).toEqual([]);
  });

  it('orders numbered steps and arrows, but not plain bullets', async () => {
    const steps = await keyFor(samples.PROCEDURE, /in order/);
    expect(steps?.map((step) => step.split(' ')[0])).toEqual(['Peel', 'Lay', 'Add', 'Lower', 'Blot']);
    expect(await keyFor(samples.STUDENT_NOTES, /in order/)).toEqual(['Encoding', 'Storage', 'Retrieval']);
    expect(await keyFor(samples.PROCEDURE.replace(/^\d\./gm, '-'), /in order/)).toBeUndefined();
  });

  it('asks a student their own questions', async () => {
    const cards = `Q: What does the liver make?\nA: Bile\nQ: What do beta cells release?\nA: Insulin
Q: What does the stomach secrete?\nA: Pepsin\nQ: What do the kidneys filter out?\nA: Urea`;
    expect(await keyFor(cards, /beta cells/)).toEqual(['Insulin']);
  });

  it('asks nothing about outlines, reminders or doubtful pages', async () => {
    const asked = JSON.stringify(await questionsOf(`${samples.SLIDES}\n\n${samples.STUDENT_NOTES}`));
    expect(asked).not.toMatch(/Agenda|midterm/);
    const doubtful = await writeQuestions([{ number: 1, text: samples.PROSE, needsReview: true }]);
    expect(doubtful).toEqual({ concepts: [], questions: [] });
  });

  it('does not pad thin notes', async () => {
    expect(await questionsOf('Bring a calculator. We will meet in the usual room, I think.')).toEqual([]);
  });

  it.each([
    ['Windows line ends', samples.SLIDES, `\ufeff${samples.SLIDES.replace(/\n/g, '\r\n')}`],
    ['other bullets', samples.SLIDES, samples.SLIDES.replace(/• /g, '\uf0a7\t')],
    ['non-breaking spaces', samples.STUDENT_NOTES, samples.STUDENT_NOTES.replace(/ /g, '\u00a0')],
    ['decomposed accents', samples.SPANISH, samples.SPANISH.normalize('NFD')],
    ['lines wrapped at 72', samples.HISTORY, wrapped(samples.HISTORY, 72)],
    ['lines wrapped at 40', samples.PROSE, wrapped(samples.PROSE, 40)],
    ['HTML', samples.PROSE, `<p>${samples.PROSE}</p><script>alert(1)</script>`],
  ])('writes the same questions with %s', async (_, clean, untidy) => {
    expect(await questionsOf(untidy)).toEqual(await questionsOf(clean));
  });

  it('spreads 30 questions over long notes, pausing often, and then writes other ones', async () => {
    const pages = pagesOf(...(samples.longNotes(20_000).match(/[^]{1,4000}/g) ?? []));
    let pauses = 0;
    const first = await writeQuestions(pages, { pause: async () => void pauses++ });
    expect(first.questions).toHaveLength(30);
    expect(new Set(first.questions.map(({ source }) => source.page)).size).toBe(5);
    expect(pauses).toBeGreaterThan(20);
    expect(await writeQuestions(pages)).toEqual(first);

    const more = await writeQuestions(pages, { existing: first.questions });
    const ids = [...first.questions, ...more.questions].map((draft) =>
      questionIdOf('6ba7b810-9dad-11d1-80b4-00c04fd430c8', draft),
    );
    expect(more.questions.length).toBeGreaterThan(8);
    expect(new Set(ids).size).toBe(ids.length);
  });

  it('survives any mixture of marks and words', async () => {
    const marks =
      '\n~\n\n~# ~- ~1. ~: ~**~$~$$~\\frac{~<b>~</p>~[~](~(~)~\t~ → ~ is called ~ is a ~. ~1945~，~。~constructor~\ud83d~ | ';
    const pieces = [
      ...marks.split('~'),
      ...[samples.STUDENT_NOTES, samples.TABLES].flatMap((text) => text.split(/(?<=\n)/)),
    ];
    for (let seed = 0; seed < 120; seed++) {
      const random = seededRandom(seed);
      const text = Array.from({ length: seed }, () => pieces[Math.floor(random() * pieces.length)]).join('');
      const gate = createGate(pagesOf(text));
      expect((await questionsOf(text)).filter((draft) => !gate(draft).ok)).toEqual([]);
    }
  });
});

describe('sentencesOf', () => {
  it('numbers clean sentences, without the title page, references and broken formulas', () => {
    const pages = pagesOf(
      '# Cells\nAutumn term',
      '## 2.1 THE NUCLEUS\nThe **nucleus** holds DNA, e.g. in [animals](https://example.org). It is about $6 \\mu$m wide.\n\nThen $\\int_a^b \\weird{x}$ holds.',
      '## References\nA book about cells.',
    );
    expect(sentencesOf(pages)).toEqual([
      { number: 1, page: 2, topic: 'The Nucleus', text: 'The nucleus holds DNA, e.g. in animals.' },
      { number: 2, page: 2, topic: 'The Nucleus', text: 'It is about 6 μm wide.' },
    ]);
  });
});
