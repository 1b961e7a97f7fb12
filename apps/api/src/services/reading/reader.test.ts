import { readFileSync } from 'node:fs';
import { crc32 } from 'node:zlib';
import { labelDrafts } from '@pilfer/shared/labels';
import { figureSchema, LIMITS } from '@pilfer/shared/schemas';
import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import { createReader, RefusedFile, type ReadOptions } from '.';
import {
  DIAGRAM_LABELS,
  diagramPage,
  drawText,
  labelledDiagram,
  passwordPdf,
  pdfOf,
  photoOf,
  scannedPdf,
  textPage,
  textPdf,
} from './testing';
import { picturePage, wrap } from './testing/fixtures';
import { onDesk, scrawl } from './testing/photos';

const reader = createReader();
afterAll(() => reader.close());

const filesOf = (...contents: Uint8Array[]) => contents.map((bytes) => ({ name: 'заметки.pdf', bytes }));
const read = (bytes: Uint8Array, options?: ReadOptions) => reader.read(filesOf(bytes), options);
const textOf = async (bytes: Uint8Array) => (await read(bytes)).pages.map((page) => page.text).join('\n');
async function refusalOf(...contents: Uint8Array[]) {
  const error = await reader.read(filesOf(...contents)).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(RefusedFile);
  return `${error.refusal.code}: ${error.refusal.message}`;
}

const ENZYMES =
  'Enzymes speed up chemical reactions without being used up, and each one acts on a single kind of molecule called its substrate.';
const HORMONES =
  'Hormones travel in the blood from the gland that makes them to distant organs, where they bind to receptors and change what cells do.';
const NOTES = `# Chemical control\n\n${ENZYMES}\n\n- Amylase digests starch\n- Lipase digests fats`;

describe('photos', () => {
  it('reads a bent, skewed page in shadow on a desk', async () => {
    const reading = await read(await onDesk(await photoOf(NOTES), 6));
    expect(reading).toMatchObject({ pages: [{ number: 1, text: NOTES }], figures: [], needsReview: false });
  });

  it.each([
    ['sideways, as WebP', (image) => image.rotate(270).webp()],
    ['upside down, as PNG', (image) => image.rotate(180).png()],
    ['turned by its EXIF data', (image) => image.rotate(270).withMetadata({ orientation: 6 }).jpeg()],
    ['in white on black', (image) => image.negate().jpeg()],
  ])('reads a page %s', async (_, save) => {
    expect(await textOf(await save(sharp(await photoOf(ENZYMES))).toBuffer())).toBe(ENZYMES);
  });

  it('reads two columns in turn', async () => {
    const content = [ENZYMES, HORMONES]
      .flatMap((text, side) => wrap(text, 36).map((line, at) => drawText(line, 60 + side * 220, 700 - at * 14)))
      .join('');
    expect(await textOf(await photoOf({ content }))).toBe(`${ENZYMES}\n\n${HORMONES}`);
  });

  it.each([
    'La fenêtre de la bibliothèque est fermée pour les élèves qui étudient le français à côté.',
    'Die Größe der Bevölkerung ist für die Städte und die Dörfer nicht von Bedeutung.',
  ])('keeps the accents of "%s"', async (text) => {
    expect(await textOf(await photoOf(text))).toBe(text);
  });

  it('reads an iPhone HEIC (report 9)', async () => {
    expect(await textOf(readFileSync(new URL('testing/notes.heic', import.meta.url)))).toBe(
      'Enzymes speed up chemical reactions.',
    );
  });

  it('keeps the order of several photos, and sends only the doubtful one to review with its image', async () => {
    const progress: number[][] = [];
    const files = filesOf(await photoOf(ENZYMES), await scrawl(`${ENZYMES} ${HORMONES}`), await photoOf(HORMONES));
    const { pages, pageImages, images, needsReview } = await reader.read(files, {
      onProgress: (...step) => progress.push(step),
    });
    expect(pages).toEqual([
      { number: 1, text: ENZYMES },
      { number: 2, text: expect.any(String), needsReview: true },
      { number: 3, text: HORMONES },
    ]);
    expect(needsReview).toBe(true);
    expect(pageImages.map(({ page }) => page)).toEqual([2]);
    const { key, ...size } = pageImages[0].image;
    expect(await sharp(images[key]).metadata()).toMatchObject(size);
    expect(progress).toEqual([0, 1, 2, 3].map((count) => [count, 3]));
  });
});

