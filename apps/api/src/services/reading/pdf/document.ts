import { sum } from '@pilfer/shared/basics';
import { LIMITS, type NotePage } from '@pilfer/shared/schemas';
import { areaOf, wholeOf } from '../geometry';
import { composePages } from '../layout/compose';
import { withoutFurniture } from '../layout/furniture';
import { collapseSteps } from '../layout/slides';
import { refusals } from '../refusal';
import { UNREADABLE, type Sheet } from '../sheet';
import { shareOf } from '../statistics';
import { rulesOf } from './drawings';
import { withDocument, withPage, type Engine } from './engine';
import { separateFigures, type FigureRequest, type PdfPage } from './figures';
import { mendLigatures } from './ligatures';
import { splitAtRules, withDrawnBullets } from './marks';

import { readContent } from './words';

/** An `illustration` is a picture among slides of text: it is worth reading, but not worth a review. */
export type ScanRequest = { page: number; illustration: boolean };
export type PdfText = { pageCount: number; pages: NotePage[]; scans: ScanRequest[]; figures: FigureRequest[] };

/** Reads the text layer, and says what must be read from pixels. Pages in `scanned` replace their text layer. */
export async function readPdfText(bytes: Uint8Array, scanned: Sheet[] = []): Promise<PdfText> {
  const pages = await withDocument(bytes, readPages);
  const pictured = pages.filter(needsScan);
  const isDeck = pictured.length <= pages.length / 2 && shareOf(pages, ({ sheet }) => sheet.width > sheet.height) > 0.5;
  const read = pages.map(({ sheet }) => scanned.find((scan) => scan.number === sheet.number) ?? sheet);
  const kept = collapseSteps(withoutFurniture(mendLigatures(read)));
  const { sheets, figures } = separateFigures(
    kept.map((sheet) => ({ drawings: [], turns: 0, ...pages[sheet.number - 1], sheet })),
  );
  return {
    pageCount: pages.length,
    pages: composePages(sheets),
    scans: pictured.map(({ sheet }) => ({ page: sheet.number, illustration: isDeck })),
    figures,
  };
}

function readPages(engine: Engine, document: number): PdfPage[] {
  const pageCount = engine.call.FPDF_GetPageCount(document);
  if (pageCount < 1) throw refusals.damagedPdf();
  if (pageCount > LIMITS.pages) throw refusals.tooManyPages(pageCount);
  return Array.from({ length: pageCount }, (_, index) =>
    withPage(engine, document, index + 1, (page) => {
      const { runs: bare, drawings, view } = readContent(engine, page);
      const runs = withDrawnBullets(splitAtRules(bare, drawings), drawings);
      const { width, height, turns } = view;
      const rules = rulesOf(drawings, view);
      const sheet = { number: index + 1, width, height, runs, rules, labels: [], measured: false, needsReview: false };
      return { sheet, drawings, turns };
    }),
  );
}

function needsScan({ sheet, drawings }: PdfPage): boolean {
  const words = sum(sheet.runs.map((run) => run.words.length));
  const spoiled = sheet.runs.flatMap((run) =>
    run.text.includes(UNREADABLE) ? run.words.filter((word) => word.text.includes(UNREADABLE)) : [],
  );
  if (spoiled.length > words * 0.4) return true;
  const pictured = sum(drawings.filter(({ kind }) => kind === 'image').map(areaOf)) / areaOf(wholeOf(sheet));
  if (!words) return pictured > 0.03 || drawings.some(({ kind }) => kind === 'shape');
  // Scanner apps and libraries stamp a line of real text on a picture of a page.
  return pictured > 0.6 && words < 25 && sheet.runs.every((run) => run.size < sheet.height / 35);
}
