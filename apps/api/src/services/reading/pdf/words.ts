import { wholeOf, type Rect } from '../geometry';
import { UNSPACED_SCRIPT } from '../layout/wording';
import { runOf, UNREADABLE, WIDE_GAP, type Run, type Word } from '../sheet';
import { commonest, splitWhere } from '../statistics';
import { characterOf, faceOf, joinMarks, scriptOf, type Face } from './characters';
import { readObjects, type Drawing } from './drawings';
import { combine, mapRect, OUT_BYTES, readMatrix, viewOf, type Engine, type View } from './engine';

/** What all the characters of one text object share. `turns` is null for slanting text. */
type Style = { face: Face; size: number; baseline: number; turns: number | null };
/** Characters of one style with no space between them. */
type Piece = Rect & { text: string; style: Style; spaced: boolean };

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
  const { FPDFText_GetUnicode: codeAt, FPDFText_GetTextObject: objectAt, FPDFText_GetLooseCharBox: measure } = call;
  const styleAt = styleReader(engine, textPage, view);
  const boxAt = (index: number) => {
    measure(textPage, index, out);
    return mapRect(view.matrix, float(0), float(1), float(2), float(3));
  };
  const wholePage = wholeOf(view);
  const pieces: Piece[] = [];
  const count = call.FPDFText_CountChars(textPage);
  let style: Style | undefined;
  let styled = 0;
  let spaced = true;
  for (let index = 0; index < count; index++) {
    if (isSpace(codeAt(textPage, index))) {
      spaced = true;
      continue;
    }
    const object = objectAt(textPage, index);
    if (!object) continue;
    if (!style || object !== styled) [style, styled] = [styleAt(object, index), object];
    const first = boxAt(index);
    let text = '';
    for (; index < count; index++) {
      let code = codeAt(textPage, index);
      if (isSpace(code) || objectAt(textPage, index) !== object) break;
      if (code >> 10 === 0x36) code = 0x10000 + ((code & 0x3ff) << 10) + (codeAt(textPage, ++index) & 0x3ff);
      text += characterOf(code, style.face);
    }
    const last = boxAt(--index);
    const [left, right] = [Math.min(first.left, last.left), Math.max(first.right, last.right)];
    // Unnamed bitmap fonts report no usable size.
    const size = style.size > 1.5 ? style.size : (style.size = Math.round(first.bottom - first.top));
    const [top, bottom] = [style.baseline - size * 0.78, style.baseline + size * 0.22];
    const window = windows.get(object) ?? wholePage;
    const middle = (top + bottom) / 2;
    const shows = right > window.left && left < window.right && middle > window.top && middle < window.bottom;
    if (text && shows && size > 1.5) pieces.push({ left, top, right, bottom, text, style, spaced });
    spaced = false;
  }
  return pieces;
}

function joinPieces(pieces: Piece[]): Run[] {
  const lines = splitWhere(pieces, (piece, before, line) => {
    const { style } = line.findLast((other) => other.style.size >= before.style.size * 1.1) ?? before;
    const size = Math.max(style.size, piece.style.size);
    const gap = Math.max(piece.left - before.right, before.left - piece.right);
    const shift = Math.min(...[style, before.style].map(({ baseline }) => Math.abs(piece.style.baseline - baseline)));
    return shift > size * 0.55 || gap > size * (piece.style.face.mono && before.style.face.mono ? 6 : WIDE_GAP);
  });
  return lines.map((line) => {
    const main = line.reduce((best, piece) => (piece.style.size > best.style.size * 1.1 ? piece : best)).style;
    const isScript = ({ style }: Piece) =>
      style.size < main.size * 0.87 && Math.abs(style.baseline - main.baseline) > main.size * 0.08;
    const words = splitWhere(line, (piece, before) => {
      const gap = (piece.left - before.right) / main.size;
      if (before.text === '\u0338' || before.text === '↦') return gap > 0.15;
      if ((isScript(piece) || isScript(before)) && gap < 0.12) return false;
      if (gap < 0.6 && UNSPACED_SCRIPT.test(piece.text[0] ?? '') && UNSPACED_SCRIPT.test(before.text.at(-1) ?? ''))
        return false;
      return piece.spaced || gap > 0.2;
    });
    const [first, second] = line;
    // Slides draw the numbers of a list small, inside a ball.
    if (second && isScript(first) && /^\d+$/.test(first.text) && second.left - first.right > main.size * 0.5)
      Object.assign(first, { text: `${first.text}.`, style: main });
    return runOf(words.map((word) => wordOf(word, main, isScript)));
  });
}

function wordOf(pieces: [Piece, ...Piece[]], main: Style, isScript: (piece: Piece) => boolean): Word {
  const longest = pieces.reduce((best, piece) => (piece.text.length > best.text.length ? piece : best));
  const { size, baseline, face } = isScript(longest) ? { ...main, face: longest.style.face } : longest.style;
  const level = (piece: Piece) => (isScript(piece) ? Math.sign(main.baseline - piece.style.baseline) : 0);
  const parts = splitWhere(pieces, (piece, before) => level(piece) !== level(before));
  const texts = parts.map((part, index) => {
    const text = part.map((piece) => piece.text).join('');
    if (!level(part[0]) || /^[•▶►▸■●◦∙·]$/.test(text)) return text;
    // Small type stacked with nothing to lean on is a fraction, which plain text would turn into another number.
    const isFraction =
      index === 1 ? level(pieces[0]) !== 0 : parts.length === 1 && /\p{L}/u.test(text) && text.length < 4;
    return isFraction ? UNREADABLE : scriptOf(text, level(part[0]) > 0);
  });
  return {
    left: Math.min(pieces[0].left, (pieces.at(-1) ?? longest).left),
    right: Math.max(pieces[0].right, (pieces.at(-1) ?? longest).right),
    top: baseline - size * 0.78,
    bottom: baseline + size * 0.22,
    text: joinMarks(texts.join('')),
    size,
    baseline,
    bold: face.bold,
    mono: face.mono,
  };
}
