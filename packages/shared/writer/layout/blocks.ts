import { withoutMarkup } from '../../gate/markup';
import { UNSPACED, wordsOf } from '../../gate/words';
import type { NotePage } from '../../schemas';
import { ENTRY_START, linesOf, SENTENCE_END, type Line } from './lines';

/** A heading, paragraph, list item or table row, in the outline that the notes imply. */
export type Block = {
  kind: 'heading' | 'text' | 'item' | 'row';
  text: string;
  /** The phrases that its author set in bold or italics. */
  stressed: string[];
  page: number;
  /** Blocks of a higher rank fall under those of a lower one. */
  rank: number;
  ordinal: number | null;
  isSpaced: boolean;
  cells: string[];
  /** The first row of the table that a row belongs to, where that row names the columns. */
  header: Block | null;
  parent: Block | null;
  children: Block[];
};

const RANK = { capitals: 7, plainHeading: 8, text: 10, item: 20 };
/** A symbol and its name: "β transmission coefficient". */
const LEGEND = /^(?:[α-ωΓ-Ω](?:_\w)?|[a-zA-Z]_\w) (?!is |are )[(\p{L})-]{3,}(?: [(\p{L})-]{2,}){1,4}$/u;
const RULE = /^[-=_*+|: ]{3,}$/;

function stressedIn(text: string): string[] {
  const marked = text.replace(/<\/?(?:b|strong|mark|u)>|__|==/g, '**');
  const spans = [
    ...marked.matchAll(/\*{2,3}([^*]{2,60})\*{2,3}|(?<![*\w])\*([^*\s]{2,25}(?: [^*\s]{4,25})?)\*(?!\*)/g),
  ];
  return spans.map((span) => withoutMarkup(span[1] ?? span[2] ?? '').replace(/[:.,：]$/, '')).filter(Boolean);
}

function cellsOf({ text }: Line): string[] {
  const cells =
    text.startsWith('|') || / \| .* \| /.test(text)
      ? text.replace(/^\||\|$/g, '').split(/(?<!\\)\|/)
      : text.split(/\t+/);
  return cells.length > 1 && (!text.includes('\t') || cells.every((cell) => cell.length < 300))
    ? cells.map(withoutMarkup)
    : [];
}

const looksLikeTitle = (text: string) =>
  text.length <= 70 &&
  wordsOf(text).length <= (UNSPACED.test(text) ? 16 : 10) &&
  !/[.,;。]$|\S(?::| [-–—=→]| ->) \S/.test(text);

function headingRank(line: Line, next: Line | undefined, isFirst: boolean): number | null {
  const hashes = /^#{1,6}(?= )/.exec(line.text);
  if (hashes) return hashes[0].length;
  if (!next || line.marker === 'bullet' || line.text.length > 120 || next.text.startsWith(': ')) return null;
  if (!next.isSpaced && /^(?:={3,}|-{3,})$/.test(next.text)) return next.text.startsWith('=') ? 1 : 2;
  if (line.marker) return null;
  if (/^\*\*[^*]+\*\*$/.test(line.text) && !/[.:]\*\*$/.test(line.text)) return RANK.plainHeading;
  if (!/\p{Ll}/u.test(line.text) && /\p{Lu}{4}/u.test(line.text) && (line.isSpaced || next.marker))
    return RANK.capitals;
  if (
    isFirst &&
    !SENTENCE_END.test(line.text) &&
    line.text.length < 70 &&
    (next.isSpaced || /\d/.test(line.text.slice(0, 12))) &&
    /^(?:lec|week|ch|unit|topic|module|lesson|\p{L}{2,5} ?\d{3})/iu.test(line.text)
  )
    return 1;
  const standsAlone = isFirst && next.isSpaced && line.text.length < 50 && !SENTENCE_END.test(line.text);
  if (standsAlone && !line.text.endsWith(':') && !ENTRY_START.test(next.text)) return RANK.plainHeading;
  if (!looksLikeTitle(line.text) || /[:：]\**$/.test(line.text)) return null;
  const opensMore = next.marker !== null || next.isSpaced || next.text.length > line.text.length * 1.5;
  return (line.isSpaced && opensMore) || next.marker ? RANK.plainHeading : null;
}

function blockOf(line: Line, page: number, shape: Partial<Block>): Block {
  return {
    kind: line.marker ? 'item' : 'text',
    text: withoutMarkup(line.text.replace(/^#{1,6} /, '')),
    stressed: stressedIn(line.text),
    page,
    rank: line.marker ? RANK.item + line.indent + (line.marker === 'letter' ? 1 : 0) : RANK.text,
    ordinal: line.ordinal,
    isSpaced: line.isSpaced,
    cells: [],
    header: null,
    parent: null,
    children: [],
    ...shape,
  };
}

export function blocksOfPage({ number, text }: NotePage): Block[] {
  const lines = linesOf(text);
  const blocks: Block[] = [];
  lines.forEach((line, at) => {
    const previous = blocks.at(-1);
    const next = lines[at + 1];
    if (RULE.test(line.text)) return;
    const cells = cellsOf(line);
    if (LEGEND.test(cells[0] ?? line.text)) {
      for (const cell of cells.length ? cells : [line.text]) {
        if (LEGEND.test(cell)) blocks.push(blockOf({ ...line, text: cell.replace(' ', ': ') }, number, {}));
      }
    } else if (cells.length) {
      const above = previous?.kind === 'row' && !line.isSpaced ? previous : null;
      const block = blockOf(line, number, { kind: 'row', cells, text: cells.filter(Boolean).join(' – '), rank: 99 });
      const namesColumns = cells.length > 2 || (next !== undefined && RULE.test(next.text));
      block.header = above ? above.header : namesColumns ? block : null;
      blocks.push(block);
    } else if (line.text.startsWith(': ') && previous) {
      previous.text += `: ${withoutMarkup(line.text.slice(2))}`;
    } else {
      const rank = headingRank(line, next, at === 0);
      blocks.push(blockOf(line, number, rank === null ? {} : { kind: 'heading', rank, ordinal: null }));
    }
  });
  return blocks.filter((block) => block.text !== '');
}

/** A paragraph holds the list below it only when it announces one. */
const canHold = ({ kind, text }: Block) =>
  kind !== 'row' && (kind !== 'text' || /[:：]$/.test(text) || looksLikeTitle(text));

/** An unmarked heading over a list reaches only to the empty line after that list. */
const leavesList = (block: Block, heading: Block | undefined) =>
  block.kind === 'text' &&
  block.isSpaced &&
  heading?.rank === RANK.plainHeading &&
  heading.children[0]?.kind === 'item';

/** Sets each block's parent and children. A heading that repeats, as on slides, carries on the earlier one. */
export function nest(blocks: readonly Block[]): Block[] {
  const open: Block[] = [];
  const nested: Block[] = [];
  for (const block of blocks) {
    const isUnderNumber = (top: Block) =>
      top.ordinal !== null && block.kind === 'item' && block.ordinal === null && top.rank === block.rank;
    const again = block.kind === 'heading' && open.find((top) => top.kind === 'heading' && top.text === block.text);
    if (again) {
      open.length = open.indexOf(again) + 1;
      continue;
    }
    for (let top = open.at(-1); top && !isUnderNumber(top) && top.rank >= block.rank; top = open.at(-1)) open.pop();
    if (leavesList(block, open.at(-1))) open.pop();
    block.parent = open.at(-1) ?? null;
    block.parent?.children.push(block);
    if (canHold(block) && open.length < 12) open.push(block);
    nested.push(block);
  }
  return nested;
}
