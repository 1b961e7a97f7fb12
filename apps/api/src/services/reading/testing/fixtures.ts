import sharp from 'sharp';
import { withDocument } from '../pdf/engine';
import { renderPage } from '../pdf/render';
import { A4, drawText, pdfOf, type PageSpec } from './pdf-writer';

export function wrap(text: string, characters: number): string[] {
  return text.match(new RegExp(`\\S.{0,${characters - 1}}(?=\\s|$)|\\S+`, 'g')) ?? [];
}

/** Sets Latin-1 text on an A4 page. Each line is a paragraph, a `#` heading or a `- ` item. Long text shrinks to fit. */
export function textPage(text: string, size = 11): PageSpec {
  let y = 770;
  let content = '';
  for (const paragraph of text.split('\n').filter((line) => line.trim())) {
    const [, mark = '', words = ''] = /^(#+ |- )?(.*)/.exec(paragraph) ?? [];
    const isHeading = mark.startsWith('#');
    const height = isHeading ? size * (mark === '# ' ? 1.7 : 1.3) : size;
    if (isHeading) y -= size;
    if (mark === '- ') content += drawText('•', 60, y, size);
    for (const line of wrap(words, Math.floor(900 / height))) {
      content += drawText(line, mark === '- ' ? 74 : 60, y, height, isHeading ? 'bold' : 'plain');
      y -= height * 1.3;
    }
    y -= size * 0.7;
  }
  return y < 60 ? textPage(text, size * 0.9) : { content };
}

/** A PDF with a text layer, one page for each text. */
export const textPdf = (pages: string[]): Buffer => pdfOf(pages.map((text) => textPage(text)));

export function passwordPdf(): Promise<Buffer> {
  return withDocument(textPdf(['These notes are private.']), ({ call, wrapped }, document) => {
    wrapped.EPDF_SetEncryption(document, 'student', 'owner', 0);
    const writer = call.PDFiumExt_OpenFileWriter();
    call.PDFiumExt_SaveAsCopy(document, writer);
    const size = call.PDFiumExt_GetFileWriterSize(writer);
    const data = call.malloc(size);
    call.PDFiumExt_GetFileWriterData(writer, data, size);
    const bytes = Buffer.from(call.memory.buffer.slice(data, data + size));
    call.free(data);
    call.PDFiumExt_CloseFileWriter(writer);
    return bytes;
  });
}

/** A clean JPEG of a page of text, or of any page. */
export async function photoOf(page: string | PageSpec, edge = 2048): Promise<Buffer> {
  const { data, ...raw } = await renderPage(
    pdfOf([typeof page === 'string' ? textPage(page) : page]),
    { page: 1 },
    edge,
  );
  return sharp(data, { raw }).removeAlpha().jpeg({ quality: 85 }).toBuffer();
}

/** A page that shows a JPEG and has no text layer. */
export async function picturePage(bytes: Uint8Array, place = `${A4[0]} 0 0 ${A4[1]} 0 0`): Promise<PageSpec> {
  const { width, height } = await sharp(bytes).metadata();
  return { content: `q ${place} cm /Photo Do Q\n`, jpeg: { bytes, width, height } };
}

/** A PDF of pictures of the texts. */
export async function scannedPdf(pages: string[]): Promise<Buffer> {
  return pdfOf(await Promise.all(pages.map(async (text) => picturePage(await photoOf(text)))));
}

export const DIAGRAM_LABELS = ['Nucleus', 'Cell membrane', 'Mitochondrion', 'Golgi apparatus', 'Ribosome', 'Cytoplasm'];

/** A drawing of a cell with up to eight labels on leader lines. A label may hold a line break. */
export function diagramPage(labels = DIAGRAM_LABELS, title = 'The animal cell'): PageSpec {
  const oval = (x: number, y: number, a: number, b: number, colour: string) =>
    `${colour} rg ${x - a} ${y} m ${x - a} ${y + b} ${x + a} ${y + b} ${x + a} ${y} c ${x + a} ${y - b} ${x - a} ${y - b} ${x - a} ${y} c B 0 g\n`;
  const parts = labels.map((label, index) => {
    const y = 340 - Math.floor(index / 2) * 85;
    const [textX, from, to] = index % 2 ? [510, 502, 365] : [20, 28 + (label.split('\n')[0]?.length ?? 0) * 8.6, 295];
    const lines = label.split('\n').map((line, at) => drawText(line, textX, y - 5 - at * 19, 16));
    const partY = 230 + (y - 230) * 0.7;
    return `${oval(to, partY, 22, 18, '0.9 0.5 0.4')}${from} ${y} m ${to} ${partY} l S\n${lines.join('')}`;
  });
  return {
    size: [660, 480],
    content: `${drawText(title, 20, 435, 26, 'bold')}1.2 w ${oval(330, 225, 125, 220, '0.8 0.92 0.8')}${parts.join('')}`,
  };
}

/** A JPEG of `diagramPage`. */
export const labelledDiagram = (labels?: string[], title?: string): Promise<Buffer> =>
  photoOf(diagramPage(labels, title), 1400);
