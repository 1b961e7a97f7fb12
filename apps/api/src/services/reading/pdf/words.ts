import { wholeOf, type Rect } from '../geometry';
import type { Run } from '../sheet';
import { commonest } from '../statistics';
import { characterOf, faceOf, type Face } from './characters';
import { readObjects, type Drawing } from './drawings';
import { combine, mapRect, OUT_BYTES, readMatrix, viewOf, type Engine, type View } from './engine';
import { joinPieces } from './runs';

/** What all the characters of one text object share. `turns` is null for slanting text. */
export type Style = { face: Face; size: number; baseline: number; turns: number | null };
/** Characters of one style with no space between them. */
export type Piece = { left: number; right: number; text: string; style: Style; spaced: boolean };

const isSpace = (code: number) =>
  code === 32 ||
  code === 10 ||
  code === 13 ||
  code === 9 ||
  code === 0xa0 ||
  (code >= 0x2000 && code <= 0x200a) ||
  code === 0x2028 ||
  code === 0x2029 ||
  code === 0x202f ||
  code === 0x3000;

/** The page's visible words and drawings, with the page turned so that most of the words are upright. */
export function readContent(engine: Engine, page: number): { runs: Run[]; drawings: Drawing[]; view: View } {
  const textPage = engine.call.FPDFText_LoadPage(page);
  const readTurned = (turns: number) => {
    const view = viewOf(engine, page, turns);
    const { drawings, windows } = readObjects(engine, page, view);
    return { view, drawings, pieces: readPieces(engine, textPage, view, windows) };
  };
  try {
    const asShown = readTurned(0);
    const turns = commonest(
      asShown.pieces,
      (piece) => piece.style.turns,
      (piece) => piece.text.length,
    );
    const { view, drawings, pieces } = turns ? readTurned(turns) : asShown;
    return { runs: joinPieces(pieces.filter((piece) => piece.style.turns === 0)), drawings, view };
  } finally {
    engine.call.FPDFText_ClosePage(textPage);
  }
}

function styleReader(engine: Engine, textPage: number, view: View) {
  const { call, out, double } = engine;
  const faces = new Map<number, Face>();
  const faceAt = (font: number) => {
    const length = call.FPDFFont_GetBaseFontName(font, out, OUT_BYTES);
    const name = Buffer.from(call.memory.buffer, out, length <= OUT_BYTES ? length : 0).toString('latin1');
    const face = faceOf(name, Math.max(0, call.FPDFFont_GetFlags(font)));
    faces.set(font, face);
    return face;
  };
  return (object: number, index: number): Style => {
    const font = call.FPDFTextObj_GetFont(object);
    call.FPDFText_GetMatrix(textPage, index, out);
    const [a, b, c, d] = combine(readMatrix(engine), view.matrix);
    const fontSize = call.FPDFText_GetFontSize(textPage, index);
    const quarters = Math.atan2(-b * fontSize, a * fontSize) / (Math.PI / 2);
    call.FPDFText_GetCharOrigin(textPage, index, out, out + 8);
    return {
      baseline: view.matrix[1] * double(0) + view.matrix[3] * double(1) + view.matrix[5],
      size: Math.round(Math.abs((fontSize * (a * d - b * c)) / Math.hypot(a, b)) * 10) / 10,
      turns: Math.abs(quarters - Math.round(quarters)) < 0.06 ? (Math.round(quarters) + 4) % 4 : null,
      face: faces.get(font) ?? faceAt(font),
    };
  };
}

function readPieces(engine: Engine, textPage: number, view: View, windows: Map<number, Rect>): Piece[] {
  const { call, out, float } = engine;
  const { FPDFText_GetTextObject: objectAt, FPDFText_GetLooseCharBox: measure } = call;
  const styleAt = styleReader(engine, textPage, view);
  const boxAt = (index: number) => {
    measure(textPage, index, out);
    return mapRect(view.matrix, float(0), float(1), float(2), float(3));
  };
  const codes = codesOf(engine, textPage);
  const wholePage = wholeOf(view);
  const pieces: Piece[] = [];
  let style: Style | undefined;
  let styled = 0;
  for (let start = 0, end = 1; start < codes.length; start = end++) {
    const object = isSpace(codes[start] ?? 0) ? 0 : objectAt(textPage, start);
    if (!object) continue;
    while (end < codes.length && !isSpace(codes[end] ?? 0)) end++;
    // Most words lie in one object, so the letters between are asked only where the two ends differ.
    if (objectAt(textPage, end - 1) !== object) for (end = start + 1; objectAt(textPage, end) === object;) end++;
    if (!style || object !== styled) [style, styled] = [styleAt(object, start), object];

    const first = boxAt(start);
    const last = end - start > 1 ? boxAt(end - 1) : first;
    // Unnamed bitmap fonts report no usable size.
    if (style.size <= 1.5) style.size = Math.round(first.bottom - first.top);
    const left = Math.min(first.left, last.left);
    const right = Math.max(first.right, last.right);
    const middle = style.baseline - style.size * 0.28;
    const window = windows.get(object) ?? wholePage;
    const shows = right > window.left && left < window.right && middle > window.top && middle < window.bottom;
    const text = shows && style.size > 1.5 ? textOf(codes, start, end, style.face) : '';
    if (text) pieces.push({ left, right, text, style, spaced: isSpace(codes[start - 1] ?? 32) });
  }
  return pieces;
}

function codesOf({ call }: Engine, textPage: number): Uint32Array {
  const codeAt = call.FPDFText_GetUnicode;
  const codes = new Uint32Array(Math.max(0, call.FPDFText_CountChars(textPage)));
  for (let index = 0; index < codes.length; index++) codes[index] = codeAt(textPage, index);
  return codes;
}

function textOf(codes: Uint32Array, start: number, end: number, face: Face): string {
  let text = '';
  for (let index = start; index < end; index++) {
    let code = codes[index] ?? 0;
    const isHighSurrogate = code >> 10 === 0x36;
    if (isHighSurrogate) code = 0x10000 + ((code & 0x3ff) << 10) + ((codes[++index] ?? 0) & 0x3ff);
    text += characterOf(code, face);
  }
  return text;
}
