import { areOverlapping } from '../lexicon/overlaps';
import { STRESS, type Term } from './terms';

const ABSTRACT = /(?:tion|sion|sis|ism|ment|ity|ance|ence|ing|ure|age|ship|ness|phase|cy)s?$/;
const AGENT = /(?:ist|ian|[^s]ant|mer|yer)s?$/;
const WEAK_NEIGHBOUR = /^(?:the|an?|of|and) _|_ (?:is|are)$|^about /;
/** One place may lie within another, so places take their wrong answers from families alone. */
const SAME_KIND = { term: 0, name: 1.2, place: -4, person: 3 };

/** Substances, conditions and creeds. */
const ENDINGS = [/(?:[^a]in|ase|ose)s?$/, /(?:[^r]ia|osis|itis|rrhage|pathy)$/, /ism$/];
const OPPOSED = [
  /^(?:left|right) /,
  /^(?:upper|middle|lower|superior|inferior|anterior|posterior) /,
  /^(?:primary|secondary|tertiary|first|second|third|\d+th) /,
  /^(?:internal|external|inner|outer|input|output) /,
  /^(?:positiv|negativ|activ|passiv|direct|indirect) /,
];

function readTraits({ key, text, kind, stress, isRare, mentions }: Term) {
  const words = key.split(' ');
  const head = key.includes(' v ')
    ? 'v'
    : (key
        .replace(/ of .*/, '')
        .split(' ')
        .at(-1) ?? '');
  return {
    padded: ` ${key} `,
    head,
    ending:
      ENDINGS.find((pattern) => head.length > 5 && pattern.test(text)) ?? (head.length > 5 ? head.slice(-4) : key),
    opening: words.length > 1 ? words[0] : key,
    opposition: OPPOSED.findIndex((pattern) => pattern.test(key)),
    length: words.length,
    isAcronym: /^[A-Z\d/]{2,}$/.test(text),
    isAbstract: ABSTRACT.test(text),
    isAdjective: words.length === 1 && kind === 'term' && /(?:ous|ic|ear|ete|ical|ive)$/.test(text),
    words,
    isAgent: AGENT.test(text),
    isEveryday: stress < STRESS.listed && !isRare && words.length === 1 && kind === 'term',
    isPassing: stress === STRESS.none && mentions.length < 2 && kind === 'term',
    place: mentions[0]?.statement.sentence.number ?? NaN,
  };
}

type Traits = ReturnType<typeof readTraits>;
const known = new WeakMap<Term, Traits>();

function traitsOf(term: Term): Traits {
  let traits = known.get(term);
  if (!traits) known.set(term, (traits = readTraits(term)));
  return traits;
}

export const isAdjective = (term: Term): boolean => traitsOf(term).isAdjective;

export function sharedWith(one: ReadonlySet<string>, other: ReadonlySet<string>): string[] {
  const shared = [];
  for (const item of one) if (other.has(item)) shared.push(item);
  return shared;
}

function formLikeness(term: Term, other: Term, a: Traits, b: Traits): number {
  if (a.head === b.head) {
    // An unmarked phrase with the same head is as often a wider or looser name as a sibling.
    const areSiblings = term.kind !== 'term' || Math.min(term.stress, other.stress) >= STRESS.listed;
    return areSiblings || (a.opposition >= 0 && a.opposition === b.opposition) ? 2.6 : 1.2;
  }
  if (a.isAcronym !== b.isAcronym) return -1;
  return (
    (a.ending === b.ending ? 0.8 : 0) +
    (a.opening === b.opening ? 0.6 : 0) +
    (a.isAbstract === b.isAbstract ? 0.2 : -0.6) +
    (a.isAcronym ? 0.8 : 0) +
    (a.length === b.length ? 0.2 : 0) +
    (term.isBare === other.isBare ? 0.3 : -0.3) +
    (term.isRare && other.isRare ? 0.3 : 0)
  );
}

function useLikeness(term: Term, other: Term, distance: number): number {
  const isMarked = Math.min(term.stress, other.stress) >= STRESS.bold;
  const standing = isMarked ? 1.1 : Math.min(other.weight, 3) * 0.25 + (term.stress && other.stress ? 0.3 : 0);
  let neighbours = 0;
  for (const word of sharedWith(term.neighbours, other.neighbours)) neighbours += WEAK_NEIGHBOUR.test(word) ? 0.2 : 0.6;
  return standing + Math.min(1.2, neighbours) + (distance < 4 ? 0.6 : distance < 12 ? 0.3 : 0);
}

/** How well `other` could pass for `term`: about 2 tempts, and 4 is a sibling. -Infinity where it may mean the same. */
export function likenessOf(term: Term, other: Term): number {
  const a = traitsOf(term);
  const b = traitsOf(other);
  if (term.kin.has(other.key) || a.padded.includes(b.padded) || b.padded.includes(a.padded)) return -Infinity;
  if (areOverlapping(term.key, other.key)) return -Infinity;
  if (term.stress + other.stress < 2 * STRESS.defined && sharedWith(term.kin, other.kin).length) return -Infinity;
  const [short, long] = a.length < b.length ? [a, b] : [b, a];
  if (a.head === b.head && short.words.every((word) => long.words.includes(word))) return -Infinity;
  const groups = sharedWith(term.groups, other.groups);
  const beside = groups.length ? (groups.every((group) => group.startsWith('listed')) ? 1.6 : 2.2) : 0;
  const kind = term.kind === other.kind ? SAME_KIND[term.kind] : beside > 2 ? -0.5 : -4;
  const mismatch =
    (a.isAgent === b.isAgent ? 0 : 1) +
    (a.isAdjective === b.isAdjective ? 0 : 1) +
    (b.isEveryday || (b.isPassing && term.stress >= STRESS.bold) ? 0.6 : 0);
  return (
    beside + kind - mismatch + formLikeness(term, other, a, b) + useLikeness(term, other, Math.abs(a.place - b.place))
  );
}
