import { isFunctionWord } from '../../gate/language';
import { numberless, UNSPACED, wordsOf } from '../../gate/words';
import type { Block } from '../layout/blocks';
import { isTelling, titleOf } from '../layout/titles';
import { PLAIN_ADJECTIVES, PLAIN_NOUNS } from '../lexicon/common';
import { isAuxiliary, isFinite } from '../prose/tagger';
import type { Statement } from '../prose/statements';

/** What the layout says of a term: "term: meaning", a table row, or a heading or bullet over the line below it. */
export type Entry = { name: string; aliases: string[]; meaning: string; group: string; isUnderHeading: boolean };

const SEPARATOR = /^(.{1,70}?)(?:: +|：| +(?:[-–—=]|--|->|→|=>) +| [–—]|(?<=\p{L})[-–] (?!and|or|und|oder))(.{2,})$/u;
const SYMBOL_SENTENCE =
  /^(\p{L}?[α-ωΓ-Ω₀-ₜ]) (?:is|denotes|stands for) the ([\p{L} ]{5,40}?)(?: which | that | \(|\.$)/u;
const COURSE_PART = /^(?:lecture|lec|week|wk|chapter|ch|unit|part|lesson|module|topic|session)\.? ?\d+\W*$/i;
const YEAR_LIKE = /\b(?:1\d|20)\d\d\b|^[\d\W]+$/;

const blockIds = new WeakMap<Block, number>();
let blockCount = 0;

/** A name for the set of things that stand under one block. */
export function groupUnder(block: Block | null): string {
  if (block && !blockIds.has(block)) blockIds.set(block, ++blockCount);
  return `under ${block ? blockIds.get(block) : 'nothing'}`;
}

/** "process", "good", "final essential topic" */
const isPlain = (words: readonly string[]) =>
  words
    .map(numberless)
    .every((word, at) => PLAIN_ADJECTIVES.has(word) || (at === words.length - 1 && PLAIN_NOUNS.has(word)));

/** Words that label a line rather than name a thing. */
const LABEL =
  /^(?:note|nb|e\.?g\.?|ex|example|def|definition|pro|con|(?:dis)?advantage|answer|question|summary|tip|goal|aim|result|problem|solution|important|remember|warning|key|idea|reason|cause|effect|symptom|treatment|source|date|topic|name|title|author|purpose|formula|use|type|reminder|location|q|a)s?$/i;

/** `isEntry` admits everyday words too, as a glossary may define "range" or "work". */
export function isName(text: string, isEntry = false): boolean {
  const words = wordsOf(text);
  if (UNSPACED.test(text)) return words.length <= 10 && !/[，。]|^注意/.test(text);
  if (
    !words.length ||
    words.length > 5 ||
    text.length > 45 ||
    YEAR_LIKE.test(text) ||
    /[,;?!“"]|^\d+ |^No | (?:uses|has|have|is|are) /.test(text)
  )
    return false;
  return (
    !isFunctionWord(words.at(-1) ?? '') &&
    !(isEntry ? LABEL.test(text) : isPlain(words)) &&
    !/^\w+ing the |^(?:step|day|week|part|how|why|what|if|when|to|in|for|following|folgenden?)\b/i.test(text)
  );
}

/** "Dynamic linking (shared libraries)" is a name and an alias. */
export function splitAliases(text: string): { name: string; aliases: string[] } {
  const [, name = text, inner] = /^(.+?) ?[(（]([^()（）]+)[)）]$/.exec(text) ?? [];
  return { name: name.replace(/^["“]|["”]$/g, ''), aliases: inner?.split(/[,，] ?/) ?? [] };
}

function entryOf(left: string, meaning: string, group: string, isUnderHeading = false): Entry | null {
  const { name, aliases } = splitAliases(left.trim());
  return isName(name, !isUnderHeading) &&
    /[\p{L}\d]/u.test(meaning) &&
    !COURSE_PART.test(meaning) &&
    !/\?$|^(?:\p{Lu}\p{Ll}+ ){2,}\p{Lu}\p{Ll}+ .{60}/u.test(meaning)
    ? { name, aliases, meaning: meaning.trim(), group, isUnderHeading }
    : null;
}

const isSymbol = (text: string) =>
  !/\p{L}{3}/u.test(text.replace(/ or /, ' ')) && !/\p{Lu}{2}/u.test(text) && !UNSPACED.test(text);

function pairEntry(left: string, right: string, group: string): Entry | null {
  if (/^[QA]$/.test(left) || (left.includes('(') && isSymbol(left))) return null;
  return isSymbol(left) && /[^\d\W]|[^ -~]/.test(left) && !/\d{2}/.test(left)
    ? entryOf(right.replace(/\.$/, '').replace(/(?<=\w \(\w{1,9}\)) .*/, ''), left, 'symbols')
    : entryOf(left, right, group);
}

export function entryIn({ sentence, tokens, text }: Statement, isEnglish: boolean): Entry | null {
  const { block } = sentence;
  if (block.kind === 'row') {
    const [left, right, ...more] = block.cells;
    return left && right && !more.length && block.header !== block
      ? pairEntry(left, right, groupUnder(block.header ?? block.parent))
      : null;
  }
  const [, symbol, named] = SYMBOL_SENTENCE.exec(sentence.text) ?? [];
  if (symbol && named) return entryOf(named, symbol, 'symbols');
  const [, left, right] = SEPARATOR.exec(sentence.text) ?? [];
  if (left && right && sentence.opensBlock) {
    const head = tokens.filter(({ end }) => end <= left.length);
    const isClause = head.some(isAuxiliary) || (head.length > 3 && head.slice(1, -1).some(isFinite));
    return isClause || /→|->/.test(right) || (right.length < 5 && !/\d/.test(right))
      ? null
      : pairEntry(left, right, groupUnder(block.parent));
  }
  const { parent } = block;
  if (parent?.kind === 'item' && parent.children.length === 1 && sentence.opensBlock && tokens.length > 1) {
    return entryOf(parent.text.replace(/:$| - (?:e\.?g|z\.B)\b.*/, ''), sentence.text, groupUnder(parent.parent), true);
  }
  if (
    !parent ||
    !sentence.opensBlock ||
    block.text.length > 260 ||
    parent.children[0] !== block ||
    block.kind !== 'text' ||
    !isEnglish
  )
    return null;
  const isFragment =
    isFinite(tokens[0]) ||
    !tokens.some(isFinite) ||
    /^(?:An?|The) \S+(?: \S+)? (?:that|which) (?!.* (?:is|are|was|were) )/.test(text);
  const title = titleOf(parent.text);
  return isFragment && isTelling(title) && !/[:：]$/.test(text) && tokens.length > 2 && tokens.length < 25
    ? entryOf(title, sentence.text, groupUnder(parent.parent), true)
    : null;
}
