import { areaOf, boundsOf, clip, heightOf, wholeOf, widthOf, type Rect } from '../geometry';
import { combine, mapRect, readMatrix, type Engine, type Matrix, type View } from './engine';

/** A `box` is an upright rectangle, a `rule` a level or upright line, and a `shape` any other path. */
export type Drawing = Rect & { kind: 'image' | 'box' | 'rule' | 'shape' };

/** `windows` holds, for each text object that is cropped, the part of the page in which it shows. */
export type PageObjects = { drawings: Drawing[]; windows: Map<number, Rect> };

const [TEXT, PATH, IMAGE, FORM] = [1, 2, 3, 5];
const MOST_DRAWINGS = 3000;
const MOST_CLIP_CORNERS = 40;
const THIN = 3.1;
const ICON = 12;

export function readObjects(engine: Engine, page: number, view: View): PageObjects {
  const { call, out, float } = engine;
  const drawings: Drawing[] = [];
  const windows = new Map<number, Rect>();
  const wholePage = wholeOf(view);
  /** By the address of a clipping path's first segment, as many objects share one. */
  const clips = new Map<number, Rect>();

  function cornersOf(count: number, segmentAt: (index: number) => number): Rect[] {
    return Array.from({ length: count }, (_, index) => {
      call.FPDFPathSegment_GetPoint(segmentAt(index), out, out + 4);
      return { left: float(0), right: float(0), top: float(1), bottom: float(1) };
    });
  }

  function isRectangle(path: number): boolean {
    const count = call.FPDFPath_CountSegments(path);
    if (count < 4 || count > 6) return false;
    const corners = cornersOf(count, (index) => call.FPDFPath_GetPathSegment(path, index));
    return (['left', 'top'] as const).every(
      (axis) => new Set(corners.map((corner) => Math.round(corner[axis] * 10))).size <= 2,
    );
  }

  function windowOf(object: number, matrix: Matrix, outer: Rect): Rect {
    const clipPath = call.FPDFPageObj_GetClipPath(object);
    let window = outer;
    for (let path = call.FPDFClipPath_CountPaths(clipPath) - 1; path >= 0; path--) {
      const segmentAt = (index: number) => call.FPDFClipPath_GetPathSegment(clipPath, path, index);
      const count = call.FPDFClipPath_CountPathSegments(clipPath, path);
      if (count < 1 || count > MOST_CLIP_CORNERS) continue;
      const bounds = clips.get(segmentAt(0)) ?? boundsOf(cornersOf(count, segmentAt));
      clips.set(segmentAt(0), bounds);
      window = clip(window, mapRect(matrix, bounds.left, bounds.top, bounds.right, bounds.bottom));
    }
    return window;
  }

  function placeOf(object: number, matrix: Matrix, window: Rect): Rect | null {
    if (!call.FPDFPageObj_GetBounds(object, out, out + 4, out + 8, out + 12)) return null;
    const rect = clip(mapRect(matrix, float(0), float(1), float(2), float(3)), window);
    return widthOf(rect) < 0 || heightOf(rect) < 0 ? null : rect;
  }

  function visit(object: number, matrix: Matrix, outer: Rect): void {
    const type = call.FPDFPageObj_GetType(object);
    if (type !== TEXT && type !== FORM && drawings.length >= MOST_DRAWINGS) return;
    const window = windowOf(object, matrix, outer);
    if (type === TEXT) {
      if (window !== wholePage) windows.set(object, window);
      return;
    }
    const rect = placeOf(object, matrix, window);
    if (type === FORM) {
      // A tiny group, such as a shaded bullet, is one thing however it is made.
      if (rect && widthOf(rect) < ICON && heightOf(rect) < ICON) return void drawings.push({ ...rect, kind: 'shape' });
      call.FPDFPageObj_GetMatrix(object, out);
      const inner = combine(readMatrix(engine), matrix);
      const count = call.FPDFFormObj_CountObjects(object);
      for (let index = 0; index < count; index++) visit(call.FPDFFormObj_GetObject(object, index), inner, window);
    } else if (rect && (type === PATH || type === IMAGE)) {
      const isThin = Math.min(widthOf(rect), heightOf(rect)) < THIN;
      drawings.push({
        ...rect,
        kind: isThin ? 'rule' : type === IMAGE ? 'image' : isRectangle(object) ? 'box' : 'shape',
      });
    }
  }

  const count = call.FPDFPage_CountObjects(page);
  for (let index = 0; index < count; index++) visit(call.FPDFPage_GetObject(page, index), view.matrix, wholePage);
  return { drawings, windows };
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
