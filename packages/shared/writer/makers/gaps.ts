import { articleFor, BLANK, holdsPhrase, rootsOf, UNSPACED } from '../../gate/words';
import { capitalised, isTelling, titleOf } from '../layout/titles';
import type { Statement } from '../prose/statements';
import { SENTENCE_END } from '../layout/lines';
import { seededRandom, shuffled } from '../../basics';
import type { Knowledge } from '../knowledge/survey';
import { candidate, shortened, type Candidate } from './candidate';

/** A piece of a statement to ask for, and what could wrongly stand there. */
export type Gap = { statement: Statement; start: number; end: number; key: string; wrong: string[] };

const LONGEST_STEM = 200;
/** What only may be so stays true of other things too. */
const HEDGED = /\b(?:may|might|sometimes|often|usually|typically|normally|generally|should|one way)\b/;
/** It would rule out the options of another gender. */
const GENDERED_ARTICLE = /^(?:Der|Die|Das|Eine?|L[ae]|Les|Une?|El|Los|Las|Una|Il|Lo|Gli|Os?|Het|De) $|^L['’]$/;

/** The heading, for a line that makes no sense without it. */
function contextOf({ sentence, text }: Statement, key: string): string {
  const { parent } = sentence.block;
  const title = parent && parent.text.length <= 45 ? titleOf(parent.text) : (sentence.topic ?? '');
  const isFragment = sentence.block.kind === 'item' || (!SENTENCE_END.test(text) && (parent?.children.length ?? 9) < 6);
  const keyRoots = rootsOf(key);
  const isSafe =
    !rootsOf(title).some((root) => keyRoots.includes(root)) && !holdsPhrase(text, title) && title.length <= 45;
  return isFragment && isTelling(title) && isSafe && !title.endsWith('?') ? `${title}: ` : '';
}

/** The statement with a blank in it, cut to fit a phone. */
export function stemOf({ statement, start, end, key }: Omit<Gap, 'wrong'>): string | null {
  const before = statement.text
    .slice(0, start)
    .replace(/\b([Aa])n? ([“"]?)$/, '$1(n) $2')
    .replace(GENDERED_ARTICLE, '');
  const after = statement.text
    .slice(end)
    .replace(/^ ?[(（][^()（）]{1,60}[)）]|^, (?:or|also called|also known as) [^,.]{3,40}(?:,”?|(?=\.))/, '');
  const whole = `${before}${BLANK}${after}`;
  const most = UNSPACED.test(whole) ? 90 : LONGEST_STEM;
  const stem = whole.length <= most ? whole : shortened(whole, most)?.concat(UNSPACED.test(whole) ? '。' : '.');
  if (!stem?.includes(BLANK) || /^\W*_+\W*$/.test(stem)) return null;
  const context = contextOf(statement, key);
  return context ? context + stem : capitalised(stem);
}

/** Breaks text into pieces to tap, so that other terms and numbers look as suspect as the planted one. */
function piecesOf(statement: Statement, from: number, to: number, knowledge: Knowledge): string[] {
  const { text, tokens } = statement;
  const terms = (knowledge.mentionsIn.get(statement) ?? []).filter(({ term, isWhole }) => isWhole && term.weight >= 1);
  const numbers = tokens.filter(({ role }) => role === 'number');
  const edges = [...terms, ...numbers].flatMap(({ start, end }) => [start - 1, text.indexOf(' ', end)]);
  const joints = [...text.matchAll(/(?<=[,;:]) | (?=(?:that|which|when|because|by|into|from) )/g)].map(
    ({ index }) => index,
  );
  const cuts = [...new Set([...edges, ...joints])]
    .filter((at) => at > from && at < to && text[at] === ' ')
    .sort((a, b) => a - b);
  const starts = [from];
  for (const [at, cut] of cuts.entries()) {
    const hasContent = (start: number, end: number) => rootsOf(text.slice(start, end)).length > 0;
    if (hasContent(starts.at(-1) ?? from, cut) && hasContent(cut, cuts[at + 1] ?? to)) starts.push(cut);
  }
  return starts.map((start, at) => text.slice(start, starts[at + 1] ?? to).trim()).filter(Boolean);
}

/** Plants the first wrong answer in the statement, for the student to find. */
export function fixOf(
  { statement, start, end, key, wrong }: Gap,
  concept: string,
  merit: number,
  knowledge: Knowledge,
): Candidate | null {
  const { text } = statement;
  const mark = /^[.,;:]?/.exec(text.slice(end))?.[0] ?? '';
  const isFree = (start === 0 || text[start - 1] === ' ') && /^(?: [^(]|$)/.test(text.slice(end + mark.length));
  if (
    !isFree ||
    text.length > 200 ||
    statement.flaw > 0.7 ||
    HEDGED.test(text) ||
    !SENTENCE_END.test(text) ||
    /, (?:or|also) /.test(text)
  )
    return null;
  const needsArticle = /\ban? $/i.test(text.slice(0, start));
  const planted = wrong
    .slice(0, 2)
    .find(
      (option) =>
        !needsArticle || (articleFor(option) === articleFor(key) && !/(?:nce|ity|ing|ism|sis|ss)$/.test(option)),
    );
  if (!planted) return null;
  const opening = start === 4 && text.startsWith('The ') ? 'The ' : '';
  if (/\bthe $/i.test(text.slice(0, start)) && /(?:sis|ism)$/.test(planted)) return null;
  const cased = (option: string) => (start === 0 ? capitalised(option) : opening + option);
  const before = opening ? [] : piecesOf(statement, 0, start, knowledge);
  const spans = [...before, cased(planted) + mark, ...piecesOf(statement, end + mark.length, text.length, knowledge)];
  const corrections = shuffled([key, ...wrong.filter((option) => option !== planted)], seededRandom(text));
  const payload = {
    prompt: knowledge.phrases.fix,
    spans,
    wrong: before.length,
    corrections: corrections.map(cased),
    answer: corrections.indexOf(key),
  };
  return spans.length >= 3 ? candidate({ type: 'fix', payload }, concept, [statement], merit) : null;
}
