export { commit, discard, markSent } from './commit';
export { eraseRecords, openRecords, readPages } from './open';
export { ONLY, type Held, type NotesHead, type Row, type Write } from './tables';
