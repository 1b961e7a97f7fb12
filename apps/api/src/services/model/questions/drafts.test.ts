import { describe, expect, it } from 'vitest';
import { modelDrafts } from '..';
import { SAMPLE_NOTES } from '../testing';
import { standInWithClient } from '../testing/fixtures';

const pages = [{ number: 1, text: SAMPLE_NOTES }];
const RUNOFF = 'Runoff increases in cities, because roads and roofs keep rain from reaching the soil.';

async function outcomeOf(item, answerCheck) {
  const { model } = await standInWithClient({ items: [item] });
  const complete = async (task, caller) =>
    answerCheck && task.reply.name !== 'questions'
      ? { text: JSON.stringify({ answer: answerCheck(task.data) }), cutOff: false }
      : model.complete(task, caller);
  const { drafts, dropped } = await modelDrafts({ name: 'test', complete }, pages, []);
  return { draft: drafts[0], reason: Object.keys(dropped).find((reason) => reason !== 'not written') };
}

const why = {
  type: 'mcq',
  concept: 'Runoff',
  question: 'Why does runoff increase in cities?',
  answer: 'Roads and roofs keep rain from reaching the soil',
  options: [
    'Warm air holds more vapour over the buildings',
    'Drains pump the stored water up to street level',
    'Smoke makes the clouds heavier than elsewhere',
    'Roads and roofs keep rain from reaching the soil',
  ],
  sentences: [17],
};

describe('an item that is kept', () => {
  it("quotes the student's sentence that bears it out, whichever the model cited", async () => {
    const { draft } = await outcomeOf({ ...why, sentences: [1] });
    expect(draft.source).toEqual({ quote: RUNOFF, page: 1 });
    expect(draft.payload.options[draft.payload.answer]).toBe(why.answer);
  });

  it('falls under its heading where its sentence does not speak of the concept named', async () => {
    expect((await outcomeOf({ ...why, concept: 'Glaciers' })).draft.concept).toBe('The water cycle');
  });

  it('is a fix with the mistake as a span of its own', async () => {
    const options = ['cities', 'forests', 'marshes', 'meadows'];
    const { draft } = await outcomeOf({ ...why, type: 'fix', question: 'Find the mistake', answer: 'cities', options });
    const { spans, wrong, corrections, answer } = draft.payload;
    expect(spans.join(' ')).toBe(RUNOFF.replace('cities', 'forests'));
    expect([spans[wrong], corrections[answer]]).toEqual(['forests,', 'cities']);
  });

  it('is a match only if the model pairs it the same way blind', async () => {
    const terms = ['Transpiration', 'Infiltration', 'Runoff'];
    const meanings = [
      'release of vapour through small pores',
      'soaking of water into the soil',
      'water that flows over the ground',
    ];
    const matchOf = (order) => ({
      ...why,
      type: 'match',
      question: 'Match each term to its meaning',
      pairs: terms.map((term, at) => ({ term, meaning: meanings[order[at]] })),
      sentences: [5, 13, 16],
    });
    expect((await outcomeOf(matchOf([0, 1, 2]))).draft.type).toBe('match');
    expect((await outcomeOf(matchOf([0, 2, 1]))).reason).toBe('the blind answer differs');
  });
});

describe('an item is dropped', () => {
  const withOption = (option) => ({ ...why, options: [option, ...why.options.slice(1)] });
  it.each([
    ['malformed', { ...why, options: 'abcd' }],
    ['it cites a sentence that it was not given', { ...why, sentences: [99] }],
    ['the cited sentences lack the answer', { ...why, answer: 'Tall towers attract thunderstorms in summer' }],
    ['it does not stand alone', { ...why, question: 'Why does the passage say that runoff increases in cities?' }],
    ['the notes back a wrong option as well', withOption('Roads and roofs')],
    ['it has an all or none option', withOption('None of the above')],
  ])('where %s', async (reason, item) => {
    expect(await outcomeOf(item)).toEqual({ draft: undefined, reason });
  });

  it('where the model, without the key, answers otherwise or not at all', async () => {
    expect((await outcomeOf(why, () => [why.options[0]])).reason).toBe('the blind answer differs');
    expect((await outcomeOf(why, () => null)).reason).toBe('the blind answer differs');
  });

  it('where the model finds a second answer once the first is gone', async () => {
    const { reason } = await outcomeOf(why, ({ options }) => [options.includes(why.answer) ? why.answer : options[0]]);
    expect(reason).toBe('a wrong option passed for right');
  });
});
