import { LIMITS, type Figure } from '@pilfer/shared/schemas';
import { separateDiagrams, type Diagram } from '../diagrams/find';
import { boxWithin, heightOf, wholeOf, widthOf, type Rect } from '../geometry';
import type { FigureRequest } from '../pdf/figures';
import type { ScanRequest } from '../pdf/document';
import { renderPage, type Raster } from '../pdf/render';
import type { Sheet } from '../sheet';
import { decodePhoto, imageOf, rasterOf } from './decode';
import { levelled } from './level';
import { scanImage, type Expected } from './scan';
import { turned } from './upright';

export type StoredImage = { bytes: Uint8Array; width: number; height: number };
export type FoundFigure = Omit<Figure, 'image'> & { image: StoredImage };
/** `image` is there when the page needs review. */
export type ScannedPage = { sheet: Sheet; figures: FoundFigure[]; image?: StoredImage };
type From<Request> = Request & { bytes: Uint8Array };

/** Long edges in pixels. An A4 page at 2400 has about 200 dots to the inch. */
const PAGE_EDGE = 2400;
const FIGURE_EDGE = 1600;

export async function readPhoto({ bytes, page }: From<{ page: number }>): Promise<ScannedPage> {
  return readRaster(await decodePhoto(bytes, PAGE_EDGE), page, 'page');
}

export async function readPdfScan({ bytes, page, illustration }: From<ScanRequest>): Promise<ScannedPage> {
  const scanned = await readRaster(
    await renderPage(bytes, { page }, illustration ? FIGURE_EDGE : PAGE_EDGE),
    page,
    illustration ? 'picture' : 'page',
  );
  if (!illustration || !scanned.sheet.needsReview) return scanned;
  return { sheet: { ...scanned.sheet, runs: [], labels: [], callouts: [], needsReview: false }, figures: [] };
}

/** Draws a diagram whose labels are known, or looks for labels in a picture. */
export async function readPdfFigure({ bytes, labels, ...part }: From<FigureRequest>): Promise<FoundFigure[]> {
  const raster = await renderPage(bytes, part, FIGURE_EDGE);
  if (!labels) return hasPlainGround(raster) ? (await readRaster(raster, part.page, 'figure')).figures : [];
  return [figureOf(part.page, { frame: part.frame, labels }, await store(raster, wholeOf(raster), FIGURE_EDGE))];
}

async function readRaster(source: Raster, number: number, expected: Expected): Promise<ScannedPage> {
  // The letters of a small image are too few pixels high to be told apart.
  const zoom = Math.min(3, Math.max(1, FIGURE_EDGE / Math.max(source.width, source.height)));
  const colour = zoom > 1 ? await rasterOf(imageOf(source).resize(Math.round(source.width * zoom))) : source;
  const scan = await scanImage(await rasterOf(imageOf(colour).removeAlpha().toColourspace('b-w')), expected);
  const { width, height, runs, drawings } = scan;
  const needsReview = scan.verdict === 'doubtful';
  const rules = drawings.filter((drawing) => drawing.kind === 'rule' && widthOf(drawing) > heightOf(drawing));
  const whole = { number, width, height, runs, rules, labels: [], measured: true, needsReview };
  const separated = needsReview ? null : separateDiagrams(whole, drawings);
  const { sheet, diagrams } = separated?.diagrams.length ? separated : { sheet: whole, diagrams: [] };

  const upright = needsReview || diagrams.length ? await turned(colour, scan.angle) : colour;
  const figures = diagrams.map(async (diagram) =>
    figureOf(number, diagram, await store(upright, diagram.frame, FIGURE_EDGE)),
  );
  return {
    sheet: { ...sheet, runs: levelled(sheet.runs, scan.lines, width) },
    figures: await Promise.all(figures),
    image: needsReview ? await store(upright, wholeOf(upright), LIMITS.imageEdge) : undefined,
  };
}

/** Diagrams are drawn on one colour, and photographs are not. */
function hasPlainGround({ data, channels }: Raster): boolean {
  const counts = new Uint32Array(32);
  let total = 0;
  for (let at = 1; at < data.length; at += channels * 37, total++)
    counts[(data[at] ?? 0) >> 3] = (counts[(data[at] ?? 0) >> 3] ?? 0) + 1;
  return Math.max(...counts) > total * 0.3;
}

const figureOf = (page: number, { frame, labels }: Diagram, image: StoredImage): FoundFigure => ({
  page,
  image,
  labels: labels.map((label) => ({ text: label.text, box: boxWithin(label, frame) })),
});

async function store(raster: Raster, frame: Rect, edge: number): Promise<StoredImage> {
  const { data, info } = await imageOf(raster)
    .extract({
      left: Math.floor(frame.left),
      top: Math.floor(frame.top),
      width: Math.floor(widthOf(frame)),
      height: Math.floor(heightOf(frame)),
    })
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 82 })
    .toBuffer({ resolveWithObject: true });
  return { bytes: data, width: info.width, height: info.height };
}
