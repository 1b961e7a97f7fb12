import { describe, expect, it } from 'vitest';
import { FIELDS, outlineReplySchema } from '../schemas';
import { guessField, tableOutline } from '.';
import { SUBJECTS } from './subjects';

describe('the table', () => {
  it('has at least 40 subjects across all five fields, each with 8 to 14 distinct topics', () => {
    expect(SUBJECTS.length).toBeGreaterThanOrEqual(40);
    expect(new Set(SUBJECTS.map(({ field }) => field))).toEqual(new Set(FIELDS));
    for (const { title, topics } of SUBJECTS) {
      expect(new Set(topics).size, title).toBe(topics.length);
      expect(topics.length, title).toBeGreaterThanOrEqual(8);
      expect(topics.length, title).toBeLessThanOrEqual(14);
      expect(outlineReplySchema.parse({ subject: title, topics, by: 'table' }).topics).toEqual(topics);
    }
  });

  it('gives each prefix one usual subject', () => {
    const prefixes = SUBJECTS.flatMap((subject) => subject.prefixes);
    expect(prefixes.filter((prefix, at) => prefixes.indexOf(prefix) !== at)).toEqual([]);
  });

  it('finds every subject by each of its names alone', () => {
    for (const { title, names } of SUBJECTS) {
      for (const name of names) expect(tableOutline({ name, code: '' }).subject, name).toBe(title);
    }
  });
});

describe('an outline', () => {
  it.each([
    ['CHM135H', 'Chemistry: Physical Principles', 'General chemistry'],
    ['chem 101', 'My course', 'General chemistry'],
    ['CHEM-1010', 'Tuesday lectures', 'General chemistry'],
    [' ＣＨＥＭ１０１ ', 'Chem', 'General chemistry'],
    ['CHMA10H3', 'Mondays', 'General chemistry'],
    ['CHEM 201', 'Chem 201', 'General chemistry'],
    ['', 'PSYC 100', 'Introduction to psychology'],
    ['CHM136H', 'Introductory Organic Chemistry I', 'Organic chemistry'],
    ['CHEM 110', 'Chemistry for Biology Students', 'General chemistry'],
    ['PHY 101', 'Human Physiology', 'Human physiology'],
    ['PHY 101', 'Physics for the Life Sciences', 'Introductory physics'],
    ['PHYS 102', 'Physics II', 'Electricity and magnetism'],
    ['ENG 101', 'English Composition', 'Academic writing'],
    ['ENG 101', 'Introduction to Engineering', 'Introduction to engineering'],
    ['MATH 221', 'Calculus III', 'Multivariable calculus'],
    ['PSY 201', 'Statistics I', 'Statistics'],
    ['ECON 102', 'Principles of Macroeconomics', 'Macroeconomics'],
    ['BIOL 235', 'Human Anatomy & Physiology', 'Anatomy and physiology'],
    ['CS61B', 'Data Structures', 'Data structures and algorithms'],
    ['18.06', 'Linear Algebra', 'Linear algebra'],
  ])('for %j named %j is %s', (code, name, subject) => {
    expect(tableOutline({ code, name })).toMatchObject({ subject, by: 'table' });
  });

  it.each([
    ['ZZZ 101', 'Basket weaving'],
    ['ENG 101', 'My course'],
    ['CHEM 452', 'Quantum Chemistry'],
    ['CHEM 452', 'My course'],
    ['HIST 240', 'The Ottoman Empire'],
    ['', 'History of jazz'],
    ['', 'Family dynamics'],
    ['constructor', '🐈'],
  ])('for %j named %j invents nothing', (code, name) => {
    expect(tableOutline({ code, name })).toEqual({ subject: null, topics: [], by: 'table' });
  });
});

it.each([
  ['CHEM 452', 'Quantum Chemistry', 'Sciences'],
  ['', 'History of jazz', 'Humanities'],
  ['NURS 210', '', 'Health'],
  ['', 'Microeconomics', 'Social'],
  ['CSC108', 'Mondays', 'Engineering'],
  ['', 'Basket weaving', null],
  ['', '', null],
])('guesses the field of %j named %j', (code, name, field) => {
  expect(guessField({ code, name })).toBe(field);
});
