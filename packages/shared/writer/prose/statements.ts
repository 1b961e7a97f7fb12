import { POINTS_ELSEWHERE } from '../../gate/wording';
import type { Sentence } from '../layout/sentences';
import { capitalised } from '../layout/titles';
import { isAuxiliary, isFinite, type Tagger, type Token } from './tagger';

/** One claim of the notes, reworded only so far as it needs to stand alone. */
export type Statement = {
  text: string;
  tokens: Token[];
  /** The student's own words for it. */
  quote: string;
  sentence: Sentence;
  /** How badly it reads out of context: 0 is well, Infinity rules it out. */
  flaw: number;
};

const OPENER =
  /^(?:(?:however|therefore|thus|conversely|moreover|furthermore|in addition|additionally|also|finally|similarly|likewise|in contrast|by contrast|on the other hand|in sum|in short|in fact|indeed|consequently|as a result|in other words|that is|in general|in particular|accordingly|nevertheless|meanwhile|instead|later|eventually|again|now|okay|ok|alright|all right|um|uh|well|basically|today|of course|for example|for instance|note|nb|remember|important)[,:] |(?:and|but|so|yet|then|finally|now(?! that)|okay|however|thus|instead(?! of)|note that|remember that|recall that) )+/i;
const PREAMBLE = /^.{0,160}\b(?:[Yy]ou|[Ww]e) (?:will |can |to |now )?(?:learn|know|recall|saw|see|note) that /;
const INTERJECTION =
  /, (?:however|for example|for instance|by contrast|in contrast|on the other hand|in turn|of course|you know|therefore),| (?:also|thus|therefore|sort of|kind of)(?<!(?:but|not|a|the|this|what|any) (?:also|sort of|kind of))(?= (?!called|known|referred))| \((?:see|to be|as|pro tip|cf)\b[^()]*\)/g;
const JOINT =
  /; (?:however, )?|: |, (?:okay, |you know, )?(?:and so|and then|and|but|while|whereas|so),? (?=\S)| and so /g;
/** Past this length a sentence is speech, which is cut at every new clause. */
const RUN_ON = 230;

const UNUSABLE =
  /\?|\b(?:I|[Ww]e|[Oo]ur|[Ll]et['’]s|us|me|my)\b(?<!(?:War|[Pp]hase|[Tt]ype|[a-z]ase|[A-Z][a-z]+) I)|\b(?:[Tt]his|[Tt]hese|[Hh]ere|the (?:former|latter|above|following))\b|^(?:It|Its|They|Their|He|She|His|Her|That|Those|Such|Both|Others?|Another|One|There['’]s|Which|Where|Sometimes \w+s to|Hello|Welcome|Each of|Imagine|Suppose|Consider|Let|Assume)\b|[:：]$|\b(?:photograph|video|website)\b.* show/;