describe('scanned PDFs', () => {
  it('reads pixels only on the pages that have no text', async () => {
    const { pages } = await read(pdfOf([textPage(ENZYMES), await picturePage(await photoOf(HORMONES))]));
    expect(pages).toEqual([
      { number: 1, text: ENZYMES },
      { number: 2, text: HORMONES },
    ]);
  });

  it('reads a scan with a text layer once (report 3)', async () => {
    const text = `${ENZYMES}\n\n${HORMONES}`;
    const page = await picturePage(await photoOf(text));
    const reading = await read(pdfOf([{ ...page, content: `${page.content}3 Tr ${textPage(text).content}` }]));
    expect(reading).toMatchObject({ pages: [{ number: 1, text }], figures: [] });
  });

  it("is not misled by a scanner app's stamp", async () => {
    const page = await picturePage(await photoOf(HORMONES));
    expect(
      await textOf(pdfOf([{ ...page, content: page.content + drawText('Scanned with an app', 450, 20, 9) }])),
    ).toContain(HORMONES);
  });
});

describe('diagrams', () => {
  const inPdf = async () => {
    const page = await picturePage(await labelledDiagram(DIAGRAM_LABELS, ''), '440 0 0 320 70 350');
    return pdfOf([{ ...page, content: page.content + textPage('# The animal cell').content }]);
  };

  it.each([
    [
      'a photo taken sideways (report 10)',
      async () =>
        sharp(await labelledDiagram())
          .rotate(90)
          .toBuffer(),
    ],
    ['a drawing in a PDF', async () => pdfOf([diagramPage()])],
    ['a picture in a PDF', inPdf],
  ])('masks exactly the printed labels of %s (report 11)', async (_, make) => {
    const { figures, pages, images } = await read(await make());
    const { image, labels } = figureSchema.parse(figures[0]);
    expect(labels.map((label) => label.text).sort()).toEqual(DIAGRAM_LABELS.toSorted());
    expect(image.width).toBeGreaterThan(image.height);

    const drafts = labelDrafts(figures, pages);
    expect(drafts.map((draft) => draft.concept)).toEqual(['The animal cell', 'The animal cell']);
    const masks = drafts.flatMap((draft) => draft.payload.pins.map((pin) => pin.mask));
    const grey = await sharp(images[image.key]).toColourspace('b-w').raw().toBuffer();
    const darkIn = ({ x, y, width, height }) => {
      let count = 0;
      for (let row = Math.max(0, Math.round(y * image.height)); row < (y + height) * image.height; row++)
        for (let at = Math.max(0, Math.round(x * image.width)); at < Math.min(1, x + width) * image.width; at++)
          if (grey[row * image.width + at] < 128) count++;
      return count;
    };
    for (const mask of masks) {
      const around = { x: mask.x - 0.01, y: mask.y - 0.02, width: mask.width + 0.02, height: mask.height + 0.04 };
      expect(darkIn(mask)).toBeGreaterThan(300);
      // Only the tip of a leader line may show beside a mask.
      expect(darkIn(around) - darkIn(mask)).toBeLessThan(50);
    }
  });

  it('sees no diagram in a photo of a ruled table', async () => {
    const cells = DIAGRAM_LABELS.map(
      (label, at) =>
        `${95 + (at % 2) * 160} ${592 - (at >> 1) * 26} 160 26 re S ${drawText(label, 102 + (at % 2) * 160, 600 - (at >> 1) * 26, 13)}`,
    );
    const { figures, pages } = await read(await onDesk(await photoOf({ content: cells.join('') }), 2));
    expect(figures).toEqual([]);
    expect(pages[0].text).toContain('| Mitochondrion | Golgi apparatus |');
  });
});

