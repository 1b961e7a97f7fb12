import type { Processing } from '@pilfer/shared/schemas';
import { and, eq, inArray, or } from 'drizzle-orm';
import { intakes } from '../../models/intake.model';
import { serverStamp, type AccountRows, type Ledger } from '../../services/ledger';

export type MaterialRef = { id: string; courseId: string };
type Intake = typeof intakes.$inferSelect;

export async function findIntake({ orm, accountId }: AccountRows, id: string): Promise<Intake | undefined> {
  const [intake] = await orm
    .select()
    .from(intakes)
    .where(and(eq(intakes.accountId, accountId), eq(intakes.id, id)));
  return intake;
}

export async function saveIntake(
  { orm, accountId }: Ledger,
  { id, courseId }: MaterialRef,
  changes: Partial<Pick<Intake, 'upload' | 'modelledStamp'>> = {},
): Promise<void> {
  await orm
    .insert(intakes)
    .values({ accountId, id, courseId, ...changes })
    .onConflictDoUpdate({ target: [intakes.accountId, intakes.id], set: { courseId, ...changes } });
}

/** Empties the intakes that a deletion reaches. Returns the ids of the materials, which may have files and jobs. */
export async function closeIntakes(ledger: Ledger, deletedIds: string[], removed: MaterialRef[]): Promise<string[]> {
  for (const material of removed) await saveIntake(ledger, material);
  const reached = or(inArray(intakes.id, deletedIds), inArray(intakes.courseId, deletedIds));
  const closed = await ledger.orm
    .update(intakes)
    .set({ upload: null, modelledStamp: null })
    .where(and(eq(intakes.accountId, ledger.accountId), reached))
    .returning({ id: intakes.id });
  return closed.map(({ id }) => id);
}

export const writingIs = (state: Processing['writing']['state'], error: string | null = null) => ({
  writing: { state, done: 0, total: 0, error },
});

export const NOTHING_READ = { error: null, pagesRead: 0, pageCount: 0, pageImages: [], figures: [] };

/** Changes the row that tells phones how far the server has got. Pasted text starts as ready. */
export async function saveProcessing(
  ledger: Ledger,
  { id, courseId }: MaterialRef,
  changes: Partial<Omit<Processing, keyof MaterialRef | 'stamp'>>,
): Promise<Processing> {
  const held = await ledger.get('processing', id);
  const before = held ?? { id, courseId, status: 'ready', ...NOTHING_READ, ...writingIs('none') };
  const row: Processing = { ...before, ...changes, stamp: serverStamp(held) };
  await ledger.merge([{ table: 'processing', row }]);
  return row;
}
