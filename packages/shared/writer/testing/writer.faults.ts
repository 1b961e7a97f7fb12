import { expect, it } from 'vitest';
import { seededRandom } from '../../basics';
import { LIMITS } from '../../schemas';
import { writeQuestions } from '..';
import { longNotes } from './samples';

const RUNS = [
  'a',
  'a ',
  'A ',
  '1',
  '1,',
  '. ',
  '*',
  '**a',
  '_a',
  '$a',
  '$$',
  '[',
  '[[',
  '(',
  '<b ',
  '|',
  '| a | b | c |\n',
  '\n',
  ' ',
  '- a\n',
  '1. Add salt\n',
  '# A\n- b c\n',
  'a: b\n',
  'a → ',
  'a, and ',
  'is called ',
  '字',
  '```\n',
  '>',
  'Why?\n',
];

async function cpuTimeOf(text: string) {
  const before = process.cpuUsage();
  const { questions } = await writeQuestions([{ number: 1, text: text.slice(0, LIMITS.pastedChars) }]);
  expect(questions.length).toBeLessThanOrEqual(LIMITS.questionsPerRun);
  return process.cpuUsage(before).user;
}

it(
  'takes no runaway time on a full paste of one repeated piece, or of damaged notes',
  { timeout: 300_000 },
  async () => {
    const notes = longNotes(LIMITS.pastedChars);
    const usual = await cpuTimeOf(notes);
    const random = seededRandom('damage');
    const damaged = (share: number) =>
      notes.replace(/[ \n]/g, (gap) => (random() < share ? (RUNS[Math.floor(random() * RUNS.length)] ?? '') : gap));
    const numbered = (line: string) =>
      Array.from({ length: 4000 }, (_, at) => line.replace(/@/g, at.toString(26).replace(/\d/g, 'z'))).join('\n');
    const texts = [
      ...RUNS.map((run) => run.repeat(LIMITS.pastedChars / run.length)),
      ...[0.02, 0.2, 0.9].map(damaged),
      ...['term@: means @x', '# H@\n- p@ q@', '**字@**是@。', '| r@ | s@ | t@ |'].map(numbered),
    ];
    const slow = [];
    for (const text of texts) if ((await cpuTimeOf(text)) > usual * 5) slow.push(text.slice(0, 20));
    expect(slow).toEqual([]);
  },
);
