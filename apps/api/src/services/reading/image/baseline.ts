import { centreX, type Rect } from '../geometry';

/** The height of a line's baseline at any x. */
export type Baseline = (x: number) => number;
type Point = { x: number; y: number; trust: number };

/** In letter heights: how far along the line a letter has a say. */
const SPAN = 5;

/** Follows the feet of a line's letters with a smooth curve, so that a bent page reads like a flat one. */
export function fitBaseline(letters: Rect[], height: number): Baseline {
  const points = letters.map((letter) => ({ x: centreX(letter) / height, y: letter.bottom / height, trust: 1 }));
  const [first, last] = [(letters[0]?.left ?? 0) / height, (letters.at(-1)?.right ?? 0) / height];
  const steps = Math.max(1, Math.ceil((last - first) / 1.5));
  let knots: number[] = [];
  const at = (x: number) => {
    const place = ((x - first) / (last - first)) * steps;
    const index = Math.max(0, Math.min(steps - 1, Math.floor(place)));
    return (knots[index] ?? 0) * (index + 1 - place) + (knots[index + 1] ?? 0) * (place - index);
  };
  // Each round forgives less, so the curve first finds the line and then lets go of its descenders.
  for (const slack of [0.4, 0.2, 0.12, 0.12]) {
    knots = Array.from({ length: steps + 1 }, (_, index) => localFit(points, first + ((last - first) * index) / steps));
    for (const point of points) {
      const below = point.y - at(point.x);
      point.trust = 1 / (1 + (below / (below > 0 ? slack : slack * 2.5)) ** 2) ** 2;
    }
  }
  return (x) => at(x / height) * height;
}

/** The value at `x` of a parabola through the nearby points, held towards level where they are few. */
function localFit(points: Point[], x: number): number {
  let [s0, s1, s2, s3, s4, t0, t1, t2] = [0, 0, 0, 0, 0, 0, 0, 0];
  for (const point of points) {
    const d = point.x - x;
    if (Math.abs(d) > SPAN * 3.5) continue;
    const weight = point.trust * Math.exp(-((d / SPAN) ** 2) / 2);
    s0 += weight;
    s1 += weight * d;
    s2 += weight * d * d;
    s3 += weight * d * d * d;
    s4 += weight * d * d * d * d;
    t0 += weight * point.y;
    t1 += weight * point.y * d;
    t2 += weight * point.y * d * d;
  }
  const isShort = points.length < 9;
  const [slope, bend] = [s2 + s0 * (isShort ? 3 : 0.05), s4 + s0 * (isShort ? 200 : 4)];
  const [a, b, c] = [slope * bend - s3 * s3, s2 * s3 - s1 * bend, s1 * s3 - slope * s2];
  return (t0 * a + t1 * b + t2 * c) / (s0 * a + s1 * b + s2 * c) || (points[0]?.y ?? 0);
}
