import type { Change, Deletion } from '../schemas';

type Author = 'reader' | 'student';
/** The parts of a row that decide between two versions of it. */
type Version = { stamp: string; by?: Author; notesBy?: Author; notesStamp?: string; revision?: number };

const authority = (author: Author | undefined) => (author === 'student' ? '1' : '0');
const precedence = ({ stamp, by, notesBy, notesStamp = '', revision = 0 }: Version) =>
  [authority(by ?? notesBy), notesStamp, String(revision).padStart(9, '0'), stamp].join(' ');

/**
 * The one merge rule, used by the phone and the server. The later edit wins, except that the student's text beats
 * a reading, and questions follow the text that wins.
 */
export function supersedes(incoming: Version, held: Version | undefined): boolean {
  return held === undefined || precedence(incoming) > precedence(held);
}

/** The ids whose deletion takes this row with it. Sessions and deletions outlive everything. */
export function ownersOf(table: string, row: { id: string; courseId?: string }): string[] {
  if (table === 'session' || table === 'deletion') return [];
  return row.courseId === undefined ? [row.id] : [row.id, row.courseId];
}

/** A deletion beats an edit, whichever came first. */
export function isBuried({ table, row }: Change, deletionOf: (id: string) => Deletion | undefined): boolean {
  return ownersOf(table, row).some((id) => deletionOf(id) !== undefined);
}
