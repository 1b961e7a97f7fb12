import { describe, expect, it } from 'vitest';
import { DIAGRAM_LABELS, diagramPage, drawText, pdfOf, textPage, textPdf, type PageSpec } from '../testing';
import { wrap } from '../testing/fixtures';
import { readPdfText } from './document';

const read = (...pages: PageSpec[]) => readPdfText(pdfOf(pages));
const textOf = async (...pages: PageSpec[]) => (await read(...pages)).pages.map((page) => page.text).join('\n\n');
const column = (lines: string[], x = 60, y = 700, font: 'plain' | 'mapped' = 'plain') =>
  lines.map((line, index) => drawText(line, x, y - index * 14, 11, font)).join('');
const slide = (title: string, items: string[], more = ''): PageSpec => ({
  size: [720, 405],
  content:
    items.map((item, index) => drawText(`• ${item}`, 50, 280 - index * 36, 20)).join('') +
    drawText(title, 40, 350, 32) +
    more,
});

const RIVERS =
  'Rivers wear down the land in their upper course, where the water runs fast over bare rock and carries stones that grind the bed into a deep and narrow valley.';
const DELTAS =
  'Deltas form where a slow river meets a calm sea and drops its silt faster than the tides can take it away, so that new land grows out from the coast.';

describe('structure', () => {
  it('gives back the headings, paragraphs and lists that were set', async () => {
    const notes = ['# Rivers', RIVERS, '## Landforms', `- ${DELTAS}\n- Meanders`, 'That is all.'].join('\n\n');
    expect(await textOf(textPage(notes))).toBe(notes);
  });

  it('reads down one column and then the next, whichever was drawn first', async () => {
    const content = column(wrap(DELTAS, 40), 310) + column(wrap(RIVERS, 40), 60);
    expect(await textOf({ content })).toBe(`${RIVERS}\n\n${DELTAS}`);
  });

  it('keeps each fact of a table in its row, under its heading and apart from the list (report 2)', async () => {
    const rows = [
      ['Rock', 'Origin', 'Example'],
      ['Igneous', 'Cooled from', 'Basalt'],
      ['', 'molten magma', ''],
      ['Sedimentary', 'Pressed layers', 'Chalk'],
    ];
    const table = rows.flatMap((row, y) => row.map((cell, x) => drawText(cell, 60 + x * 130, 700 - y * 14))).join('');
    const list =
      drawText('Weathering', 60, 610, 11, 'bold') +
      column(['• Frost', '• Roots'], 60, 590) +
      drawText('• Mostly trees', 80, 562);
    expect(await textOf({ content: table + list })).toBe(
      [
        '| Rock | Origin | Example |\n| --- | --- | --- |\n| Igneous | Cooled from molten magma | Basalt |\n| Sedimentary | Pressed layers | Chalk |',
        '# Weathering',
        '- Frost\n- Roots\n  - Mostly trees',
      ].join('\n\n'),
    );
  });

  it('marks bold terms, numbers steps and fences code', async () => {
    const content =
      drawText('Osmosis:', 60, 700, 11, 'bold') +
      drawText('the movement of water', 114, 700) +
      ['Cut the potato', 'Weigh it']
        .map((step, at) => drawText(`${at + 1})`, 60, 670 - at * 14) + drawText(step, 85, 670 - at * 14))
        .join('') +
      drawText('mass = weigh(chip)', 60, 620, 11, 'mono');
    expect(await textOf({ content })).toBe(
      '**Osmosis**: the movement of water\n\n1. Cut the potato\n2. Weigh it\n\n```\nmass = weigh(chip)\n```',
    );
  });

  it('reads a page whose text is set sideways', async () => {
    expect(await textOf({ ...textPage(RIVERS), rotate: 90 })).toBe(RIVERS);
  });
});

