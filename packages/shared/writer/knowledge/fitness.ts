import { fold } from '../../gate/words';
import { ancestorsOf, titleOf } from '../layout/titles';
import { PLAIN_NOUNS, VERBS } from '../lexicon/common';
import type { Statement } from '../prose/statements';
import { STRESS, type Term } from './terms';

const headOf = (key: string) =>
  key
    .replace(/ of .*/, '')
    .split(' ')
    .at(-1) ?? '';

/** Heads that take in many things: a coronary artery is a coronary vessel too. */
const BROAD = /^(?:vessel|layer|organ|algorithm|mechanism|device|molecul|compound|calculation)[es]?$/;

export const holds = (whole: string, part: string): boolean => ` ${whole} `.includes(` ${part} `);

/** Marks the words that only end longer terms, as "valve" does "mitral valve": they name a class, not a rival. */
export function markClasses(leading: readonly Term[], terms: ReadonlyMap<string, Term>): void {
  const seen = new Set<string>();
  for (const { key, kind, weight } of leading) {
    if (!key.includes(' ') || kind === 'person') continue;
    const bare = terms.get(headOf(key));
    if (bare && bare.stress < STRESS.defined && (seen.has(bare.key) || weight > Math.max(3, bare.weight - 1)))
      bare.isClass = true;
    seen.add(headOf(key));
  }
}

/** Whether a phrase of the notes is too loose or broken to be taken seriously beside `term`. */
export function isFiller(rival: Term, term: Term): boolean {
  if (rival.stress >= STRESS.defined || !rival.mentions.length) return false;
  const head = headOf(rival.key);
  const isModifier =
    !rival.key.includes(' ') && rival.kind !== 'person' && /(?:ish|ese|ior)$/.test(rival.text) && !rival.stress;
  const isBroken = /['’]s \p{Ll}/u.test(rival.text) || (rival.kind === 'person' && / \p{Lu}$/u.test(rival.text));
  const isVague =
    rival.kind === 'term' &&
    (PLAIN_NOUNS.has(head) || BROAD.test(head) || VERBS.has(head)) &&
    head !== headOf(term.key);
  return (rival.isClass && !term.isClass) || isModifier || isBroken || isVague;
}

/** The headings over a statement name the wholes that it is about, so what it says is often true of them too. */
export function wholesOver({ sentence }: Statement, term: Term): Set<string> {
  const titles = ancestorsOf(sentence.block).map(({ text }) => fold(titleOf(text).replace(/^the /i, '')));
  return new Set(titles.filter((title) => !holds(title, term.key)));
}
