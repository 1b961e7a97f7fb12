import { ONLY, readPages } from '@/store/records';
import type { Thunk } from '@/store/types';
import { selectAccount } from './selectors';

export const EXPORT_NAME = 'pilfer-data.json';

/** All that the student has made on this phone, as JSON. It holds no token. */
export const exportedData =
  (): Thunk<Promise<string>> =>
  async (dispatch, getState, { now }) => {
    const state = getState();
    const { course, topic, material, notes, bank, session, lock } = state.records.tables;
    const materials = [];
    for (const row of Object.values(material)) {
      const head = notes[row.id];
      // Null marks a text that cannot be read, so that one damaged file does not withhold the rest.
      const pages = head ? await dispatch(readPages(head)).catch(() => null) : [];
      materials.push({ ...row, pages, questions: bank[row.id]?.questions ?? [] });
    }
    const data = {
      format: 1,
      exportedAt: new Date(now()).toISOString(),
      email: selectAccount(state)?.email ?? null,
      schedule: lock[ONLY]?.schedule ?? null,
      courses: Object.values(course),
      topics: Object.values(topic),
      materials,
      sessions: Object.values(session),
    };
    return JSON.stringify(data, null, 2);
  };
