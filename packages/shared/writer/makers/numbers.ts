import { seededRandom, shuffled, type Random } from '../../basics';
import { rootsOf } from '../../gate/words';
import { TRENDS } from '../lexicon/common';
import type { Statement } from '../prose/statements';
import { candidate, conceptOf, mcq, type Maker } from './candidate';
import { fixOf, stemOf } from './gaps';

export const YEAR =
  /(?<![\d.,£$€-]|\d–)\b(?:1\d|20)\d\d\b(?![.,]\d|[-–]\d| ?(?:%|[a-zμ]{1,2}\b(?<!in|to|by|as|at|on|of|he|it|an?|is)|people|troops|years|times))/g;
const QUANTITY =
  /(?<![\p{L}\d.,/^–-])(\d{1,3}(?:,\d{3})+|\d+(?:\.\d+)?)(?:[-–](\d+(?:\.\d+)?))?( ?(?:%|°[CF]?|percent\b)| (?:[kcmμn]?(?:m|g|[lL]|s|V|Hz)|sec|min|(?:second|minute|hour|day|week|month|year|time|item|bit|byte|degree|million|billion|wire|bond|gram|lit(?:er|re))s?|people|pairs|chromosomes|BCE?|AD|CE)\b)/gu;
const COUNT =
  /\b(?:has|have|are|of|into|contains?|uses?) (two|three|four|five|six|seven) (?:(?:main|major|basic|distinct) )?\p{L}{3,}s\b(?![:—]|,? (?:called|namely))/gu;
const COUNTS = ['two', 'three', 'four', 'five', 'six', 'seven', 'eight'];

/** Three of the values on either side of the right one, which is as likely to be the lowest as in the middle. */
function around<Value>(below: readonly Value[], above: readonly Value[], random: Random): Value[] {
  const fromBelow = Math.min(below.length, Math.max(3 - above.length, Math.floor(random() * 4)));
  return [...below.slice(0, fromBelow), ...above.slice(0, 3 - fromBelow)];
}

function otherYears(year: number, random: Random): string[] {
  const step = 2 + Math.floor(random() * 3);
  const years = (sign: number) => [1, 2, 3].map((times) => year + sign * times * step);
  return around(years(-1), year > 2010 ? [] : years(1), random).map(String);
}

function otherAmounts([, low = '', high, unit = '']: RegExpMatchArray, random: Random): string[] {
  const value = Number(low.replace(/,/g, ''));
  if (/bit|byte/.test(unit) && !high && value >= 8 && Number.isInteger(Math.log2(value))) {
    const scaled = (factors: number[]) => factors.map((factor) => `${value * factor}${unit}`);
    return around(scaled([1 / 2, 1 / 4, 1 / 8]), scaled([2, 4, 8]), random);
  }
  const decimals = low.split('.')[1]?.length ?? 0;
  const grain = decimals ? 10 ** -decimals : value % 10 ? 1 : 10 ** Math.max(0, Math.floor(Math.log10(value || 1)) - 1);
  const spread = /BC|AD|CE/.test(unit) ? Math.min(20, value / 6) : value * (unit.includes('°') ? 0.1 : 0.25);
  const step = Math.max(1, Math.round(Number(spread.toPrecision(1)) / grain)) * grain;
  const written = (amount: number) =>
    low.includes(',') ? String(amount).replace(/\B(?=(\d{3})+$)/g, ',') : amount.toFixed(decimals);
  const width = Number(high) - value;
  const amounts = (sign: number) =>
    [1, 2, 3]
      .map((times) => value + sign * times * (high ? Math.max(step, 2 * width) : step))
      .filter((amount) => amount > 0 && (!/%|percent/.test(unit) || value > 100 || amount <= 100));
  return around(amounts(-1), amounts(1), random).map(
    (amount) => written(amount) + (high ? `–${written(amount + width)}` : '') + unit,
  );
}

type Figure = { start: number; key: string; wrong: string[]; merit: number };

function trendsIn({ tokens }: Statement): Figure[] {
  return tokens.flatMap(({ text, start, role }, at) => {
    const trend = TRENDS.find(([more, less]) => text === more || text === less);
    const isBare = !text.endsWith('s');
    if (!trend || role !== 'verb' || at === 0 || (isBare && !/^(?:will|would)$/.test(tokens[at - 1]?.text ?? '')))
      return [];
    return [{ start, key: text, wrong: trend.filter((word) => word !== text), merit: 4.8 }];
  });
}

function figuresIn(statement: Statement, isEnglish: boolean): Figure[] {
  const { text } = statement;
  const random = seededRandom(text);
  const years = [...text.matchAll(YEAR)].filter(
    ({ index }) => !/\([^)]*$|(?:such as|about|over|than) $/.test(text.slice(0, index)),
  );
  const amounts = [...text.matchAll(QUANTITY)];
  const figures = [
    ...years.map(({ 0: key, index }) => ({
      start: index,
      key,
      wrong: otherYears(Number(key), random),
      merit: years.length > 1 ? 4 : 5.8,
    })),
    ...amounts.map((found) => ({
      start: found.index,
      key: found[0],
      wrong: otherAmounts(found, random),
      merit: amounts.length > 2 ? 4 : 5.4,
    })),
  ];
  if (!isEnglish) return figures;
  const counts = [...text.matchAll(COUNT)].map(({ 0: phrase, 1: key = '', index }) => {
    const near = COUNTS.filter((count) => count !== key).slice(0, Math.max(3, COUNTS.indexOf(key) + 1));
    return {
      start: index + phrase.indexOf(` ${key} `) + 1,
      key,
      wrong: shuffled(near, random).slice(0, 3),
      merit: 4.4,
    };
  });
  return [...figures, ...counts, ...trendsIn(statement)];
}

/** Asks for years, amounts, counts and the direction of a change. */
export const numberQuestions: Maker = function* (knowledge) {
  for (const statement of knowledge.statements) {
    const { block } = statement.sentence;
    if (statement.flaw > 3 || block.kind === 'row') continue;
    for (const { start, key, wrong, merit } of figuresIn(statement, knowledge.isEnglish).slice(0, 4)) {
      const stem = stemOf({ statement, start, end: start + key.length, key });
      if (!stem || wrong.length < 3 || rootsOf(stem).length < 2) continue;
      const dated = /^_+(?::| [-–—]) (.+?)\.?$/.exec(stem.replace(/^[^_]*: (?=_)/, ''))?.[1];
      const prompt = dated && knowledge.isEnglish && /^\d{4}$/.test(key) ? `Which year goes with “${dated}”?` : stem;
      const flaw = dated ? 0 : statement.flaw + (rootsOf(stem).length < 4 ? 1 : 0);
      const concept = conceptOf(statement, knowledge, dated ?? key);
      yield candidate(mcq(prompt, key, wrong), concept, [statement], merit - flaw);
      // A lone number in a sentence would be the obvious thing to tap.
      const isFixable =
        knowledge.isEnglish &&
        merit >= 5.4 &&
        !/\b(?:about|around|approximately|roughly|nearly|over|than|least|up to) $/.test(
          statement.text.slice(0, start),
        ) &&
        !statement.text.slice(0, start).includes('(') &&
        (statement.text.match(/\d+\S* \D/g)?.length ?? 0) > 1;
      if (isFixable)
        yield fixOf({ statement, start, end: start + key.length, key, wrong }, concept, merit - flaw, knowledge);
    }
    yield null;
  }
};
