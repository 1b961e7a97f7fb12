import { sum } from '@pilfer/shared/basics';
import {
  areaOf,
  boundsOf,
  clip,
  gapX,
  gapY,
  grow,
  heightOf,
  isNear,
  shareInside,
  wholeOf,
  widthOf,
  type Rect,
} from '../geometry';
import { titleRuns } from '../layout/slides';
import type { Drawing } from '../pdf/drawings';
import { bodySize, isSlide, type Sheet } from '../sheet';
import { shareOf } from '../statistics';
import { notesOf, type Note } from './labels';

export type Label = Rect & { text: string };
export type Diagram = { frame: Rect; labels: Label[] };
type Cluster = Rect & { drawings: Drawing[] };

const LEAST_LABELS = 3;
const CAPTION = /^(fig(ure|ura)?|table|abb(ildung)?)\.? ?\d/i;
/** Marks a clipping from a paper or a web page. */
const CITATION = /www\.|https?:|\bdoi\b|journal/i;
const isWorded = (note: Note) => /\p{L}{3}|\p{Lo}{2}/u.test(note.text) && !note.text.endsWith(':');
const isNumber = (note: Note) => /^[-−\d.,% ]+$/.test(note.text);
const lengthOf = (notes: Note[]) => sum(notes.map((note) => note.text.length));

/** Finds drawings with words set around them, and takes those words out of the page's prose. */
export function separateDiagrams(sheet: Sheet, drawings: Drawing[]): { sheet: Sheet; diagrams: Diagram[] } {
  const em = bodySize(sheet.runs);
  const isDrawn = ({ kind, ...rect }: Drawing) =>
    (kind === 'shape' || kind === 'image') && Math.max(widthOf(rect), heightOf(rect)) > em * 0.3;
  if (!drawings.some(isDrawn)) return { sheet, diagrams: [] };
  const title = (isSlide(sheet) || sheet.measured ? titleRuns(sheet) : []).filter(
    (run) => !sheet.measured || run.size > em * 1.25,
  );
  const notes = notesOf(sheet.runs.filter((run) => !title.includes(run)));
  const free = new Set(notes.filter((note) => note.isLabel && !CAPTION.test(note.text)));
  const prose = notes.filter((note) => !free.has(note));
  // A panel behind a paragraph is decoration.
  const parts = drawings.filter((drawing) => lengthOf(prose.filter((note) => shareInside(note, drawing) > 0.7)) < 100);
  const diagrams: Diagram[] = [];
  const taken: Note[] = [];

  for (const cluster of clustersOf(parts, [...free], em)) {
    const close = [...free].filter(
      (note) => shareInside(note, cluster) > 0.5 || cluster.drawings.some((drawing) => isNear(note, drawing, em * 1.6)),
    );
    const isBeside = (note: Note) =>
      gapY(note, cluster) < 0 && gapX(note, cluster) < em * 5 && !prose.some((other) => isNear(note, other, em * 1.5));
    const near = [...free].filter((note) => close.includes(note) || (close.length >= 2 && isBeside(note)));
    const frame = clip(grow(boundsOf([cluster, ...near]), em * 0.8), wholeOf(sheet));
    const inside = prose.filter((note) => shareInside(note, frame) > 0.4);
    if (
      !isDiagram(cluster, cluster.drawings.filter(isDrawn), near, em) ||
      lengthOf(inside) > Math.max(lengthOf(near), 60) * (near.length >= 8 ? 3 : 1)
    )
      continue;
    for (const note of near) free.delete(note);
    taken.push(...near);
    // The words of a chart name its axes and bars, which nobody learns by their place.
    const isChart = near.filter(isNumber).length >= 6 || near.filter(isNumber).length > near.length / 2;
    const inView = [
      ...inside.map((note) => note.text),
      ...title.filter((run) => shareInside(run, frame) > 0.4).map((run) => run.text),
    ]
      .join(' ')
      .toLowerCase();
    // Among labels with capitals, one that was read without has probably lost its start.
    const hasCapitals = sheet.measured && shareOf(near.filter(isWorded), (note) => /^\p{Lu}/u.test(note.text)) > 0.75;
    const isClear = (note: Note) =>
      note.runs.every((run) => run.words.every((word) => !word.unsure)) &&
      !(hasCapitals && /^\p{Ll}+\b/u.test(note.text));
    const labels = near.filter((note) => isWorded(note) && isClear(note) && !inView.includes(note.text.toLowerCase()));
    const isClipping = near.filter((note) => CITATION.test(note.text)).length >= near.length / 4;
    // In pixels, a photograph's caption can fall apart into what look like a few labels.
    const least = sheet.measured && lengthOf(prose) > 600 ? LEAST_LABELS + 2 : LEAST_LABELS;
    if (!isChart && !isClipping && labels.length >= 2 && near.filter(isWorded).length >= least)
      diagrams.push({
        frame,
        labels: labels.map(({ left, top, right, bottom, text }) => ({ left, top, right, bottom, text })),
      });
  }

  // A whole sentence in a diagram is worth a question of another kind, so it stays in the prose.
  const isSentence = (note: Note) => note.text.split(' ').length >= (note.text.includes(': ') ? 3 : 8);
  const gone = new Set(taken.flatMap((note) => note.runs));
  const lifted = taken.filter((note) => /\p{L}{2}/u.test(note.text));
  const runs = sheet.runs.filter((run) => !gone.has(run));
  const textsOf = (some: Note[]) => some.map((note) => note.text);
  const callouts = textsOf(lifted.filter(isSentence));
  return { sheet: { ...sheet, runs, callouts, labels: textsOf(lifted.filter((note) => !isSentence(note))) }, diagrams };
}

