import { tellingRoots } from '../../gate/wording';
import { fold, rootsOf, shareIn } from '../../gate/words';
import { familiesOf, kindsOf } from '../lexicon/families';
import { areOverlapping } from '../lexicon/overlaps';
import type { Statement } from '../prose/statements';
import { holds, isFiller, wholesOver } from './fitness';
import { isAdjective, likenessOf, sharedWith } from './likeness';
import type { Knowledge } from './survey';
import { looksPlural, newTerm, STRESS, type Term } from './terms';

/** A possible wrong answer, with how like the right one it is. */
export type Rival = { term: Term; likeness: number };

/** Members of the term's family, where the notes bear out that the term is meant in that sense. */
function relativesOf(term: Term, { terms, isEnglish }: Knowledge): Rival[] {
  if (!isEnglish || /ic$/.test(term.text)) return [];
  const presentIn = (family: string[]) => family.filter((member) => terms.has(fold(member))).length;
  const [family] = familiesOf(term.key).sort((a, b) => presentIn(b) - presentIn(a));
  const isMeant =
    family &&
    (presentIn(family) > 1 ||
      ((term.stress >= STRESS.bold ||
        (term.isRare && !/tion$|ity$|age$/.test(term.text)) ||
        term.key.includes(' ') ||
        term.kind !== 'term') &&
        familiesOf(term.key).length === 1));
  const [modifier = '', ...rest] = term.text.split(' ');
  const kinds = kindsOf(modifier, rest.join(' ')).map((kind) => [kind, ...rest].join(' '));
  // Words like "assimilation" mean different things in different subjects.
  const isLoose = family !== undefined && presentIn(family) < 2 && /^\w+(?:ation|ity)$/.test(term.text);
  const texts = [...(isMeant ? family : []), ...kinds];
  return texts
    .filter((text) => fold(text) !== term.key && !term.kin.has(fold(text)) && !areOverlapping(term.key, fold(text)))
    .map((text) => {
      const known = terms.get(fold(text));
      return { term: known ?? newTerm(text, term.kind), likeness: known ? 5 : isLoose ? 2 : 3.4 };
    });
}

const ranked = new WeakMap<Term, Rival[]>();

function rankedRivalsOf(term: Term, knowledge: Knowledge): Rival[] {
  let rivals = ranked.get(term);
  if (!rivals) {
    const serious = knowledge.leading.filter((other) => !knowledge.isEnglish || !isFiller(other, term));
    const inNotes = serious.map((other) => ({
      term: other,
      likeness: likenessOf(term, other) - (knowledge.isEnglish || term.isPlural === other.isPlural ? 0 : 0.8),
    }));
    rivals = [...relativesOf(term, knowledge), ...inNotes.filter(({ likeness }) => likeness > 0.6)];
    ranked.set(term, (rivals = rivals.sort((a, b) => b.likeness - a.likeness).slice(0, 24)));
  }
  return rivals;
}

const statementRoots = new WeakMap<Statement, Set<string>>();

function rootsIn(statement: Statement): Set<string> {
  const roots = statementRoots.get(statement) ?? new Set(rootsOf(statement.text));
  statementRoots.set(statement, roots);
  return roots;
}

/** The term in the other number, where that is safe to form. */
function inNumber({ text, kind, mentions, neighbours }: Term, isPlural: boolean): string | null {
  if (kind !== 'term' || looksPlural(text) === isPlural) return text;
  const seen = mentions
    .map(({ statement, start, end }) => statement.text.slice(start, end))
    .find((form) => looksPlural(form) === isPlural);
  if (seen) return seen.charAt(0).toLowerCase() === text.charAt(0) ? text.charAt(0) + seen.slice(1) : seen;
  if (!isPlural) return /[^ieshao]s$|[^ihsxogv]es$/.test(text) ? text.slice(0, -1) : null;
  const isCounted = neighbours.has('a _') || neighbours.has('an _');
  return isCounted && /[^sxyhma]$/.test(text) && !text.includes(' of ') ? `${text}s` : null;
}

export type Setting = {
  /** The words that the student will see beside the choices. */
  cue: string;
  statement: Statement;
  /** The right answer as shown. */
  key: string;
  /** Whether the choices must fit the grammar of a sentence. */
  mustAgree: boolean;
};

export type Rivalry = { wrong: string[]; likeness: number };

/** Three wrong answers that are like the term and that the notes do not also bear out, or null. */
export function rivalsFor(
  term: Term,
  { cue, statement, key, mustAgree }: Setting,
  knowledge: Knowledge,
): Rivalry | null {
  const said = fold(cue);
  const cueRoots = rootsOf(cue).filter((root) => rootsIn(statement).has(root));
  const echoed = tellingRoots(cue, key, []);
  const chosen: (Rival & { text: string })[] = [];
  // A word that the cue shares with the answer would point to it, unless the wrong answers have it too.
  const echoing = ({ term: { text }, likeness }: Rival) =>
    likeness - (shareIn(echoed, new Set(rootsOf(text))) < 1 ? 2 : 0);
  const all = rankedRivalsOf(term, knowledge);
  const pool = echoed.length
    ? all.map((rival) => ({ ...rival, likeness: echoing(rival) })).sort((a, b) => b.likeness - a.likeness)
    : all;
  const quoted = fold(statement.quote);
  const wholes = wholesOver(statement, term);
  for (const rival of pool) {
    const isMisfit = mustAgree && looksPlural(key) && isAdjective(rival.term);
    if (isMisfit || wholes.has(rival.term.key)) continue;
    const text = mustAgree && knowledge.isEnglish ? inNumber(rival.term, looksPlural(key)) : rival.term.text;
    if (!text || holds(said, rival.term.key) || holds(quoted, rival.term.key)) continue;
    if ([...rival.term.kin].some((kin) => holds(said, kin) && !term.kin.has(kin) && !rival.term.stress)) continue;
    if (chosen.some(({ term: other }) => likenessOf(other, rival.term) === -Infinity)) continue;
    const isSetApart =
      term.stress + rival.term.stress >= 2 * STRESS.defined && sharedWith(term.groups, rival.term.groups).length > 0;
    const isAlsoTrue =
      !isSetApart &&
      rival.term.mentions
        .slice(0, 40)
        .some(
          (mention) =>
            mention.statement !== statement &&
            shareIn(cueRoots, rootsIn(mention.statement)) >= (cueRoots.length > 2 ? 0.7 : 0.5),
        );
    const leavesKeyLongest =
      chosen.length === 2 && [...chosen, { text }].every((each) => each.text.length * 1.5 < key.length);
    if (isAlsoTrue || (leavesKeyLongest && key.length > 8)) continue;
    if (chosen.push({ ...rival, text }) === 3) break;
  }
  if (chosen.length < 3) return null;
  const [, second = 0, third = 0] = chosen.map(({ likeness }) => Math.min(likeness, 4));
  return { wrong: chosen.map(({ text }) => text), likeness: (2 * second + third) / 3 };
}
