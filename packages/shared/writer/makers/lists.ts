import { groupBy } from '../../basics';
import { holdsPhrase, rootsOf, shareIn } from '../../gate/words';
import { isName, splitAliases } from '../knowledge/entries';
import type { Knowledge } from '../knowledge/survey';
import type { Block } from '../layout/blocks';
import { ancestorsOf, capitalised, isTelling, titleOf } from '../layout/titles';
import type { Statement } from '../prose/statements';
import { candidate, mcq, runsOf, shortened, type Candidate, type Maker } from './candidate';

/** A bullet is either a member of its list, named in a few words, or a point made about the list's title. */
type Point = { text: string; statement: Statement; isMember: boolean };
type List = { title: string; holder: Block; points: Point[]; isOfMembers: boolean; roots: Set<string> };

const LEANS_ON_NEIGHBOUR = /^(?:not|near|if so|or|but|will|sometimes|shouldn['’]t)\b|\byou/i;

/** A verdict could be given on any heading. */
const PRAISE = /^(?:an? )?(?:very |really |quite )?(?:good|great|useful|important|helpful|interesting)\b/i;

function pointIn(item: Block, { statementsIn, isEnglish }: Knowledge): Point[] {
  const [statement] = statementsIn.get(item) ?? [];
  const text = statement && statement.flaw < 2.5 && shortened(statement.sentence.text, 80);
  if (!text || !/^[\p{L}\d]/u.test(text) || (isEnglish && LEANS_ON_NEIGHBOUR.test(text))) return [];
  const opensWithVerb = statement.tokens.length > 1 && statement.tokens[0]?.role === 'verb' && !text.includes(' and ');
  const isMember = text.split(' ').length <= 4 && /^\D/.test(text) && !opensWithVerb && !/[.!]$/.test(item.text);
  const isUsable =
    isMember || (rootsOf(text).length >= 2 && !item.children.length && !(isEnglish && PRAISE.test(text)));
  return isUsable ? [{ text: capitalised(text), statement, isMember }] : [];
}

function listUnder(holder: Block, knowledge: Knowledge): List[] {
  const opensSection = ({ kind, text }: Block, at: number) =>
    kind === 'text' && at === 0 && holder.kind === 'heading' && text.length < 300 && /\p{L}\.(?!\.)/u.test(text);
  const items = holder.children.filter((child, at) => child.kind === 'item' || opensSection(child, at));
  if (!items.length) return [];
  const title = splitAliases(titleOf(holder.text).split(/ [-–] ?/)[0] ?? '').name;
  const isSentence = /^\d+ \p{Ll}|(?: includes?| are):?$|[?!]$/u.test(holder.text);
  if (title.length > 50 || isSentence || !isTelling(title)) return [];
  const points = items.flatMap((item) => pointIn(item, knowledge)).filter(({ text }) => !holdsPhrase(text, title));
  const isOfMembers = points.length > 1 && points.every(({ isMember }) => isMember);
  const roots = new Set(items.flatMap(({ text }) => rootsOf(text)));
  return points.length ? [{ title, holder, points, isOfMembers, roots }] : [];
}

const isOwn = ({ text }: Point, others: readonly List[]) =>
  others.every(({ roots }) => shareIn(rootsOf(text), roots) < 0.7);
const isEntry = ({ statement }: Point) => /^.{1,45}(?::| [-–—=]) |：/.test(statement.sentence.text);

function* askWhatBelongs(list: List, others: readonly List[], knowledge: Knowledge): Generator<Candidate> {
  const foreign = others.flatMap(({ points, holder }) =>
    points
      .filter((point) => !isEntry(point) && isOwn(point, [list]))
      .map((point) => ({ ...point, isSibling: holder.parent === list.holder.parent })),
  );
  const own = list.points.filter((each) => !isEntry(each) && (each.isMember || isOwn(each, others)));
  for (const [at, point] of own.slice(0, 3).entries()) {
    const gap = ({ text, isSibling }: (typeof foreign)[number]) =>
      Math.abs(text.length - point.text.length) + (isSibling ? 0 : 25);
    const alike = foreign.filter(({ isMember }) => isMember === point.isMember).sort((a, b) => gap(a) - gap(b));
    const wrong = [...new Map(alike.map((each) => [each.text, each])).values()].slice(0, 3);
    const isAbout = knowledge.isEnglish && !point.isMember && isName(list.title) && !/s$| (?:of|for) /.test(list.title);
    const prompt = isAbout ? `Which is true of “${list.title}”?` : knowledge.phrases.whichBelongs(list.title);
    const isBullet = point.statement.sentence.block.kind === 'item';
    const isContrast = wrong.every(({ isSibling }) => isSibling) && point.isMember === list.isOfMembers;
    const merit = (isContrast ? 5.9 : 4.6) - at * 0.3 - (isBullet ? 0 : 2) - (rootsOf(point.text).length < 2 ? 0.8 : 0);
    const body = mcq(
      prompt,
      point.text,
      wrong.map(({ text }) => text),
    );
    yield candidate(body, list.title, [point.statement], merit, `${list.holder.text}\n${point.statement.quote}`);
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
    (each) => !isEntry(each) && isOwn(each, others) && rootsOf(each.text).length >= 2 && !each.isMember,
  )) {
    const isTellingBullet = point.statement.sentence.block.kind === 'item' && rootsOf(point.text).length >= 3;
    const body = mcq(knowledge.phrases.whichTerm(point.text), list.title, titles.slice(0, 3));
    yield candidate(
      body,
      list.title,
      [point.statement],
      isTellingBullet ? 6.4 : 3.8,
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
export const bulletQuestions: Maker = function* (knowledge) {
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
