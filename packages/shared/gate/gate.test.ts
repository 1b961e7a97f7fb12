import { describe, expect, it } from 'vitest';
import { draftSchema } from '../schemas';
import { createGate, keyTextsOf, pastedTextProblem, revealsAnswer } from '.';

const QUOTE = 'The xylem carries water from the roots to the leaves.';
const NOTES = `${QUOTE} The phloem moves sugars. Stomata close at night because the plant needs to save water.
Leaves hold chlorophyll and carotene. The cambium makes new wood. The cortex stores starch. The pith stores starch.
1. Boil the leaf
2. Soak in ethanol
3. Add iodine
Organs
- Taproot
- Stem
- Flower`;
const verdictOn = (candidate: unknown) => {
  const verdict = createGate([{ number: 1, text: NOTES }])(candidate);
  return verdict.ok || verdict.reason;
};
const draft = (type: string, payload: object, quote = QUOTE) => ({
  type,
  payload,
  concept: 'Xylem',
  topic: null,
  source: { quote, page: 1 },
});
const GAP = 'The _____ carries water from the roots to the leaves.';
const TISSUES = ['Xylem', 'Phloem', 'Cambium', 'Cortex'];
const mcq = (prompt = GAP, options = TISSUES, quote = QUOTE) => draft('mcq', { prompt, options, answer: 0 }, quote);
const order = (...steps: string[]) =>
  draft('order', { prompt: 'Put these in order.', steps }, 'Boil the leaf\nTaproot');
const pin = (label: string, x: number) => ({ label, x, y: 0.5, mask: { x, y: 0.5, width: 0.1, height: 0.1 } });
const label = (...pins: object[]) => ({
  ...draft('label', { prompt: 'Label it.', pins }),
  image: { key: 'a.png', width: 800, height: 600 },
});

describe('the gate', () => {
  it.each([
    ['a gap', mcq()],
    [
      'a reworded why',
      mcq(
        'Why do stomata close at night?',
        ['To save water', 'To take in oxygen', 'To stay warm', 'To store sugars'],
        'Stomata close at night because the plant needs to save water.',
      ),
    ],
    ['numbered steps', order('Boil the leaf', 'Soak in ethanol', 'Add iodine')],
    ['pins a thumb apart', label(pin('Root', 0.1), pin('Leaf', 0.6))],
  ])('passes %s', (_, candidate) => expect(verdictOn(candidate)).toBe(true));

  it.each([
    [/shape/, null],
    [/shape/, mcq(GAP, TISSUES.slice(1))],
    [/quote is not/, mcq(GAP, TISSUES, 'Bark protects old trees from fire.')],
    [/answer is not/, mcq(GAP, ['Bark', ...TISSUES.slice(1)])],
    [/same/, mcq(GAP, ['Xylem', 'Root', 'Roots', 'Cortex'])],
    [/contains the answer/, mcq(GAP, ['Xylem', 'Xylem vessel', 'Pith', 'Cortex'])],
    [/also state/, mcq('The _____ stores starch.', ['Cortex', 'Pith', 'Xylem', 'Phloem'], 'The cortex stores starch.')],
    [
      /listed with/,
      mcq(
        'What do leaves hold?',
        ['Carotene', 'Chlorophyll', 'Ethanol', 'Iodine'],
        'Leaves hold chlorophyll and carotene.',
      ),
    ],
    [/stand alone/, mcq('It carries water from the roots. What is it?')],
    [/markup/, mcq('What carries **water**?')],
    [/negative/, mcq('Which tissue does NOT move sugars?')],
    [/all or none/, mcq(GAP, ['Xylem', 'Phloem', 'Pith', 'None of the above'])],
    [/language/, mcq('Welches Gewebe leitet das Wasser von den Wurzeln in die Blätter?')],
    [/gives the answer/, mcq('Which tissue is the xylem?')],
    [/different kinds/, mcq(GAP, ['Xylem', '12', '14', '1945'])],
    [/capitals/, mcq(GAP, ['Xylem', 'phloem', 'pith', 'cortex'])],
    [/differs from the notes/, order('Add iodine', 'Boil the leaf', 'Soak in ethanol')],
    [/no order/, order('Taproot', 'Stem', 'Flower')],
    [/too close/, label(pin('Root', 0.1), pin('Leaf', 0.15))],
  ])('refuses with %s', (reason, candidate) => expect(verdictOn(candidate)).toMatch(reason));

  it('refuses a second question on the same answer and quote', () => {
    const gate = createGate([{ number: 1, text: NOTES }]);
    expect([mcq(), mcq('What carries water up a plant?')].map((each) => gate(each).ok)).toEqual([true, false]);
  });
});

it('knows which question tells the answer to another', () => {
  const sugars = 'The phloem moves sugars.';
  const pairs = [
    { left: 'Xylem', right: 'Carries water from the roots' },
    { left: 'Cambium', right: 'Makes new wood' },
    { left: 'Cortex', right: 'Stores starch' },
  ];
  const [water, other, match] = [
    mcq(),
    mcq('What moves sugars?', ['Phloem', 'Xylem', 'Pith', 'Cortex'], sugars),
    draft('match', { prompt: 'Match them.', pairs }, `${QUOTE}\nThe cambium makes new wood.`),
  ].map((each) => draftSchema.parse(each));
  expect([revealsAnswer(match!, water!), revealsAnswer(water!, match!), revealsAnswer(water!, other!)]).toEqual([
    true,
    true,
    false,
  ]);
  expect(keyTextsOf(water!)).toEqual(['Xylem']);
});

it('names what is wrong with pasted text', () => {
  expect(pastedTextProblem('')?.message).toMatch(/empty/);
  expect(pastedTextProblem(' \u00a0\n\u200b')?.message).toMatch(/blank/);
  expect(pastedTextProblem('a'.repeat(50_000))).toBeNull();
  expect(pastedTextProblem('a'.repeat(51_200))).toEqual({
    code: 'too-large',
    message: expect.stringContaining('1,200 characters over'),
  });
});
