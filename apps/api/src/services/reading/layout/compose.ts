import type { NotePage } from '@pilfer/shared/schemas';
import { isSlide, type Sheet } from '../sheet';
import { blocksOf, type Block, type PageBlocks } from './blocks';
import { withoutGarble } from './maths';
import { SENTENCE_END, STARTS_LOW } from './paragraphs';
import type { Joiner } from './wording';

/** Writes each page as light Markdown. */
export function composePages(sheets: Sheet[]): NotePage[] {
  const { pages, join } = blocksOf(sheets);
  joinAcrossBreaks(pages, join);
  return pages
    .map(({ sheet, blocks }, index) => {
      const labels: Block[] = sheet.labels.length ? [{ kind: 'code', text: sheet.labels.join('\n') }] : [];
      const callouts = (sheet.callouts ?? []).map((text): Block => ({ kind: 'item', text, marker: '- ', depth: 0 }));
      const text = markdownOf([...withoutRepeats({ sheet, blocks }, pages[index - 1]), ...callouts, ...labels]);
      return { number: sheet.number, text, ...(sheet.needsReview && { needsReview: true }) };
    })
    .filter((page) => page.text || page.needsReview);
}

/** Finishes a sentence that a column or page break cut, on the page where it began. */
function joinAcrossBreaks(pages: PageBlocks[], join: Joiner): void {
  let open: { block: Block; sheet: Sheet } | null = null;
  for (const { sheet, blocks } of pages) {
    if (isSlide(sheet) || sheet.needsReview || open?.sheet.needsReview) open = null;
    for (const block of blocks) {
      if (isFloating(block, sheet)) continue;
      if (
        open &&
        block.kind === 'text' &&
        STARTS_LOW.test(block.text) &&
        (block.opensColumn || open.sheet !== sheet || isFloating(blocks[blocks.indexOf(block) - 1] ?? block, sheet))
      ) {
        const cut = open.sheet === sheet ? -1 : block.text.search(/(?<=[.!?]) \p{Lu}|(?<=。)/u);
        open.block.text = join(open.block.text, cut < 0 ? block.text : block.text.slice(0, cut));
        block.text = cut < 0 ? '' : block.text.slice(cut).trim();
        if (!block.text && isUnfinished(open.block)) continue;
      }
      open = !isSlide(sheet) && isUnfinished(block) ? { block, sheet } : null;
    }
  }
}

/** Tables, captions and footnotes may stand between the two halves of a sentence. */
const isFloating = (block: Block, { measured }: Sheet) =>
  block.kind === 'table' ||
  (block.kind === 'text' &&
    ((block.size < 0.93 && !measured) || /^\**(Fig(ure)?|Table)\.? \d+\**[.:]/.test(block.text)));

const isUnfinished = ({ kind, text }: Block) =>
  (kind === 'text' || kind === 'item') && text.length > 30 && !SENTENCE_END.test(text.slice(-12));

/** A slide whose steps replace part of it says the rest only once. */
function withoutRepeats({ sheet, blocks }: PageBlocks, before: PageBlocks | undefined): Block[] {
  const [title, ...body] = blocks;
  if (!isSlide(sheet) || title?.kind !== 'heading' || before?.blocks[0]?.text !== title.text) return blocks;
  const said = new Set(before.blocks.map((block) => block.text));
  const depthOf = (block: Block | undefined) => (block?.kind === 'item' ? block.depth : -1);
  const leadsToNews = (index: number) => {
    const end = body.findIndex((other, at) => at > index && depthOf(other) <= depthOf(body[index]));
    return body.slice(index, end < 0 ? undefined : end).some((block) => !said.has(block.text));
  };
  const fresh = body.filter((_, index) => leadsToNews(index));
  return fresh.length ? [title, ...fresh] : [];
}

function markdownOf(blocks: Block[]): string {
  let markdown = '';
  let before: Block | undefined;
  for (const block of blocks) {
    const text =
      block.kind === 'code' || block.kind === 'table'
        ? block.text
        : block.kind === 'item' && block.text.length < 12
          ? block.text.replace(/.*\ufffd.*/, '')
          : withoutGarble(block.text);
    if (!text) continue;
    if (before) markdown += before.kind === 'item' && block.kind === 'item' ? '\n' : '\n\n';
    markdown += written(block, text);
    before = block;
  }
  return markdown;
}

function written(block: Block, text: string): string {
  if (block.kind === 'heading') return `${'#'.repeat(block.level)} ${text}`;
  if (block.kind === 'item') return `${'  '.repeat(block.depth)}${block.marker}${text}`;
  if (block.kind === 'code') return `\`\`\`\n${text.replace(/```|\ufffd/g, '')}\n\`\`\``;
  return text.replace(/^(#+ |```)/, '\\$1');
}
