import { mean } from '@pilfer/shared/basics';
import { LIMITS, type Figure } from '@pilfer/shared/schemas';
import type { FigureRequest, ScanRequest } from '../pdf/document';
import { renderPage, type Raster } from '../pdf/render';
import { runOf, type Sheet } from '../sheet';
import { decodePhoto, imageOf, rasterOf } from './decode';
import { recognise } from './tesseract';

export type StoredImage = { bytes: Uint8Array; width: number; height: number };
export type FoundFigure = Omit<Figure, 'image'> & { image: StoredImage };
/** `image` is there when the page needs review. */
export type ScannedPage = { sheet: Sheet; figures: FoundFigure[]; image?: StoredImage };

async function scan(raster: Raster, number: number): Promise<ScannedPage> {
  const lines = await recognise(await rasterOf(imageOf(raster).removeAlpha().greyscale()), 'eng', 'page');
  const runs = lines.map((line) =>
    runOf(
      line.words.map(({ text, bbox }) => ({
        text,
        left: bbox.x0,
        right: bbox.x1,
        top: bbox.y0,
        bottom: bbox.y1,
        size: line.rowAttributes.rowHeight,
        baseline: line.baseline.y0,
        bold: false,
        mono: false,
      })),
    ),
  );
  const needsReview = lines.length > 0 && mean(lines.map((line) => line.confidence)) < 65;
  const { width, height } = raster;
  const sheet = { number, width, height, runs, rules: [], labels: [], measured: true, needsReview };
  return {
    sheet,
    figures: [],
    image: needsReview ? { bytes: await imageOf(raster).jpeg().toBuffer(), width, height } : undefined,
  };
}

export async function readPhoto({ bytes, page }: { bytes: Uint8Array; page: number }): Promise<ScannedPage> {
  return scan(await decodePhoto(bytes, LIMITS.imageEdge), page);
}

export async function readPdfScan({ bytes, page }: ScanRequest & { bytes: Uint8Array }): Promise<ScannedPage> {
  return scan(await renderPage(bytes, { page }, LIMITS.imageEdge), page);
}

export async function readPdfFigure(_request: FigureRequest & { bytes: Uint8Array }): Promise<FoundFigure[]> {
  return [];
}
