import { groupBy } from '@pilfer/shared/basics';
import { separateDiagrams, type Label } from '../diagrams/find';
import { areaOf, heightOf, shareInside, wholeOf, widthOf, type Rect } from '../geometry';
import type { Sheet } from '../sheet';
import type { Drawing } from './drawings';
import type { PagePart } from './render';

/** Without `labels` it is a picture, whose labels, if it has any, are in its pixels. */
export type FigureRequest = PagePart & { frame: Rect; labels?: Label[] };
export type PdfPage = { sheet: Sheet; drawings: Drawing[]; turns: number };

/** One run of questions uses only a few figures, and each picture takes about as long to read as 50 pages of text. */
const MOST_DIAGRAMS = 12;
const MOST_PICTURES = 9;

const placeOf = (drawing: Drawing) => [drawing.left, drawing.top, drawing.right, drawing.bottom].map(Math.round).join();

/** Takes the diagrams' words out of the pages, and lists what is worth drawing or reading as a figure. */
export function separateFigures(pages: PdfPage[]): { sheets: Sheet[]; figures: FigureRequest[] } {
  const uses = groupBy(
    pages.flatMap(({ drawings }) => [...new Set(drawings.map(placeOf))]),
    (place) => place,
  );
  const isTemplate = (drawing: Drawing) => (uses.get(placeOf(drawing))?.length ?? 0) > Math.max(3, pages.length * 0.4);
  const drawn: FigureRequest[] = [];
  const pictures: FigureRequest[] = [];

  const sheets = pages.map(({ sheet: whole, drawings, turns }) => {
    if (whole.measured) return whole;
    const page = whole.number;
    const shareOfPage = (rect: Rect) => areaOf(rect) / areaOf(wholeOf(whole));
    const own = drawings.filter(
      (drawing) =>
        shareOfPage(drawing) < 0.85 &&
        (!isTemplate(drawing) || (drawing.kind === 'image' && shareOfPage(drawing) > 0.15)),
    );
    const { sheet, diagrams } = separateDiagrams(whole, own);
    drawn.push(...diagrams.map((diagram) => ({ page, turns, ...diagram })));
    for (const { kind, ...frame } of own) {
      const isSizeable = kind === 'image' && shareOfPage(frame) > 0.07 && widthOf(frame) < heightOf(frame) * 4;
      const isCovered = () =>
        diagrams.some((diagram) => shareInside(frame, diagram.frame) > 0.5) ||
        whole.runs.filter((run) => shareInside(run, frame) > 0.5).length > 2;
      if (isSizeable && whole.runs.length && !isCovered()) pictures.push({ page, turns, frame });
    }
    return sheet;
  });
  return { sheets, figures: [...spreadOut(drawn, MOST_DIAGRAMS), ...spreadOut(pictures, MOST_PICTURES)] };
}

const spreadOut = <Item>(items: Item[], most: number): Item[] =>
  items.filter(
    (_, index) => Math.floor((index * most) / items.length) !== Math.floor(((index - 1) * most) / items.length),
  );
