import { describe, expect, it } from 'vitest';
import { selectTopics } from '@/features/study/selectors';
import { networkChanged } from '@/features/sync/slice';
import { commit, ONLY } from '@/store/records';
import { openPhone } from '@/test/memoryPhone';
import { pastedRows } from '../../../../../e2e/support/seed';
import { createCourse, deleteCourse } from './actions';
import { addTopic, deleteTopic, draftOutline, moveTopic, renameTopic } from './outline';

const CHEMISTRY = { name: 'Chemistry', code: 'CHM135H', university: '', examDate: null, field: 'Sciences' };

async function withCourse(fields = {}, call = () => expect.unreachable('Nothing may leave the phone.')) {
  const phone = await openPhone({ api: () => ({ call, open: call }) });
  const id = await phone.dispatch(createCourse({ ...CHEMISTRY, ...fields }));
  const topics = () => selectTopics(phone.getState(), id);
  return { ...phone, id, topics, titles: () => topics().map((topic) => topic.title) };
}

const signedIn = commit(({ state }) => {
  const [accountId] = Object.keys(state.records.tables.course);
  const row = { id: ONLY, accountId, email: 'a@example.com', state: 'signed-in', cursor: null, keptLocal: [] };
  return [{ table: 'account', row }];
});

describe('drafting', () => {
  it('keeps renames, moves, deletions and additions when run again', async () => {
    const { dispatch, id, topics, titles } = await withCourse();
    const { added } = await dispatch(draftOutline(id));
    const [first, second, third, ...rest] = topics();
    expect(topics().filter((topic) => topic.isDraft)).toHaveLength(added);
    await dispatch(renameTopic(id, first.id, 'Mine'));
    await dispatch(deleteTopic(second.id));
    await dispatch(moveTopic(id, third.id, -1));
    await dispatch(addTopic(id, 'Lab safety'));
    expect(await dispatch(draftOutline(id))).toMatchObject({ added: 0 });
    expect(titles()).toEqual([third.title, 'Mine', ...rest.map((topic) => topic.title), 'Lab safety']);
  });

  it('invents nothing for an unknown subject', async () => {
    const { dispatch, id, titles } = await withCourse({ name: 'Basket weaving', code: 'ZZZ 900' });
    expect(await dispatch(draftOutline(id))).toEqual({ subject: null, added: 0 });
    expect(titles()).toEqual([]);
  });

  it('needs a connection', async () => {
    const { dispatch, id } = await withCourse();
    dispatch(networkChanged(false));
    await expect(dispatch(draftOutline(id))).rejects.toThrow('Needs connection');
  });

  it('checks what the server sends', async () => {
    const replies = [{ topics: [7] }, { subject: 'Chemistry', topics: ['Moles', 'moles'], by: 'model' }];
    const { dispatch, id, titles } = await withCourse({}, async () => replies.shift());
    await dispatch(signedIn);
    await expect(dispatch(draftOutline(id))).rejects.toThrow('could not be read');
    await dispatch(draftOutline(id));
    expect(titles()).toHaveLength(1);
  });

  it('drops an outline that arrives after its course was deleted', async () => {
    const phone = await withCourse({}, async () => {
      await phone.dispatch(deleteCourse(phone.id));
      return { subject: 'Chemistry', topics: ['Moles'], by: 'model' };
    });
    await phone.dispatch(signedIn);
    await phone.dispatch(draftOutline(phone.id));
    expect(phone.tables().topic).toEqual({});
  });
});

describe('editing topics', () => {
  it('frees the name of a deleted or renamed topic, and refuses a twin', async () => {
    const { dispatch, id, topics, titles } = await withCourse();
    await dispatch(addTopic(id, 'Moles'));
    await dispatch(addTopic(id, 'Gases'));
    await expect(dispatch(addTopic(id, 'moles'))).rejects.toThrow('already has');
    await dispatch(renameTopic(id, topics()[0].id, 'Amounts'));
    await dispatch(deleteTopic(topics()[1].id));
    await dispatch(addTopic(id, 'Moles'));
    await dispatch(addTopic(id, 'Gases'));
    expect(titles()).toEqual(['Amounts', 'Moles', 'Gases']);
  });

  it('keeps the place and concepts of a topic from notes through a rename', async () => {
    const { dispatch, id, topics, tables } = await withCourse();
    const rows = await pastedRows({ row: tables().course[id] });
    await dispatch(commit(() => rows));
    const before = topics();
    const last = before.at(-1);
    expect(before.length).toBeGreaterThan(1);
    await dispatch(renameTopic(id, last.id, 'Mine'));
    expect(topics()).toEqual([...before.slice(0, -1), { ...last, title: 'Mine' }]);
  }, 30_000);
});
