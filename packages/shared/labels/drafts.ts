import { titleKey } from '../bank';
import { LIMITS, type Box, type DraftOf, type Figure, type NotePage } from '../schemas';
import { isAskable, tidyLabel } from './askable';
import { subjectOf } from './subject';

type Pin = DraftOf<'label'>['payload']['pins'][number];

/** The space that a small phone gives a diagram before any zoom, in points. */
const SHOWN = { width: 328, height: 400 };
const TARGET = 44;
const MOST_PINS = 5;
const MOST_FOR_A_FIGURE = 4;

/** Questions that hide some of a figure's printed labels and ask for them back. */
export function labelDrafts(figures: Figure[], pages: NotePage[]): DraftOf<'label'>[] {
  const seen = new Set<string>();
  return figures.flatMap((figure) => {
    const page = pages.find(({ number }) => number === figure.page);
    if (page?.needsReview) return [];
    const pins = askablePins(figure);
    const content = pins
      .map((pin) => titleKey(pin.label))
      .sort()
      .join('|');
    if (seen.has(content)) return [];
    seen.add(content);
    const subject = subjectOf(figure, pages);
    return dealPins(pins, figure).map((asked) => {
      const labels = asked.map((pin) => pin.label);
      const givesAway = (text: string) => labels.some((label) => mentions(text, label));
      const named = subject.title && subject.title.length <= 120 && !givesAway(subject.title);
      return {
        type: 'label' as const,
        concept: (subject.title ?? `Diagram: ${pins[0]?.label}, ${pins[1]?.label}…`).slice(0, LIMITS.titleChars),
        topic: subject.topic?.slice(0, LIMITS.titleChars) ?? null,
        source: { quote: quoteFor(labels, page), page: figure.page },
        image: figure.image,
        payload: {
          prompt: named ? `Label the diagram: ${subject.title}` : 'Put each label in its place on the diagram.',
          pins: asked,
        },
      };
    });
  });
}

const mentions = (text: string, label: string) => ` ${titleKey(text)} `.includes(` ${titleKey(label)} `);

/** The reader writes a figure's labels on its page one after another, so the quote is the stretch that holds those asked. */
function quoteFor(labels: string[], page: NotePage | undefined): string {
  const lines = page?.text.split('\n').filter((line) => line !== '```') ?? [];
  const places = labels.map((label) => lines.findLastIndex((line) => tidyLabel(line) === label));
  const stretch = lines
    .slice(Math.min(...places), Math.max(...places) + 1)
    .filter(Boolean)
    .join('\n');
  return places.includes(-1) || stretch.length > 1200 ? labels.join('\n') : stretch;
}

function askablePins({ labels, image }: Figure): Pin[] {
  const keys = labels.map(({ text }) => titleKey(tidyLabel(text)));
  return labels.flatMap(({ text, box }, index) => {
    const label = tidyLabel(text);
    // A second printing would stay in view and give the answer away.
    const repeated = keys.some((key, other) => other !== index && key === keys[index]);
    if (repeated || !isAskable(label)) return [];
    const mask = withMargin(box, image);
    return [{ label, x: mask.x + mask.width / 2, y: mask.y + mask.height / 2, mask }];
  });
}

function withMargin(box: Box, { width, height }: Figure['image']): Box {
  const margin = Math.max(2, Math.min(box.height * height * 0.2, Math.max(width, height) * 0.006));
  const x = Math.max(0, box.x - (margin * 1.5) / width);
  const y = Math.max(0, box.y - margin / height);
  return {
    x,
    y,
    width: Math.min(1, box.x + box.width + (margin * 1.5) / width) - x,
    height: Math.min(1, box.y + box.height + margin / height) - y,
  };
}

/** Deals the pins into questions of even size, keeping those of one question a thumb apart. */
function dealPins(pins: Pin[], { image }: Figure): Pin[][] {
  const scale = Math.min(SHOWN.width / image.width, SHOWN.height / image.height);
  const apart = (a: Pin, b: Pin) =>
    Math.max(Math.abs(a.x - b.x) * image.width, Math.abs(a.y - b.y) * image.height) * scale >= TARGET;
  const hands: Pin[][] = Array.from(
    { length: Math.min(MOST_FOR_A_FIGURE, Math.ceil(pins.length / MOST_PINS)) },
    () => [],
  );
  for (const pin of pins) {
    const open = hands.filter((hand) => hand.length < MOST_PINS && hand.every((other) => apart(pin, other)));
    const smallest = open.sort((a, b) => a.length - b.length)[0];
    if (smallest) smallest.push(pin);
    else if (hands.length < MOST_FOR_A_FIGURE) hands.push([pin]);
  }
  return hands.filter((hand) => hand.length >= 2);
}
