import { mean } from '@pilfer/shared/basics';
import { boundsOf, centreX, centreY, gapX, gapY, heightOf, widthOf, type Rect } from '../geometry';
import { median, quantile, shareOf, splitWhere } from '../statistics';
import { fitBaseline, type Baseline } from './baseline';
import { fillOf, slicesOf, type Blob, type BlobMap } from './blobs';

/** Letters in a row. `rise` is the height of the tall ones above the baseline. */
export type TextLine = Rect & { letters: Blob[]; baseline: Baseline; rise: number; bullet?: Blob };

/** A line being followed from left to right: where it has got to, and where it is heading. */
type Track = { letters: Blob[]; right: number; x: number; y: number; slope: number; height: number; tall: number };

const SMALLEST_LETTER = 6;

export function findTextLines(map: BlobMap): TextLine[] {
  const tallest = Math.max(map.width, map.height) / 9;
  const marks = map.blobs.filter(
    (blob) => !blob.isRule && blob.area >= 4 && heightOf(blob) < tallest && !isStroke(blob),
  );
  const lines = follow(marks.flatMap((mark) => slicesOf(mark, map)).sort((a, b) => a.left - b.left))
    .flatMap(({ letters }) => withoutDrawings(letters))
    .flatMap((letters) => lineOf(letters) ?? [])
    .sort((a, b) => a.left - b.left);
  const kept = splitAtGutters(withoutStrays(joinPieces(lines)));
  const used = new Set(kept.flatMap((line) => (line.letters.length > 1 ? line.letters.map(({ id }) => id) : [])));
  const loose = marks.filter((mark) => !used.has(mark.id) && fillOf(mark) > 0.6);
  const marked = kept.map((line) => withBullet(line, loose, kept));
  // One dot by itself is more likely a speck, or the end of a leader line.
  const isListed = ({ bullet, rise }: TextLine) =>
    marked.some((other) => bullet && other.bullet && other.bullet !== bullet && gapX(other.bullet, bullet) < rise * 4);
  const listed = marked.map((line) => (isListed(line) ? line : { ...line, bullet: undefined }));
  const bullets = new Set(listed.map((line) => line.bullet));
  return listed.filter((line) => line.letters.length > 1 || !bullets.has(line.letters[0]));
}

/** A slanting leader line or a curve fills less of its box than any letter or word. */
const isStroke = (blob: Blob) => fillOf(blob) < (widthOf(blob) > heightOf(blob) * 2.2 ? 0.24 : 0.13);

/** Cuts a track where it has wandered from a label into the picture beside it. */
function withoutDrawings(letters: Blob[]): Blob[][] {
  const height = median(letters.map(heightOf));
  const fitting = letters.filter((letter) => heightOf(letter) < height * 2.3);
  let right = 0;
  return splitWhere(fitting, (letter, before) => letter.left - (right = Math.max(right, before.right)) > height * 3.2);
}

function follow(marks: Blob[]): Track[] {
  const tracks: Track[] = [];
  let open: Track[] = [];
  marks.forEach((mark, index) => {
    if (index % 50 === 0) open = open.filter((track) => mark.left - track.right < track.tall * 3);
    const height = heightOf(mark);
    let best: Track | undefined;
    let least = Infinity;

    for (const track of open) {
      const off = Math.abs(centreY(mark) - track.y - track.slope * (centreX(mark) - track.x));
      if (off > track.tall + height) continue;
      const scale = Math.max(track.height, Math.min(height, track.tall * 1.5));
      const gap = (mark.left - track.right) / Math.max(track.tall, scale, track.height * 1.35);
      if (gap > (track.letters.length < 3 ? 1.5 : 1.25)) continue;
      if (height < track.height * 0.55) {
        if (off > track.height * 1.1 || track.letters.length < 2) continue;

        // Stops, commas and dashes bridge a gap without steering the line.
        if (mark.right - (track.letters.at(-1)?.right ?? 0) < track.tall * 2 && gap < 0.7)
          track.right = Math.max(track.right, mark.right);
      } else if (height < Math.max(track.height * 2.3, track.tall * 1.5) && off < scale * 0.62) {
        const cost =
          off / scale +
          Math.abs(Math.log(height / track.height)) * 0.3 +
          Math.max(0, gap) * 0.3 +
          (track.letters.length < 3 ? 0.25 : 0);
        if (cost < least) [best, least] = [track, cost];
      }
    }
    if (best) return extend(best, mark);
    if (height < SMALLEST_LETTER) return;
    const track = {
      letters: [mark],
      right: mark.right,
      x: centreX(mark),
      y: centreY(mark),
      slope: 0,
      height,
      tall: height,
    };
    tracks.push(track);
    open.push(track);
  });
  return tracks;
}

function extend(track: Track, letter: Blob): void {
  track.letters.push(letter);
  const recent = track.letters.slice(-10);
  const near = recent.slice(-3);
  const far = recent.slice(-7, -3);
  track.right = Math.max(track.right, letter.right);
  track.height = median(recent.map(heightOf));
  track.tall = quantile(recent.map(heightOf), 0.8);
  track.x = mean(near.map(centreX));
  track.y = mean(near.map(centreY));
  const from = far.length ? far : near.slice(0, 1);
  const run = track.x - mean(from.map(centreX));
  track.slope = (track.y - mean(from.map(centreY))) / (run + track.height * 0.7);
}

export function lineOf(letters: Blob[]): TextLine | null {
  const height = median(letters.map(heightOf));
  const baseline = fitBaseline(letters, height);
  const rise = quantile(
    letters.map((letter) => baseline(centreX(letter)) - letter.top),
    0.88,
  );
  return rise >= SMALLEST_LETTER ? { ...boundsOf(letters), letters, baseline, rise } : null;
}

