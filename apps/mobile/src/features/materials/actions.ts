import { placeDrafts, reviseBank } from '@pilfer/shared/bank';
import { dayOf } from '@pilfer/shared/basics';
import { LIMITS, type Draft, type Material, type NotePage, type Notes } from '@pilfer/shared/schemas';
import { selectAllowance } from '@/features/plans/selectors';
import { commit, type Write } from '@/store/records';
import type { AppState, Thunk } from '@/store/types';
import { selectCourseMaterials, selectMaterial, selectSlotsUsed } from './selectors';
import { selectStatus } from './status';
import { draftsFor } from './writing';

export type NewMaterial = Pick<Material, 'courseId' | 'kind' | 'title' | 'fingerprint'>;

export function materialRow(
  id: string,
  { courseId, kind, title, fingerprint }: NewMaterial,
  now: number,
  stamp: string,
): Write {
  const name = title.trim().slice(0, LIMITS.titleChars) || 'Notes';
  return {
    table: 'material',
    row: { id, courseId, kind, title: name, fingerprint, createdAt: now, createdOn: dayOf(now), stamp },
  };
}

/** Throws if the course holds the same content already, or the plan has no room. */
export function checkAdmission(state: AppState, { courseId, fingerprint }: NewMaterial) {
  const twin = selectCourseMaterials(state, courseId).find(
    (held) => held.fingerprint === fingerprint && selectStatus(state, held.id).stage !== 'failed',
  );
  if (twin) throw new Error(`You have already added this, as “${twin.title}”.`);
  const { materials } = selectAllowance(state);
  if (selectSlotsUsed(state) >= materials)
    throw new Error(`The free plan holds ${materials} materials. Delete one or subscribe, then add this.`);
}

function textRows(part: Pick<Notes, 'id' | 'courseId' | 'pages'>, drafts: Draft[], stamp: () => string): Write[] {
  const notes: Notes = { ...part, by: 'student', stamp: stamp() };
  return [
    { table: 'notes', row: notes },
    { table: 'bank', row: reviseBank(notes, placeDrafts(drafts, notes, 'built-in'), undefined, stamp()) },
  ];
}

/** Resolves with how many questions the text gave. */
export const addPasted =
  (material: NewMaterial, text: string): Thunk<Promise<number>> =>
  async (dispatch, getState, { newId }) => {
    checkAdmission(getState(), material);
    const id = newId();
    const pages = [{ number: 1, text }];
    const drafts = await draftsFor(pages);
    await dispatch(
      commit(({ stamp, now }) => [
        materialRow(id, material, now, stamp()),
        ...textRows({ id, courseId: material.courseId, pages }, drafts, stamp),
      ]),
    );
    return drafts.length;
  };

/** Saves the student's own version of a material's text, with questions written afresh. Resolves with how many. */
export const saveText =
  ({ id, courseId }: Material, edited: NotePage[]): Thunk<Promise<number>> =>
  async (dispatch, getState) => {
    const pages = edited.map(({ number, text }) => ({ number, text }));
    const drafts = await draftsFor(pages, getState().records.tables.processing[id]?.figures);
    await dispatch(commit(({ stamp }) => textRows({ id, courseId, pages }, drafts, stamp)));
    return drafts.length;
  };

export const renameMaterial = (id: string, title: string) =>
  commit(({ state, stamp }) => {
    const material = selectMaterial(state, id);
    return material && material.title !== title
      ? [{ table: 'material', row: { ...material, title, stamp: stamp() } }]
      : [];
  });

export const deleteMaterial = (id: string) =>
  commit(({ stamp }) => [{ table: 'deletion', row: { id, of: 'material', stamp: stamp() } }]);
