import { widthOf } from '../geometry';
import type { Raster } from '../pdf/render';
import { median } from '../statistics';
import { findBlobs, runsDownwards, type BlobMap } from './blobs';
import { imageOf, rasterOf } from './decode';
import { findInk } from './ink';
import { confidenceOf, readLine, type ReadLine } from './read-line';
import { findTextLines, skewOf, type TextLine } from './text-lines';

/** A page turned by `angle` degrees clockwise, with its lines found and the longest few read. */
export type Survey = {
  angle: number;
  grey: Raster;
  map: BlobMap;
  lines: TextLine[];
  sample: ReadLine[];
  score: number;
};

const SAMPLE_LINES = 6;
const CLEARLY_UPRIGHT = 72;
/** Lines are straightened one by one, so less skew than this does no harm. */
const HARMLESS_SKEW = 1;

export async function turned(raster: Raster, angle: number): Promise<Raster> {
  if (!angle) return raster;
  // The corners that turning adds take the colour of the border, so that they make no edges of their own.
  const { data, width, height, channels } = raster;
  const border = Array.from({ length: height }, (_, y) => [y * width, y * width + width - 1]).flat();
  const level = (channel: number) =>
    median(border.map((at) => data[at * channels + Math.min(channel, channels - 1)] ?? 255));
  const image = imageOf(raster).rotate(angle, { background: { r: level(0), g: level(1), b: level(2) } });
  return rasterOf(raster.channels === 1 ? image.toColourspace('b-w') : image);
}

export const mapOf = (grey: Raster): BlobMap => findBlobs(findInk(grey));

async function survey(source: Raster, quarterTurn: number, known?: BlobMap): Promise<Survey> {
  let angle = quarterTurn;
  let grey = await turned(source, angle);
  let map = known ?? mapOf(grey);
  let lines = findTextLines(map);
  const skew = skewOf(lines);
  if (Math.abs(skew) > HARMLESS_SKEW) {
    angle -= skew;
    grey = await turned(source, angle);
    map = mapOf(grey);
    lines = findTextLines(map);
  }
  const longest = lines
    .filter((line) => widthOf(line) > line.rise * 2)
    .sort((a, b) => b.letters.length - a.letters.length);
  const sample: ReadLine[] = [];
  for (const line of longest.slice(0, SAMPLE_LINES)) sample.push(await readLine(line, map, 'eng'));
  const words = sample.flatMap((read) => read.words).filter((word) => /\p{L}{3}/u.test(word.text));
  return { angle, grey, map, lines, sample, score: confidenceOf(words) * Math.min(1, words.length / 3) };
}

/** Finds which way up the page is by trying to read it, the likeliest way first. */
export async function surveyUpright(grey: Raster, mayBeTurned: boolean): Promise<Survey> {
  const map = mapOf(grey);
  if (!mayBeTurned) return survey(grey, 0, map);
  let best: Survey | undefined;
  for (const turn of runsDownwards(map) ? [90, 270, 0] : [0, 180]) {
    const next = await survey(grey, turn, turn ? undefined : map);
    // Handwriting reads badly every way, and is then best left as it came.
    const merit = ({ score, angle }: Survey) => score + (Math.abs(angle) < 45 ? 12 : 0);
    if (!best || merit(next) > merit(best)) best = next;
    if (best.score >= CLEARLY_UPRIGHT) break;
  }
  return best ?? survey(grey, 0, map);
}