/** Joins a line that was lost and picked up again, as happens where it bends or where letters are broken. */
function joinPieces(pieces: TextLine[]): TextLine[] {
  const lines: TextLine[] = [];
  for (const piece of pieces) {
    const at = lines.findLastIndex((line) => {
      const rise = Math.max(line.rise, piece.rise);
      if (piece.left - line.right > rise * 0.9 || piece.right < line.right || gapY(line, piece) > 0) return false;
      if (Math.min(line.rise, piece.rise) < rise * 0.58 || line.letters.length + piece.letters.length < 4) return false;
      if (line.letters.length < 3) {
        const steepness = Math.abs(piece.baseline(piece.left) - piece.baseline(piece.left + rise)) / rise;
        return Math.abs(piece.baseline(centreX(line)) - line.bottom) < rise * (0.45 + steepness / 2);
      }
      const x = Math.min(line.right, piece.left + rise / 2);
      const slope = Math.abs(line.baseline(x) - line.baseline(x - rise)) / rise;
      const foot = piece.letters.length < 4 ? (piece.letters[0]?.bottom ?? 0) : piece.baseline(piece.left + rise / 2);
      return Math.abs(line.baseline(piece.left + rise / 2) - foot) < rise * (0.45 + slope / 2);
    });
    const joined = at >= 0 && lineOf([...(lines[at]?.letters ?? []), ...piece.letters].sort((a, b) => a.left - b.left));
    if (joined) lines[at] = joined;
    else lines.push(piece);
  }
  return lines;
}

/** A gutter can be as narrow as a wide space. It shows in the lines above and below, which start where it ends. */
function splitAtGutters(lines: TextLine[]): TextLine[] {
  const starts = lines.filter((line) => line.letters.length > 5);
  return lines.flatMap((line) => {
    const near = starts.filter((other) => gapY(other, line) < line.rise * 12);
    const parts = splitWhere(line.letters, (letter, before) => {
      if (letter.left - before.right < line.rise * 0.85) return false;
      const aligned = near.filter((other) => Math.abs(other.left - letter.left) < line.rise * 0.7);
      return (
        aligned.length >= 3 &&
        aligned.length > near.filter((other) => other.left < before.left && other.right > letter.right).length
      );
    });
    return parts.length > 1 ? parts.flatMap((letters) => lineOf(letters) ?? []) : line;
  });
}

/** Drops accents, quotes and broken pieces of letters that have made a line of their own inside another. */
function withoutStrays(lines: TextLine[]): TextLine[] {
  const hosts = lines.filter((line) => line.letters.length > 2);
  return lines.filter((line) => {
    const [x, y] = [centreX(line), centreY(line)];
    return !hosts.some((host) => {
      const margin = line.rise < host.rise * 0.6 ? host.rise * 0.5 : 0;
      if (
        line.letters.length > 3 &&
        line.rise < host.rise * 0.5 &&
        widthOf(line) < line.letters.length * line.rise * 1.5
      )
        return false;
      if (
        host.letters.length <= line.letters.length ||
        line.left < host.left - margin - 2 ||
        line.right > host.right + margin + 2
      )
        return false;
      const above = (host.baseline(x) - y) / host.rise;
      return above > -0.3 && above < 1.3 && line.rise < host.rise * 2.5;
    });
  });
}

/** A recogniser reads a bullet as any of a dozen signs, so bullets are told by their shape and place. */
function withBullet(line: TextLine, loose: Blob[], lines: TextLine[]): TextLine {
  const marks = (mark: Blob, text: Rect) => {
    const [width, height] = [widthOf(mark) / line.rise, heightOf(mark) / line.rise];
    const gap = (text.left - mark.right) / line.rise;
    if (gap < 0.3 || gap > 3.5) return false;
    const above = (line.baseline(text.left) - centreY(mark)) / line.rise;
    const isDot = fillOf(mark) > 0.62 && height > 0.2 && height < 0.75 && Math.abs(width / height - 1) < 0.35;
    const isDash = fillOf(mark) > 0.6 && height < 0.18 && width > 0.3 && width < 0.95 && gap < 2.5;
    const endsAnother = (other: TextLine) =>
      other.letters.length > 2 &&
      other.left < mark.left &&
      other !== line &&
      gapY(other, mark) < 0 &&
      mark.left - other.right < line.rise * 1.2;
    return (isDot || isDash) && above > 0.2 && above < 0.75 && !lines.some(endsAnother);
  };
  const [first, second] = line.letters;
  if (!first || !second) return line;
  if (marks(first, second)) return { ...(lineOf(line.letters.slice(1)) ?? line), bullet: first };
  return { ...line, bullet: loose.find((mark) => marks(mark, line)) };
}

/** The slope of the page's long lines, in degrees clockwise. */
export function skewOf(lines: TextLine[]): number {
  const long = lines
    .filter((line) => line.letters.length >= 5)
    .sort((a, b) => b.letters.length - a.letters.length)
    .slice(0, 25);
  const angles = long.map((line) => (Math.atan(slopeOf(line)) * 180) / Math.PI);
  const angle = median(angles);
  // The chance lines in a picture point every way.
  return angles.length >= 3 && shareOf(angles, (other) => Math.abs(other - angle) < 5) > 0.6 ? angle : 0;
}

/** The middle slope between the feet of distant letters, which descenders do not sway. */
export function slopeOf({ letters }: TextLine): number {
  const apart = Math.ceil(letters.length / 3);
  const slopes = letters.flatMap((from, index) =>
    letters.slice(index + apart).map((to) => (to.bottom - from.bottom) / (centreX(to) - centreX(from) || 1)),
  );
  return median(slopes);
}
