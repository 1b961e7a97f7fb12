import { groupBy } from '../../basics';
import { holdsPhrase, rootsOf, shareIn } from '../../gate/words';
import { isName, splitAliases } from '../knowledge/entries';
import type { Knowledge } from '../knowledge/survey';
import type { Block } from '../layout/blocks';
import { ancestorsOf, capitalised, isTelling, titleOf } from '../layout/titles';
import type { Statement } from '../prose/statements';
import { candidate, mcq, runsOf, shortened, type Candidate, type Maker } from './candidate';

type Point = { text: string; statement: Statement };
/** Bullets under a title. They are either its members, each a short name, or points made about it. */
type List = { title: string; holder: Block; points: Point[]; isOfMembers: boolean; roots: Set<string> };

function listUnder(holder: Block, { statementsIn }: Knowledge): List[] {
  const title = splitAliases(titleOf(holder.text).split(/ [-–] ?/)[0] ?? '').name;
  const isPoint = ({ kind, text }: Block, at: number) =>
    kind === 'item' || (kind === 'text' && at === 0 && text.length < 300 && holder.kind === 'heading');
  const items = holder.children.filter(isPoint);
  if (
    !items.length ||
    title.length > 50 ||
    /^\d| includes?$| are$/.test(holder.text.replace(/^\d[\d.]* (?=\p{Lu})|:$/gu, '')) ||
    !isTelling(title) ||
    /[?.]$/.test(title)
  )
    return [];
  const points = items.flatMap((item) => {
    const [statement] = statementsIn.get(item) ?? [];
    const text = statement && statement.flaw < 2.5 && shortened(statement.sentence.text, 80);
    return text &&
      /^[\p{L}\d]/u.test(text) &&
      rootsOf(text).length >= (text.split(' ').length <= 2 ? 1 : 2) &&
      !item.children.length &&
      !holdsPhrase(text, title)
      ? [{ text: capitalised(text), statement }]
      : [];
  });
  const isOfMembers =
    items.length >= 2 &&
    items.every(({ text }) => text.split(' ').length <= 4 && /^\D/.test(text) && !/[.!]$/.test(text));
  return points.length
    ? [{ title, holder, points, isOfMembers, roots: new Set(items.flatMap(({ text }) => rootsOf(text))) }]
    : [];
}

const isOwn = ({ text }: Point, others: readonly List[]) =>
  others.every(({ roots }) => shareIn(rootsOf(text), roots) < 0.7);
const isEntry = ({ statement }: Point) => /^.{1,45}(?::| [-–—=]) |：/.test(statement.sentence.text);

function* askWhatBelongs(list: List, others: readonly List[], knowledge: Knowledge): Generator<Candidate> {
  const alike = others.filter(({ isOfMembers }) => isOfMembers === list.isOfMembers);
  const foreign = alike.flatMap(({ points }) => points.filter((point) => !isEntry(point) && isOwn(point, [list])));
  for (const [at, point] of list.points
    .filter((each) => !isEntry(each) && isOwn(each, others))
    .slice(0, 3)
    .entries()) {
    const gap = ({ text }: Point) => Math.abs(text.length - point.text.length);
    const wrong = [...foreign]
      .sort((a, b) => gap(a) - gap(b))
      .slice(0, 3)
      .map(({ text }) => text);
    const isAbout =
      knowledge.isEnglish && !list.isOfMembers && isName(list.title) && !/s$| (?:of|for) /.test(list.title);
    const prompt = isAbout ? `Which is true of “${list.title}”?` : knowledge.phrases.whichBelongs(list.title);
    const isContrast = alike.filter(({ holder }) => holder.parent === list.holder.parent).length * 2 > alike.length;
    const merit =
      (isContrast ? 5.9 : 4.6) -
      at * 0.3 -
      (point.statement.sentence.block.kind === 'item' ? 0 : 2) -
      (rootsOf(point.text).length < 2 ? 0.8 : 0);
    yield candidate(
      mcq(prompt, point.text, wrong),
      list.title,
      [point.statement],
      merit,
      `${list.holder.text}\n${point.statement.quote}`,
    );
  }
}

function* askWhoseItIs(list: List, others: readonly List[], knowledge: Knowledge): Generator<Candidate> {
  const isLike = (title: string) => Number(/\p{Ll}/u.test(title) === /\p{Ll}/u.test(list.title));
  const named = others.filter(
    ({ title, isOfMembers, points }) => isName(title) && !isOfMembers && !points.every(isEntry),
  );
  const titles = [...new Set(named.map(({ title }) => title))].sort((a, b) => isLike(b) - isLike(a));
  if (list.isOfMembers || !isName(list.title)) return;
  for (const point of list.points.filter(
    (each) => !isEntry(each) && isOwn(each, others) && rootsOf(each.text).length >= 3,
  )) {
    const body = mcq(knowledge.phrases.whichTerm(point.text), list.title, titles.slice(0, 3));
    yield candidate(
      body,
      list.title,
      [point.statement],
      point.statement.sentence.block.kind === 'item' ? 6.2 : 4,
      `${list.holder.text}\n${point.statement.quote}`,
    );
  }
}

function matchOf(run: readonly List[], { phrases }: Knowledge): Candidate | null {
  const chosen = run.flatMap((list) => {
    const others = run.filter((other) => other !== list);
    const point = list.points.find(
      (each) =>
        each.text.length <= 60 &&
        each.statement.sentence.block.kind === 'item' &&
        !isEntry(each) &&
        isOwn(each, others) &&
        rootsOf(each.text).length >= 2,
    );
    return point ? [{ list, point }] : [];
  });
  const [first] = chosen;
  if (!first || chosen.length < 3) return null;
  const pairs = chosen.map(({ list, point }) => ({ left: list.title, right: point.text }));
  const quote = chosen.map(({ list, point }) => `${list.holder.text}\n${point.statement.quote}`).join('\n');
  const facts = chosen.map(({ point }) => point.statement);
  return candidate({ type: 'match', payload: { prompt: phrases.match, pairs } }, first.list.title, facts, 6.8, quote);
}

/** Asks which bullets stand under which of several neighbouring headings. */
export const listQuestions: Maker = function* (knowledge) {
  const lists = knowledge.blocks.flatMap((block) => listUnder(block, knowledge));
  for (const siblings of groupBy(lists, ({ holder }) => holder.parent).values()) {
    for (const [at, list] of siblings.entries()) {
      const [pool, place] = siblings.length > 3 ? [siblings, at] : [lists, lists.indexOf(list)];
      const isNested = (one: List, other: List) => ancestorsOf(one.holder).includes(other.holder);
      const others = [1, -1, 2, -2, 3, -3, 4, -4]
        .flatMap((step) => pool[place + step] ?? [])
        .filter((other) => !isNested(other, list) && !isNested(list, other))
        .filter(({ title }) => !holdsPhrase(title, list.title) && !holdsPhrase(list.title, title));
      yield* askWhatBelongs(list, others, knowledge);
      yield* askWhoseItIs(list, others, knowledge);
    }
    const described = siblings.filter(({ title, isOfMembers }) => isName(title) && !isOfMembers);
    for (const run of runsOf(described, 4)) yield matchOf(run, knowledge);
  }
};