describe('refusals', () => {
  const blank = () => sharp({ create: { width: 600, height: 800, channels: 3, background: 'white' } });

  it('gives each cause its own message (reports 4, 5 and 6)', async () => {
    const pdf = textPdf([ENZYMES]);
    const photo = await photoOf(ENZYMES);
    const giant = await blank().png().toBuffer();
    giant.writeUInt32BE(60_000, 16);
    giant.writeUInt32BE(60_000, 20);
    giant.writeUInt32BE(crc32(giant.subarray(12, 29)), 29);

    expect(await refusalOf(await passwordPdf())).toMatch(/^password: .*needs a password/);
    expect(await refusalOf(Buffer.alloc(0))).toMatch(/^unreadable: .*empty/);
    expect(await refusalOf(Buffer.from('<svg>Sign in to download</svg>'))).toMatch(/^unreadable: .*not really a PDF/);
    expect(await refusalOf(pdf.subarray(0, 60))).toMatch(/^unreadable: This PDF is damaged/);
    expect(await refusalOf(photo, photo.subarray(0, 200))).toMatch(/^unreadable: Page 2: This photo is damaged/);
    expect(await refusalOf(pdf, photo)).toMatch(/^unreadable: .*each PDF by itself/);
    expect(await refusalOf(textPdf(Array(53).fill('Notes')))).toMatch(/^too-many-pages: .*53 pages, 3 over/);
    expect(await refusalOf(...Array(51).fill(photo))).toMatch(/^too-many-pages: .*51 pages, 1 over/);
    expect(await refusalOf(Buffer.concat([pdf], LIMITS.fileBytes + 2 ** 20))).toMatch(/^too-large: .*21 MB, 1 MB over/);
    expect(await refusalOf(giant)).toMatch(/^too-large: .*60000 by 60000 pixels/);
    expect(await refusalOf(await blank().jpeg().toBuffer())).toMatch(/^no-text: .*Take the photo again/);
    expect(await refusalOf(pdfOf([await picturePage(await blank().jpeg().toBuffer())]))).toMatch(
      /^no-text: .*in this PDF/,
    );
  });

  it('takes exactly 50 pages and exactly 20 MB', async () => {
    const pdf = textPdf(
      Array.from(
        { length: 50 },
        (_, index) => `${ENZYMES}\n${HORMONES}\n${ENZYMES}\n${HORMONES}\nFact ${index * 3} is here.`,
      ),
    );
    expect((await read(Buffer.concat([pdf, Buffer.alloc(LIMITS.fileBytes - pdf.length, '\n')]))).pages).toHaveLength(
      50,
    );
  });
});

describe('workers', () => {
  it('reads a text PDF while a long scan runs, and stops the scan when told to', async () => {
    const stop = new AbortController();
    const scan = reader.read(filesOf(...Array(50).fill(await photoOf(NOTES))), { signal: stop.signal });
    const outcome = scan.then(
      () => 'finished',
      (error) => error.message,
    );
    expect(await textOf(textPdf([ENZYMES]))).toBe(ENZYMES);
    expect(await textOf(await scannedPdf([HORMONES]))).toBe(HORMONES);
    stop.abort(new Error('deleted'));
    expect(await outcome).toBe('deleted');
    expect(await textOf(await photoOf(ENZYMES))).toBe(ENZYMES);
  });

  it('refuses at the time limit, and reads nothing once closed', async () => {
    const hasty = createReader({ timeLimitMs: 1 });
    await expect(hasty.read(filesOf(textPdf([ENZYMES])))).rejects.toThrow(/took too long/);
    await hasty.close();
    await expect(hasty.read(filesOf(textPdf([ENZYMES])))).rejects.toThrow(/closed/);
  });
});