const FLAWS: [RegExp, number][] = [
  [
    /\b(?:red|black|blue|dashed|vertical) (?:line|density|curve|point)|\b[a-z]\d\.?\w\b|\bsee the\b|\b(?:is|are) shown\b|^In other cases|\b(?:or|and|the|of)\.?$/,
    4,
  ],
  // A title that has run into the sentence below it.
  [/^(?:\S+: )?(\p{Lu}\p{L}{4,})(?: \p{L}+)? \1/u, 4],
  // Points into a table or back at an earlier sentence.
  [/\b(?:first|final|last|top|bottom) (?:row|column|panel)\)|(?<!\bas )\bsuch (?!as\b|that\b|an? )\w+s\b/, 3],
  [
    /\b(?:books|textbooks|appendi(?:x|ces)|readers?|the literature|tutorials?) (?:on|of|should|may|can|for)\b|\bworks? well\b|^Overall,/,
    3,
  ],
  // An author's opinion or advice, as papers are full of.
  [
    /\b(?:(?:seen|regarded|viewed) as an?|care (?:must|should)|desirable|recommended|in practice|of interest\.|for to)/,
    1.5,
  ],
  [/\bsuch an? |\bsoon afterwards\b|\bto \w+ them\.$/, 1.5],
  [/\byour?\b/i, 1.2],
  [/\byou\b.*\byou\b/i, 1.5],
  [
    /\b(?:that|those|the same|such an?) (?:time|year|point|case|stage|way|area|act)\b|\b(?:next|following|previous) (?:day|year)|^The (?:issue|condition|process|result|problem|reason|percentage|proportion) (?!of )/,
    2,
  ],
  [/^(?:\S+ ){0,3}(?:it|they|them|he|she|his|her|their)\b|\b(?:all|do|does) that\b|\bit,? it\b/, 2.5],
  [/\b(?:again|then|still|another|later|earlier|as well)\b/, 0.7],
  [
    /\b(?:might|perhaps|probably|maybe|really|pretty|stuff|things?|important|interesting|obvious|fundamental to|final essential|arguably|somewhat|useful|prominent|anything|little bit|is being|cute|usual)\b|!/,
    1.5,
  ],
  [/\b(?:not|no|never|cannot)\b|n['’]t\b/, 0.9],
  [/^[^“"]*[“"][^”"]*$|^[^(]*\)|\([^)]*$/, 3],
];

/** The ways in which a speaker names a thing, and the plain way to write each. */
const SPOKEN: [RegExp, string][] = [
  [
    /,? \b(?:um+|uh+|you know|I mean|basically|actually(?! \w+ed\b)|essentially|really)\b,?(?= )|, (?:okay|right)(?=[.?]?$)\??/g,
    '',
  ],
  [/\bwhat(?:['’]s| is) (?:called|known as) |\b(?:what|something) we call |\b(?:this thing|something) called /g, ''],
  [/^[Ww]e call (?:this|that) /, 'This is called '],
  [/,? (?:which |that )?we call (?!this|that|it|them)/, ', called '],
];

function withoutAsides(spoken: string): string {
  const named = spoken
    .replace(/^((?:\w+,? ){0,2})(?:this is|that['’]s) what we call /i, '$1we call this ')
    .replace(OPENER, '');
  const clause = SPOKEN.reduce((text, [pattern, plain]) => text.replace(pattern, plain), named);
  const opened = clause
    .replace(PREAMBLE, '')
    .replace(OPENER, '')
    .replace(/^[¹²³⁴⁵⁶⁷⁸⁹]+| \([^()]*\b(?:I|we|you|although)\b[^()]*\)/g, '')
    .replace(/\b(calls?) this (?=\w+ \w+.* the )/, '$1 the ');
  const keepsComma = /^(?:In|At|On|For|During|When|If) /.test(opened);
  return opened.replace(INTERJECTION, (aside) => (keepsComma && aside.startsWith(',') ? ',' : ''));
}

function flawOf(text: string, tokens: readonly Token[], isEnglish: boolean): number {
  if (!isEnglish)
    return /[?？]|[:：]$|^(?:Das|Dies\w*|Daher|Daraus|Es|Sie|Er|Il|Elle|Cela|Esto|Est[ae]) (?!\p{Lu})/u.test(text)
      ? Infinity
      : 0;
  if (UNUSABLE.test(text) || POINTS_ELSEWHERE.test(text)) return Infinity;
  const length = Math.max(0, text.length - 140) / 60;
  return FLAWS.reduce(
    (sum, [pattern, cost]) => sum + (pattern.test(text) ? cost : 0),
    length + (tokens.some(isFinite) ? 0 : 1.5),
  );
}

/** Whether a subject and its verb open these tokens. */
function opensClause(tokens: readonly Token[]): boolean {
  const verb = tokens.findIndex(isFinite);
  const subject = tokens.slice(0, verb);
  const isPlain = subject.every(
    (token, at) => (at === 0 || token.isJoined) && !/^(?:that|which|who|to|where|when)$/.test(token.text),
  );
  const isParticiple =
    !isAuxiliary(tokens[verb]) && /ed$/.test(tokens[verb]?.text ?? '') && tokens[verb + 1]?.text === 'by';
  return (
    verb > 0 &&
    verb < 9 &&
    isPlain &&
    !isParticiple &&
    tokens[0]?.role !== 'link' &&
    subject.some(({ role }) => role === 'noun' || role === 'pronoun')
  );
}

/** Cuts a sentence between clauses that can each stand alone. */
function clausesOf(text: string, tokens: readonly Token[]): string[] {
  const clauses: string[] = [];
  let start = 0;
  for (const { 0: joint, index } of text.matchAll(JOINT)) {
    const head = text.slice(start, index);
    const before = tokens.filter((token) => token.start >= start && token.end <= index);
    const isOpen = /\([^)]*$|\b(?:that|if|when|because|although|while)\b[^,]*$|, \S+(?: \S+)?$/i.test(head);
    const after = tokens.filter((token) => token.start >= index + joint.length);
    const isSure = joint.startsWith(';') && !/\([^)]*$|:/.test(head) && after.some(isFinite);
    const isWhole = !isOpen && before.length >= 4 && before.some(isFinite);
    const isSpoken = /and so\b/.test(text) || (text.length > RUN_ON && /\b(?:I|we|you)\b/.test(text));
    const opensList = joint === ': ' && /,.*\b(?:and|or)\b/.test(text.slice(index, index + 70));
    if (opensList || (!isSure && !((isWhole || isSpoken) && opensClause(after)))) continue;
    clauses.push(head);
    start = index + joint.length;
  }
  return [...clauses, text.slice(start)];
}

/** Puts the subject of the statement before in place of an opening pronoun, where that subject is short and agrees. */
function withSubject(text: string, previous: Statement | undefined): string | null {
  const pronoun = /^(It|They|He|She) (?!(?:is|was|can be|has been) (?:\w+ ){1,2}(?:to|that)\b|seems|appears)/.exec(
    text,
  )?.[1];
  if (!pronoun || !previous || previous.flaw === Infinity) return null;
  const verb = previous.tokens.findIndex(isFinite);
  const subject = previous.tokens.slice(0, Math.max(0, verb));
  const head = subject.at(-1);
  if (head?.role !== 'noun' || subject.length > 4 || subject.some(({ role }) => role === 'link' || role === 'number'))
    return null;
  const isPerson = subject.every((token) => /^\p{Lu}/u.test(token.text) && token.role === 'noun');
  const agrees = /^S?[Hh]e$/.test(pronoun) ? isPerson : (pronoun === 'They') === head.tags.has('Plural');
  return agrees ? previous.text.slice(0, head.end) + text.slice(pronoun.length) : null;
}

export function statementsOf(
  sentence: Sentence,
  before: Statement | undefined,
  tag: Tagger,
  isEnglish: boolean,
): Statement[] {
  const whole = tag(sentence.text);
  const statements: Statement[] = [];
  const clauses = isEnglish && sentence.block.kind !== 'row' ? clausesOf(sentence.text, whole) : [sentence.text];
  for (const clause of clauses) {
    const previous = statements.at(-1) ?? (before?.sentence.block === sentence.block ? before : undefined);
    const bare = isEnglish ? withoutAsides(clause) : clause;
    const own = clause === sentence.text && bare === clause ? clause : capitalised(bare.replace(/(?<![.!?”")])$/, '.'));
    const isNaming =
      /^(?:This|That)(?: \w+)?(?: is|['’]s) (?:called|known as) /.test(own) && previous && previous.flaw < 3;
    const resolved = isNaming ? `${previous.text} ${own}` : withSubject(own, previous);
    const text = resolved ?? own;
    const tokens = text === sentence.text ? whole : tag(text);
    const leansOn = resolved && previous && (statements.length ? sentence.text : `${previous.quote} ${clause}`);
    const example = /^For (?:example|instance)/.test(clause) ? 0.7 : 0;
    const flaw = isNaming ? previous.flaw : flawOf(text, tokens, isEnglish) + example + (resolved ? 0.3 : 0);
    // The naming now holds the whole of the claim before it, which must not be asked twice.
    if (isNaming) previous.flaw = Infinity;
    statements.push({ text, tokens, quote: (leansOn || clause).slice(-1200), sentence, flaw });
  }
  return statements;
}
