import { bodySize, isSlide, UNREADABLE, type Run, type Sheet } from '../sheet';
import { shareOf } from '../statistics';
import { linesOf } from './bands';
import { levelsOf, prominenceOf } from './headings';
import { attachMarkers } from './markers';
import { withoutStackedFormulas } from './maths';
import { flowsOf } from './order';
import { paragraphsOf, pitchOf, type Paragraph } from './paragraphs';
import { titleRuns } from './slides';
import type { Table } from './tables';
import { joinerFor, markedText, plainText, type Joiner } from './wording';

export type Block =
  | { kind: 'heading'; text: string; level: number }
  | { kind: 'item'; text: string; marker: string; depth: number }
  /** `size` is in ems of the body text. A paragraph that `opensColumn` may be the rest of an earlier one. */
  | { kind: 'text'; text: string; size: number; opensColumn: boolean }
  | { kind: 'code' | 'table'; text: string };

export type PageBlocks = { sheet: Sheet; blocks: Block[] };

/** Finds the headings, paragraphs, lists and tables of every page, by what is usual in the whole document. */
export function blocksOf(sheets: Sheet[]): { pages: PageBlocks[]; join: Joiner } {
  const allRuns = sheets.flatMap((sheet) => sheet.runs);
  const join = joinerFor(allRuns.map((run) => run.text).join('\n'));
  const isTyped =
    shareOf(
      allRuns.filter((run) => /^(\p{L}+,? ){5}/u.test(run.text)),
      (run) => run.words.every((word) => word.mono),
    ) > 0.7;
  const typeset = bodySize(
    sheets.flatMap((sheet) => (sheet.measured ? [] : sheet.runs.filter((run) => isTyped || !run.words[0]?.mono))),
  );

  const ordered = sheets.map((sheet) => {
    const runs = attachMarkers(sheet.runs);
    const title = isSlide(sheet) ? titleRuns({ ...sheet, runs }) : [];
    const flows = flowsOf(
      runs.filter((run) => !title.includes(run)),
      sheet.rules,
    );
    return { sheet, title, flows, columns: flows.flatMap((flow) => ('lines' in flow ? [flow.lines] : [])) };
  });
  const pitch = pitchOf(ordered.flatMap(({ sheet, columns }) => (sheet.measured ? [] : columns)));

  const drafts = ordered.map(({ sheet, title, flows, columns }) => {
    const size = sheet.measured || isSlide(sheet) ? bodySize(columns.flat()) : typeset;
    const habits = { size, isTyped, pitch: sheet.measured ? pitchOf(columns) : pitch };
    const blocks = flows.flatMap((flow): Block[] => {
      if ('table' in flow) return [tableBlock(flow.table, join)];
      return columnBlocks(paragraphsOf(withoutStackedFormulas(flow.lines), habits, sheet), sheet, size, join);
    });
    return { sheet, title, blocks };
  });

  const levelOf = levelsOf(
    drafts.flatMap(({ blocks }) => blocks.flatMap((block) => (block.kind === 'heading' ? block.level : []))),
  );
  const pages = drafts.map(({ sheet, title, blocks }) => ({
    sheet,
    blocks: [
      ...(title.length ? [{ kind: 'heading' as const, text: plainText(linesOf(title), join), level: 1 }] : []),
      ...blocks.map((block) => (block.kind === 'heading' ? { ...block, level: levelOf(block.level) } : block)),
    ],
  }));
  return { pages, join };
}

/** A heading's level is still its prominence here. */
function columnBlocks(paragraphs: Paragraph[], sheet: Sheet, em: number, join: Joiner): Block[] {
  let indents: number[] = [];
  return paragraphs.map((paragraph, index): Block => {
    const { lines, marker } = paragraph;
    if (paragraph.isCode) return { kind: 'code', text: lines.map((line) => line.text).join('\n') };
    const level = prominenceOf(paragraph, paragraphs[index + 1], sheet, em);
    const { left, size } = lines[0];
    if (level !== null || !marker) indents = indents.filter((indent) => level === null && indent < left - size * 0.6);
    if (level !== null) return { kind: 'heading', text: plainText(lines, join), level };
    if (!marker) return { kind: 'text', text: markedText(lines, join), size: size / em, opensColumn: index === 0 };
    indents = [...indents.filter((indent) => indent < left - size * 0.6), left];
    return {
      kind: 'item',
      text: markedText(lines, join, marker.length),
      marker: marker.markdown,
      depth: indents.length - 1,
    };
  });
}

function tableBlock(table: Table, join: Joiner): Block {
  if (table.flat(2).every((run) => run.words.every((word) => word.mono)))
    return {
      kind: 'code',
      text: linesOf(table.flat(2))
        .map((line) => line.text)
        .join('\n'),
    };
  const cell = (lines: Run[]) => {
    const text = plainText(lines, join).replaceAll('|', '\\|');
    return text.includes(UNREADABLE) ? '' : text;
  };
  const [header = [], ...rows] = table.map((row) => row.map(cell));
  return {
    kind: 'table',
    text: [header, header.map(() => '---'), ...rows].map((row) => `| ${row.join(' | ')} |`).join('\n'),
  };
}
