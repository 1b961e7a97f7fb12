import { hasDebris } from '../../gate/markup';
import { UNSPACED, wordsOf } from '../../gate/words';
import type { Block } from './blocks';
import { ancestorsOf, titleOf } from './titles';

const ASIDE_HEADING =
  /^(?:references?|bibliography|works cited|sources|(?:further|recommended|required|suggested) readings?|readings?|outline|agenda|(?:table of )?contents|today|acknowledge?ments?|thanks?(?: you)?!?|questions\??|(?:learning )?(?:objectives|outcomes)|homework|announcements|admin|logistics|to ?do|see also|external links|next (?:time|week)|(?:review|discussion|practice) questions|author (?:information|contributions)|funding|demo\b.*|literatur(?:verzeichnis)?|quellen|gliederung|inhalt|bibliographie|sommaire|bibliografía|índice|参考(?:文献|资料)?|目录)$/i;
const ADMIN =
  /\b(?:office hours|midterm|(?:on|for) the (?:exam|test|quiz|final)\b|(?:exam|quiz|test) (?:is |on |next )+(?:mon|tue|wed|thu|fri|week)|due (?:on |by |next )?(?:mon|tue|wed|thu|fri|tomorrow|\d)|homework|(?:ask|email) (?:the )?(?:prof|ta|teacher|lecturer)|read (?:ch|pp?\b|pages)|todo\b|all rights reserved|creative commons|et al\b|doi\b|isbn\b|pp\. ?\d)|©|\S@\S+\.|\bwikipedia\b|^(?:watch|visit|click|see|cf\.|source:|figure \d|fig\. ?\d|table \d|#\w)/i;
const CITATION =
  /^\d{1,2}\.\d{1,2} \p{Lu}[^.:=]{3,60}$|^\[\d+\] |^\p{Lu}[\p{L}-]+, (?:\p{Lu}\.[ -]?){1,3}[,;&( ]|\b(?:19|20)\d\d[,;] ?\d+ ?[,(:]/u;

/** Whether it stands in an outline, a reference list or the like. */
export const isUnderAside = (block: Block): boolean =>
  [block, ...ancestorsOf(block)].some(({ text }) => text.length < 60 && ASIDE_HEADING.test(titleOf(text)));

/** The first of several pages, when it holds a few words and no list or sentence. */
export const isTitlePage = (blocks: readonly Block[]): boolean =>
  blocks.every(({ kind, text }) => kind === 'heading' || (kind === 'text' && !/\p{Ll}{3}\.$/u.test(text))) &&
  blocks.reduce((sum, { text }) => sum + text.length, 0) < 300;

/** The options of an exercise are mostly false. */
export const isExerciseOption = (block: Block, before: Block | undefined): boolean =>
  block.kind === 'item' && /\bwhich of the following\b|\btrue or false\b/i.test(before?.text ?? '');

/** Mostly signs and stray letters, as formulas come out of a PDF. */
function isGarbled(text: string): boolean {
  if (UNSPACED.test(text)) return false;
  const pieces = text.split(' ');
  const stray = pieces.filter((piece) => !/\p{L}{2}|^[aAI]$|^\W?\d[\d.,%]*\W{0,2}$|^[-–—=→+&/]$|^->$/u.test(piece));
  return stray.length >= 5 && stray.length > pieces.length * 0.3;
}

export const isStudyText = (text: string): boolean =>
  wordsOf(text).length > 0 && !hasDebris(text) && !ADMIN.test(text) && !CITATION.test(text) && !isGarbled(text);