describe('line and page breaks', () => {
  it('spaces the words around a break, and drops only the hyphens that the break made (report 7)', async () => {
    const lines = [
      'The cell membrane is a thin and flexible',
      'barrier that controls all of the trans-',
      'port into the cell, and it is a very well-',
      'studied structure.',
    ];
    expect(await textOf({ content: column(lines) })).toBe(
      'The cell membrane is a thin and flexible barrier that controls all of the transport into the cell, and it is a very well-studied structure.',
    );
  });

  it('puts no spaces into Chinese (report 8)', async () => {
    const unicode = Object.fromEntries(
      [...'网络层负责分组转发。'].map((character, index) => ['abcdeghknp'[index], character]),
    );
    const spaced = [...'abcdeabcdeabcde']
      .map((code, index) => drawText(code, 60 + index * 10, 700, 11, 'mapped'))
      .join('');
    expect(await textOf({ content: spaced + drawText('ghknp', 60, 686, 11, 'mapped'), unicode })).toBe(
      `${'网络层负责'.repeat(3)}分组转发。`,
    );
  });

  it('drops headers and page numbers from 35 pages of bullets (report 1)', async () => {
    const facts = Array.from(
      { length: 35 },
      (_, index) => `- Fact ${index * 7} is worth knowing\n- So is fact ${index * 7 + 1}`,
    );
    const { pages } = await read(
      ...facts.map((text, index) => ({
        content:
          drawText('GEOG 101 Lecture notes', 60, 810, 9) +
          `1 0 0 1 0 -100 cm ${textPage(text).content} 1 0 0 1 0 100 cm ` +
          drawText(`Page ${index + 1} of 35`, 270, 30, 9),
      })),
    );
    expect(pages).toEqual(facts.map((text, index) => ({ number: index + 1, text })));
  });

  it('keeps the numbered headings at the top of each page', async () => {
    const { pages } = await readPdfText(
      textPdf([1, 2, 3].map((number) => `# Question ${number}\n${RIVERS.slice(number * 7)}`)),
    );
    expect(pages.map((page) => page.text.split('\n')[0])).toEqual(['# Question 1', '# Question 2', '# Question 3']);
  });

  it('finishes a sentence on the page where it began', async () => {
    const lines = wrap(RIVERS, 50);
    const { pages } = await read(
      { content: column(lines.slice(0, 2)) },
      { content: column(wrap(`${lines.slice(2).join(' ')} ${DELTAS}`, 50)) },
    );
    expect(pages.map((page) => page.text)).toEqual([RIVERS, DELTAS]);
  });
});

describe('slides', () => {
  it('keeps the last step of a slide, with its title first and its page number', async () => {
    const items = ['Erosion', 'Transport', 'Deposition'];
    const { pages } = await read(
      ...[1, 2, 3].map((count) => slide('Rivers', items.slice(0, count))),
      slide('Coasts', ['Waves']),
    );
    expect(pages).toEqual([
      { number: 3, text: '# Rivers\n\n- Erosion\n- Transport\n- Deposition' },
      { number: 4, text: '# Coasts\n\n- Waves' },
    ]);
  });

  it('leaves out text that is off the page or cropped away', async () => {
    const hidden = `${drawText('Not yet revealed', 2000, 2000, 20)}q 400 50 100 50 re W n ${drawText('Cropped off', 50, 150, 20)}Q\n`;
    expect(await textOf(slide('Coasts', ['Waves'], hidden))).toBe('# Coasts\n\n- Waves');
  });
});

describe('damaged text', () => {
  it('mends ligatures that were exported as digits, and leaves real digits', async () => {
    const content = column(['The vaccina6on of a suscep6ble popula6on takes 6me: 6 weeks for H5N6.']);
    expect(await textOf({ content })).toBe('The vaccination of a susceptible population takes time: 6 weeks for H5N6.');
    expect(await textOf({ content: column(['Use word2vec or log2fold with myVariable.']) })).toBe(
      'Use word2vec or log2fold with myVariable.',
    );
  });

  it('leaves out a sentence with an unreadable character, NUL included', async () => {
    const content = column(['Heat flows downhill. Its rate is @ times # here. Work does not.'], 60, 700, 'mapped');
    expect(await textOf({ content, unicode: { '@': '\ue123', '#': '\0' } })).toBe(
      'Heat flows downhill. Work does not.',
    );
  });

  it('writes powers and indices, and leaves out a stacked fraction', async () => {
    const water =
      drawText('Water is H', 60, 700) +
      drawText('2', 111, 697, 7) +
      drawText('O and covers 10', 115, 700) +
      drawText('8', 195, 704, 7);
    const fraction = drawText('v =', 200, 640) + drawText('dx', 222, 648) + drawText('dt', 222, 632);
    expect(await textOf({ content: water + fraction })).toBe('Water is H₂O and covers 10⁸');
  });
});

describe('figures', () => {
  it('finds the labels of a drawing and keeps them out of the prose', async () => {
    const { figures, pages } = await read(
      diagramPage(['Nucleus', 'Rough endoplasmic\nreticulum', 'Ribosome', 'Cytoplasm']),
    );
    const labels = ['Nucleus', 'Rough endoplasmic reticulum', 'Ribosome', 'Cytoplasm'];
    expect(figures.map((figure) => figure.labels?.map((label) => label.text))).toEqual([labels]);
    expect(pages[0]?.text).toBe(`# The animal cell\n\n\`\`\`\n${labels.join('\n')}\n\`\`\``);
  });

  it('sees no diagram in prose, in a ruled table or in bullets beside an ornament', async () => {
    const grid = DIAGRAM_LABELS.map(
      (label, at) =>
        `${55 + (at % 2) * 120} ${695 - (at >> 1) * 20} 120 20 re S ${drawText(label, 60 + (at % 2) * 120, 700 - (at >> 1) * 20)}`,
    );
    const ornament = '200 200 m 250 330 300 330 330 200 c f 210 150 m 250 230 300 230 330 150 c f ';
    const { figures } = await read(
      textPage(RIVERS),
      { content: grid.join('') },
      slide('Cells', DIAGRAM_LABELS, ornament),
    );
    expect(figures).toEqual([]);
  });
});
