import { titleKey, topicIdOf } from '@pilfer/shared/bank';
import { tableOutline } from '@pilfer/shared/outlines';
import { outlineReplySchema, type Course, type OutlineReply, type TopicRow } from '@pilfer/shared/schemas';
import { selectSignedIn } from '@/features/account/selectors';
import { selectTopics } from '@/features/study/selectors';
import { commit, type Write } from '@/store/records';
import type { Thunk } from '@/store/types';
import { selectCourse } from './selectors';

type Heading = Pick<TopicRow, 'id' | 'title' | 'firstTitle'>;

const hasTitle = (topics: Heading[], title: string) =>
  topics.some((topic) => titleKey(topic.title) === titleKey(title));

/** Signed out, the phone's own table answers, so that nothing leaves the phone. */
const fetchOutline =
  ({ name, code, university }: Course): Thunk<Promise<OutlineReply>> =>
  async (_dispatch, getState, { api }) => {
    if (!getState().sync.online) throw new Error('Needs connection.');
    if (!selectSignedIn(getState())) return tableOutline({ name, code });
    const reply = await api.call({ method: 'POST', url: '/outlines', data: { name, code, university } });
    const outline = outlineReplySchema.safeParse(reply);
    if (!outline.success) throw new Error('The outline that came back could not be read. Try again.');
    return outline.data;
  };

/** `subject` is null where no outline is known. */
export type Drafted = { subject: string | null; added: number };

/** Adds the typical topics that the course lacks. Those that were renamed, moved or deleted stay so. */
export const draftOutline =
  (courseId: string): Thunk<Promise<Drafted>> =>
  async (dispatch, getState) => {
    const course = selectCourse(getState(), courseId);
    if (!course) throw new Error('This course has been deleted.');
    const outline = await dispatch(fetchOutline(course));
    const before = selectTopics(getState(), courseId).length;
    await dispatch(
      commit(({ state, stamp }) => {
        const { topic, deletion } = state.records.tables;
        const rows = Object.values(topic).filter((row) => row.courseId === courseId);
        const next = Math.max(-1, ...rows.map((row) => row.order)) + 1;
        return outline.topics
          .map((title) => ({ id: topicIdOf(courseId, title), title, firstTitle: title }))
          .filter(({ id, title }) => !topic[id] && !deletion[id] && !hasTitle(rows, title))
          .map((heading, at) => ({ table: 'topic', row: { ...heading, courseId, order: next + at, stamp: stamp() } }));
      }),
    );
    const added = Math.max(0, selectTopics(getState(), courseId).length - before);
    return { subject: outline.topics.length ? (outline.subject ?? course.name) : null, added };
  };

/** Saves an edited list of topics. Those that only follow from notes get rows too, or they would lose their place. */
const editTopics =
  (courseId: string, edit: (topics: Heading[]) => Heading[]): Thunk<Promise<void>> =>
  (dispatch, _getState, { newId }) =>
    dispatch(
      commit(({ state, stamp }) => {
        const { topic, deletion } = state.records.tables;
        return edit(selectTopics(state, courseId)).flatMap(({ id, title, firstTitle }, order): Write[] => {
          if (topic[id]?.title === title && topic[id].order === order) return [];
          // A deleted id can never hold a row again.
          const row = { id: deletion[id] ? newId() : id, courseId, title, firstTitle, order, stamp: stamp() };
          return [{ table: 'topic', row }];
        });
      }),
    );

function refuseTwin(others: Heading[], title: string) {
  if (hasTitle(others, title)) throw new Error('The course already has a topic with this name.');
}

export const addTopic =
  (courseId: string, title: string): Thunk<Promise<void>> =>
  (dispatch, _getState, { newId }) =>
    dispatch(
      editTopics(courseId, (topics) => {
        refuseTwin(topics, title);
        const id = topicIdOf(courseId, title);
        const heldByRenamed = topics.some((topic) => topic.id === id);
        return [...topics, { id: heldByRenamed ? newId() : id, title, firstTitle: title }];
      }),
    );

export const renameTopic = (courseId: string, id: string, title: string) =>
  editTopics(courseId, (topics) => {
    const others = topics.filter((topic) => topic.id !== id);
    refuseTwin(others, title);
    return topics.map((topic) => (topic.id === id ? { ...topic, title } : topic));
  });

export const moveTopic = (courseId: string, id: string, by: -1 | 1) =>
  editTopics(courseId, (topics) => {
    const from = topics.findIndex((topic) => topic.id === id);
    if (from < 0) return topics;
    const moved = [...topics];
    moved.splice(Math.max(0, from + by), 0, ...moved.splice(from, 1));
    return moved;
  });

export const deleteTopic = (id: string) =>
  commit(({ stamp }) => [{ table: 'deletion', row: { id, of: 'topic', stamp: stamp() } }]);
