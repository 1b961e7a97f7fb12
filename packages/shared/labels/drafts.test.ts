import { describe, expect, it } from 'vitest';
import { seededRandom } from '../basics';
import { draftSchema } from '../schemas';
import { labelDrafts } from '.';

const image = { key: 'figure-1.jpg', width: 1000, height: 800 };
const figureOf = (texts: string[], page = 1) => ({
  page,
  image,
  labels: texts.map((text, at) => ({ text, box: { x: (at % 2) * 0.8, y: (at >> 1) * 0.2, width: 0.2, height: 0.04 } })),
});
const asked = (texts: string[]) =>
  labelDrafts([figureOf(texts)], []).flatMap((draft) => draft.payload.pins.map((pin) => pin.label));
const PARTS = ['Aorta', 'Left atrium', 'Septum'];

describe('label questions', () => {
  it('takes its concept from the slide, its topic from the section and its quote from the page', () => {
    const pages = [
      { number: 1, text: '# 2 Circulation' },
      { number: 2, text: '## THE HUMAN HEART\n\n```\nAorta\nLeft atrium\nSeptum\n```' },
    ];
    expect(labelDrafts([figureOf(PARTS, 2)], pages)).toMatchObject([
      {
        concept: 'The Human Heart',
        topic: 'Circulation',
        source: { quote: PARTS.join('\n'), page: 2 },
        payload: { prompt: 'Label the diagram: The Human Heart' },
      },
    ]);
  });

  it('prefers a caption, and keeps it out of the prompt when it names a label', () => {
    const [draft] = labelDrafts(
      [figureOf(PARTS)],
      [{ number: 1, text: '**Figure 3**. Around the aorta. Seen from the front.' }],
    );
    expect(draft.concept).toBe('Around the aorta');
    expect(draft.payload.prompt).not.toMatch(/aorta/i);
  });

  it('asks for names, and not for numbers, captions, credits or views', () => {
    const others = ['R', '25 %', 'Figure 2', 'Source: an atlas', 'Anterior view', 'x = 2y + sin z'];
    expect(asked(['Aorta', 'Valve: stops backflow', ...others])).toEqual(['Aorta', 'Valve']);
  });

  it('never asks for a label that is printed twice', () => {
    expect(asked([...PARTS, 'Vein', 'veins'])).toEqual(PARTS);
  });

  it('writes nothing from one label, a doubtful page or a repeated figure', () => {
    expect(asked(['Aorta'])).toEqual([]);
    expect(labelDrafts([figureOf(PARTS)], [{ number: 1, text: '', needsReview: true }])).toEqual([]);
    expect(labelDrafts([figureOf(PARTS), figureOf(PARTS, 2)], [])).toHaveLength(1);
  });

  it('always gives valid questions whose masks cover their labels and whose pins are a thumb apart', () => {
    const random = seededRandom(6);
    for (let round = 0; round < 100; round++) {
      const places = Array.from({ length: round % 27 }, () => ({ x: random() * 0.9, y: random() * 0.9 }));
      const labels = places.map((corner, at) => ({
        text: `Part ${String.fromCharCode(65 + at)}`,
        box: { ...corner, width: 0.1, height: 0.05 },
      }));
      for (const draft of labelDrafts([{ page: 1, image, labels }], [])) {
        expect(draftSchema.safeParse(draft).success).toBe(true);
        draft.payload.pins.forEach(({ label, x, y, mask }, at, pins) => {
          const { box } = labels.find(({ text }) => text === label)!;
          expect(mask.x <= box.x && mask.x + mask.width >= box.x + box.width - 1e-9).toBe(true);
          expect(mask.y <= box.y && mask.y + mask.height >= box.y + box.height - 1e-9).toBe(true);
          for (const other of pins.slice(0, at))
            expect(Math.hypot(other.x - x, (other.y - y) * 0.8) * 328).toBeGreaterThanOrEqual(44 - 1e-9);
        });
      }
    }
  });
});
