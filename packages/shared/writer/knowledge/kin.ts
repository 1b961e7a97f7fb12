import { fold, initialsOf, rootsOf } from '../../gate/words';
import type { Description, Knowledge } from './survey';
import type { Mention, Term } from './terms';

const RENAMES =
  /^(?:(?:,| is| are)? (?:also |now |often |commonly |sometimes )*(?:called|known as|referred to as|termed)|, or(?: simply)?)(?: the| an?)? $/;
const PART_OF =
  /^,? (?:(?:consists? of|(?:is|are) (?:made(?: up)?|composed) of|arises?|branch(?:es)?) from|such as|includ\w+|(?:is|are) (?:an? )?(?:kind|type|form|part|branch)\w* of)(?: the| an?)? $/;
const ANOTHER_NAME = /^,? or(?: the| an?)? $/;

function link(one: Term, other: Term | undefined): void {
  if (!other || other === one) return;
  one.kin.add(other.key);
  other.kin.add(one.key);
}

/** "the mitral valve, also called the bicuspid valve or the left atrioventricular valve" */
function linkNames(mentions: readonly Mention[]): void {
  let names: Mention[] = [];
  for (const mention of mentions) {
    const between = mention.statement.text.slice(names.at(-1)?.end, mention.start);
    if (!RENAMES.test(between) && !(names.length > 1 && ANOTHER_NAME.test(between))) names = [];
    for (const { term } of names) link(term, mention.term);
    names.push(mention);
  }
}

/** What is true of a whole is often true of its parts and kinds: "marginal arteries arise from the coronary artery". */
function linkParts(mentions: readonly Mention[], terms: Knowledge['terms']): void {
  mentions.forEach(({ term, statement, end }, at) => {
    const next = mentions[at + 1];
    if (!next || !PART_OF.test(statement.text.slice(end, next.start))) return;
    link(term, next.term);
    link(term, terms.get(next.term.key.replace(/^\S+ /, '')));
  });
}

/** "heparin: short-acting anticoagulant stored in…" makes heparin a kind of anticoagulant. */
function linkGenus({ term, text, statement }: Description, mentions: readonly Mention[]): void {
  const head = text.split(/ (?:that|which|of|in|for|by|with|from|to) /)[0] ?? '';
  const start = statement.text.indexOf(head);
  for (const mention of mentions)
    if (mention.start >= start && mention.end <= start + head.length) link(term, mention.term);
  term.neighbours.add(`is ${fold(head).split(' ').at(-1)}`);
  for (const root of rootsOf(text).slice(0, 8)) term.neighbours.add(`about ${root}`);
}

/** Finds the terms that must never stand as each other's wrong answer, and knows a person by their surname. */
export function linkKin({ terms, descriptions, mentionsIn }: Knowledge): void {
  for (const term of terms.values()) {
    const short = terms.get(fold(initialsOf(term.text)));
    if (short && !/\p{Ll}/u.test(short.text)) link(term, short);
    const surname = term.kind === 'person' ? terms.get(term.key.split(' ').at(-1) ?? '') : undefined;
    if (surname && surname.kind !== 'term') surname.kind = 'person';
  }
  for (const mentions of mentionsIn.values()) {
    linkNames(mentions);
    linkParts(mentions, terms);
  }
  for (const description of descriptions) {
    if (description.source !== 'predicate') linkGenus(description, mentionsIn.get(description.statement) ?? []);
  }
}