/** A table has only level and upright lines, and a row of cards has nothing drawn between or beside its words. */
function isDiagram(cluster: Cluster, drawn: Drawing[], near: Note[], em: number): boolean {
  if (near.length < LEAST_LABELS || Math.min(widthOf(cluster), heightOf(cluster)) < em * 2) return false;
  const holdsText = (drawing: Drawing) => near.some((note) => shareInside(note, drawing) > 0.8);
  const bare = drawn.filter((drawing) => !holdsText(drawing));
  const pictures = drawn.filter((drawing) => drawing.kind === 'image' && areaOf(drawing) > em * em * 25);
  const isPointedAt = (note: Note) =>
    cluster.drawings.some(
      (drawing) => isNear(note, drawing, em * 1.6) && (drawing.kind !== 'image' || shareInside(note, drawing) > 0.8),
    );
  const isLarge = (drawing: Drawing) => Math.max(widthOf(drawing), heightOf(drawing)) > em * 2;
  const hasLines = cluster.drawings.some((drawing) => isLarge(drawing) && !holdsText(drawing));
  return (
    (pictures.length > 0 ||
      (bare.length >= Math.max(2, near.length / 3) && hasLines) ||
      drawn.filter(isLarge).length > near.length) &&
    near.filter(isPointedAt).length >= LEAST_LABELS
  );
}

/** Groups drawings that touch, or that a label links. Largest first. */
function clustersOf(drawings: Drawing[], labels: Rect[], em: number): Cluster[] {
  let clusters: Cluster[] = [];
  const add = (rect: Rect, own: Drawing[]) => {
    const touched = clusters.filter((cluster) => isNear(cluster, rect, em * 1.5));
    if (!own.length && touched.length < 2) return;
    const largest = touched[0]?.drawings ?? [];
    largest.push(...own, ...touched.slice(1).flatMap((cluster) => cluster.drawings));
    clusters = [
      ...clusters.filter((cluster) => !touched.includes(cluster)),
      { ...boundsOf(own.length ? [rect, ...touched] : touched), drawings: largest },
    ];
  };
  for (const drawing of drawings.toSorted((a, b) => areaOf(b) - areaOf(a))) add(drawing, [drawing]);
  for (const label of labels) add(label, []);
  return clusters.sort((a, b) => areaOf(b) - areaOf(a));
}
