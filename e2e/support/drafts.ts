import { courseRow, pastedRows, seedPhone, SUBSCRIBED } from './seed';

const draft = (type, concept, quote, payload) => ({
  type,
  concept,
  topic: 'Cells',
  source: { quote, page: 1 },
  payload,
});

const PHASES = ['Prophase', 'Metaphase', 'Anaphase', 'Telophase'];
const JOBS = {
  Ribosome: 'Builds proteins',
  Lysosome: 'Digests waste',
  'Golgi body': 'Packs proteins for export',
  Nucleus: 'Holds the DNA',
  Mitochondrion: 'Makes ATP',
};
const PINS = [
  { label: 'Cell wall', x: 0.15, y: 0.15 },
  { label: 'Vacuole', x: 0.5, y: 0.5 },
  { label: 'Chloroplast', x: 0.82, y: 0.85 },
];
const IMAGE = { key: 'cell.png', width: 600, height: 400 };

export const QUIZZES = [
  ['Osmosis', 'moves water across a membrane'],
  ['Glycolysis', 'splits glucose into pyruvate'],
  ['Translation', 'turns a codon into an amino acid'],
  ['Apoptosis', 'takes a damaged cell apart'],
  ['Meiosis', 'halves the chromosome number'],
].map(([term, does], _at, all) => {
  const options = [term, ...all.map(([other]) => other).filter((other) => other !== term)].slice(0, 4);
  return draft('mcq', term, `**${term}** ${does}.`, { prompt: `Which process ${does}?`, options, answer: 0 });
});

export const MATCH = draft(
  'match',
  'Organelles',
  Object.entries(JOBS)
    .map((pair) => pair.join(': '))
    .join('\n'),
  {
    prompt: 'Match each part to its job.',
    pairs: Object.entries(JOBS).map(([left, right]) => ({ left, right })),
  },
);
export const ORDER = draft('order', 'Mitosis', `Mitosis runs through ${PHASES.join(', ')}.`, {
  prompt: 'Put the phases of mitosis in order.',
  steps: PHASES,
});
export const FIX = draft('fix', 'Enzymes', 'Enzymes lower the activation energy of a reaction.', {
  prompt: 'Tap the part that is wrong.',
  spans: ['Enzymes', 'raise', 'the activation energy', 'of a reaction.'],
  wrong: 1,
  corrections: ['lower', 'double', 'store'],
  answer: 0,
});
export const LABEL = {
  ...draft('label', 'Plant cell', 'Cell wall, Vacuole, Chloroplast', {
    prompt: 'Label the plant cell.',
    pins: PINS.map((pin) => ({ ...pin, mask: { x: pin.x - 0.12, y: pin.y - 0.05, width: 0.24, height: 0.1 } })),
  }),
  image: IMAGE,
};

/** Opens a session on a subscriber's phone that holds these questions and the plant cell's picture. */
export async function seedDrafts(page, drafts) {
  const course = courseRow();
  const rows = await pastedRows(course, { drafts });
  const { id } = rows[0].row;
  await seedPhone(page, [SUBSCRIBED, course, ...rows, { table: 'picture', row: { id, keys: [IMAGE.key] } }], '/blank');
  await page.evaluate(
    async ([path, { width, height }, pins]) => {
      const canvas = new OffscreenCanvas(width, height);
      const pen = canvas.getContext('2d');
      pen.strokeRect(40, 100, 520, 200);
      Object.assign(pen, { font: '22px sans-serif', textAlign: 'center', textBaseline: 'middle' });
      for (const { label, x, y } of pins) pen.fillText(label, x * width, y * height);
      const picture = await canvas.convertToBlob();
      const opening = indexedDB.open('pilfer-files');
      await new Promise((resolve) => (opening.onsuccess = resolve));
      const saving = opening.result.transaction('files', 'readwrite');
      saving.objectStore('files').put(picture, path);
      await new Promise((resolve) => (saving.oncomplete = resolve));
    },
    [`${id}/${IMAGE.key}`, IMAGE, PINS],
  );
  await page.goto('/session');
}
