import { areaOf, clip, heightOf, wholeOf, widthOf, type Rect } from '../geometry';
import { combine, mapRect, readMatrix, type Engine, type Matrix, type View } from './engine';

/** A `box` is an upright rectangle, a `rule` a level or upright line, and a `shape` any other path. */
export type Drawing = Rect & { kind: 'image' | 'box' | 'rule' | 'shape' };

const [PATH, IMAGE, FORM] = [2, 3, 5];
const MOST_DRAWINGS = 3000;
const THIN = 3.1;
const ICON = 12;

export function readDrawings(engine: Engine, page: number, view: View): Drawing[] {
  const { call, out, float } = engine;
  const drawings: Drawing[] = [];

  function isRectangle(path: number): boolean {
    const count = call.FPDFPath_CountSegments(path);
    if (count < 4 || count > 6) return false;
    const corners = Array.from({ length: count }, (_, index) => {
      call.FPDFPathSegment_GetPoint(call.FPDFPath_GetPathSegment(path, index), out, out + 4);
      return [float(0).toFixed(1), float(1).toFixed(1)];
    });
    return [0, 1].every((axis) => new Set(corners.map((corner) => corner[axis])).size <= 2);
  }

  function placeOf(object: number, matrix: Matrix): Rect | null {
    if (!call.FPDFPageObj_GetBounds(object, out, out + 4, out + 8, out + 12)) return null;
    const rect = clip(mapRect(matrix, float(0), float(1), float(2), float(3)), wholeOf(view));
    return widthOf(rect) < 0 || heightOf(rect) < 0 ? null : rect;
  }

  function visit(object: number, matrix: Matrix) {
    const type = call.FPDFPageObj_GetType(object);
    if (drawings.length >= MOST_DRAWINGS) return;
    if (type === FORM) {
      call.FPDFPageObj_GetMatrix(object, out);
      const inner = combine(readMatrix(engine), matrix);
      const rect = placeOf(object, matrix);
      // A tiny group, such as a shaded bullet, is one thing however it is made.
      if (rect && widthOf(rect) < ICON && heightOf(rect) < ICON) return void drawings.push({ ...rect, kind: 'shape' });
      const count = call.FPDFFormObj_CountObjects(object);
      for (let index = 0; index < count; index++) visit(call.FPDFFormObj_GetObject(object, index), inner);
    } else if (type === PATH || type === IMAGE) {
      const rect = placeOf(object, matrix);
      if (!rect) return;
      const isThin = Math.min(widthOf(rect), heightOf(rect)) < THIN;
      const kind = isThin ? 'rule' : type === IMAGE ? 'image' : isRectangle(object) ? 'box' : 'shape';
      drawings.push({ ...rect, kind });
    }
  }

  const count = call.FPDFPage_CountObjects(page);
  for (let index = 0; index < count; index++) visit(call.FPDFPage_GetObject(page, index), view.matrix);
  return drawings;
}

/** Level lines, and the top and bottom edges of shaded cells. */
export function rulesOf(drawings: Drawing[], view: View): Rect[] {
  return drawings.flatMap(({ kind, ...rect }) => {
    if (widthOf(rect) < 15) return [];
    if (kind === 'rule') return [rect];
    if (kind !== 'box' || areaOf(rect) > areaOf(wholeOf(view)) / 5) return [];
    return [
      { ...rect, bottom: rect.top },
      { ...rect, top: rect.bottom },
    ];
  });
}
