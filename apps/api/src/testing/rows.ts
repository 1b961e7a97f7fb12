import { placeDrafts, reviseBank } from '@pilfer/shared/bank';
import type { Change, Course, Deletion, Material, Notes, Session } from '@pilfer/shared/schemas';
import { FIRST_STAMP, nextStamp } from '@pilfer/shared/sync';
import { writeQuestions } from '@pilfer/shared/writer';

export const CELL_NOTES = `# Cell biology
## Organelles
The nucleus is the organelle that stores the genetic material of the cell.
A ribosome is a small structure that builds proteins from amino acids.
The mitochondrion is the organelle that releases energy by aerobic respiration.
A lysosome is a sac of enzymes that digests worn-out parts of the cell.
The Golgi apparatus is a stack of membranes that packages proteins for export.
A chloroplast is the organelle that captures light for photosynthesis.
The vacuole is a compartment that holds water and keeps a plant cell firm.
## Transport
Diffusion is the movement of particles from high to low concentration.
Osmosis is the passage of water across a partially permeable membrane.
Active transport is the pumping of substances against a gradient using energy.
Endocytosis is the process by which a cell engulfs material from outside.
Exocytosis is the process by which vesicles release their contents outside the cell.`;

const DAY = '2026-09-14';
let latest = FIRST_STAMP;

/** Later than every stamp made before it. */
export const newStamp = () => (latest = nextStamp(latest, Date.now(), 'phone'));
export const stampAt = (tick: number, device = 'phone') => nextStamp(FIRST_STAMP, tick, device);

const begun = () => ({ id: crypto.randomUUID(), createdAt: Date.parse(DAY), createdOn: DAY, stamp: newStamp() });

export const aCourse = (given: Partial<Course> = {}): Course => ({
  ...begun(),
  name: 'Cell biology',
  code: 'BIO101',
  university: '',
  examDate: null,
  field: 'Sciences',
  ...given,
});

export const aMaterial = (given: Partial<Material> = {}): Material => ({
  ...begun(),
  courseId: crypto.randomUUID(),
  kind: 'pdf',
  title: 'Week 1',
  fingerprint: 'f1',
  ...given,
});

export const notesOf = ({ id, courseId }: Material, text = CELL_NOTES, given: Partial<Notes> = {}): Notes => ({
  id,
  courseId,
  by: 'student',
  pages: [{ number: 1, text }],
  stamp: newStamp(),
  ...given,
});

export function aSession(courseId: string, given: Partial<Session> = {}): Session {
  const at = Date.parse(DAY);
  const answers = Array.from({ length: 8 }, (_, place) => ({
    id: crypto.randomUUID(),
    questionId: crypto.randomUUID(),
    conceptId: crypto.randomUUID(),
    courseId,
    field: 'Sciences' as const,
    correct: place % 3 > 0,
    ms: 4000,
    at,
    on: DAY,
    stamp: newStamp(),
    flagged: false,
  }));
  const questionIds = answers.map(({ questionId }) => questionId);
  const times = { date: DAY, startedAt: at, finishedAt: at + 60_000, stamp: newStamp() };
  const identity = { id: crypto.randomUUID(), deviceId: 'phone', courseId };
  return { ...identity, purpose: 'dailyUnlock', ...times, questionIds, answers, ...given };
}

export const deletionOf = (of: Deletion['of'], id: string): Change => ({
  table: 'deletion',
  row: { id, of, stamp: newStamp() },
});

/** What a phone pushes for pasted or corrected text. */
export async function pasted(material: Material, text = CELL_NOTES): Promise<Change[]> {
  const notes = notesOf(material, text);
  const questions = placeDrafts((await writeQuestions(notes.pages)).questions, notes, 'built-in');
  return [
    { table: 'material', row: material },
    { table: 'notes', row: notes },
    { table: 'bank', row: reviseBank(notes, questions, undefined, newStamp()) },
  ];
}
