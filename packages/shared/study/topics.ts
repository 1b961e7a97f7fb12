import { titleKey, topicIdOf } from '../bank';
import { compareText, groupBy, mean } from '../basics';
import type { Question, TopicRow } from '../schemas';
import type { Progress } from './progress';

export type Concept = {
  id: string;
  topicId: string;
  title: string;
  mastery: number;
  lastSeen: number | null;
  questions: Question[];
};

export type Topic = {
  id: string;
  courseId: string;
  title: string;
  firstTitle: string;
  order: number;
  /** No notes cover it yet. */
  isDraft: boolean;
  mastery: number;
  concepts: Concept[];
};

/** A topic with its questions by concept, before mastery is known. */
export type TopicShape = Omit<TopicRow, 'stamp'> & { questionsByConcept: Question[][] };

const FILLER = new Set(['and', 'of', 'the', 'to', 'in', 'introduction', 'lecture', 'week', 'chapter', 'note']);
const keyWords = (title: string) =>
  titleKey(title)
    .split(' ')
    .filter((word) => !FILLER.has(word) && !/^\d+$/.test(word));

/** The share of words in common, or 0 unless one title holds all the words of the other. */
function likeness(a: string[], b: string[]): number {
  const [short, long] = a.length <= b.length ? [a, b] : [b, a];
  return short.length && short.every((word) => long.includes(word)) ? short.length / long.length : 0;
}

/** The row that a heading of the notes belongs to: its own, or the drafted topic most like it. */
function adoptiveRow(id: string, heading: string, rows: readonly TopicRow[]): TopicRow | undefined {
  const own = rows.find((row) => row.id === id) ?? rows.find((row) => titleKey(row.firstTitle) === titleKey(heading));
  if (own || !rows.length) return own;
  const words = keyWords(heading);
  return rows
    .map((row) => ({ row, score: Math.max(...[row.title, row.firstTitle].map((t) => likeness(words, keyWords(t)))) }))
    .filter(({ score }) => score >= 0.5)
    .sort((a, b) => b.score - a.score || compareText(a.row.id, b.row.id))[0]?.row;
}

/**
 * Arranges one course's questions, given in the order of their materials, under topics.
 * A concept sits under the heading where it first appears, or else under its material's title.
 */
export function arrangeTopics(
  questions: readonly Question[],
  rows: readonly TopicRow[],
  materialTitleOf: (materialId: string) => string,
): TopicShape[] {
  const shapes = new Map<string, TopicShape>(rows.map((row) => [row.id, { ...row, questionsByConcept: [] }]));
  const byHeading = new Map<string, TopicShape>();
  let order = Math.max(-1, ...rows.map((row) => row.order));

  const shapeFor = (courseId: string, heading: string): TopicShape => {
    const ownId = topicIdOf(courseId, heading);
    const id = adoptiveRow(ownId, heading, rows)?.id ?? ownId;
    const shape = shapes.get(id) ?? {
      id,
      courseId,
      title: heading,
      firstTitle: heading,
      order: ++order,
      questionsByConcept: [],
    };
    shapes.set(id, shape);
    byHeading.set(heading, shape);
    return shape;
  };

  for (const group of groupBy(questions, (question) => question.conceptId).values()) {
    const [first] = group;
    if (!first) continue;
    const heading = first.topic ?? materialTitleOf(first.sourceMaterialId);
    (byHeading.get(heading) ?? shapeFor(first.courseId, heading)).questionsByConcept.push(group);
  }
  return [...shapes.values()].sort((a, b) => a.order - b.order || compareText(a.id, b.id));
}

/** Adds mastery. A concept whose questions are all retired is left out. */
export function masteredTopics(shapes: readonly TopicShape[], progress: Progress): Topic[] {
  return shapes.map(({ id, courseId, title, firstTitle, order, questionsByConcept }) => {
    const concepts = questionsByConcept.flatMap((group): Concept[] => {
      const questions = group.filter((question) => !progress.retired.has(question.id));
      const [first] = questions;
      if (!first) return [];
      const { mastery = 0, lastSeen = null } = progress.concepts.get(first.conceptId) ?? {};
      return [{ id: first.conceptId, topicId: id, title: first.concept, mastery, lastSeen, questions }];
    });
    const mastery = mean(concepts.map((concept) => concept.mastery));
    return { id, courseId, title, firstTitle, order, isDraft: !questionsByConcept.length, mastery, concepts };
  });
}
