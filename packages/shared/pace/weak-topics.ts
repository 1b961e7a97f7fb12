import { sum } from '../basics';
import type { Progress, Topic } from '../study';

const SHOWN = 3;
const MASTERED = 0.9;

/** `missed` counts concepts with a wrong answer that have not yet recovered from it. */
export type WeakTopic = Pick<Topic, 'id' | 'title' | 'mastery'> & { unasked: number; missed: number };

/** The topics with the most mastery still to gain. */
export function weakTopicsOf(topics: readonly Topic[], progress: Progress): WeakTopic[] {
  const toGain = (topic: Topic) => sum(topic.concepts.map((concept) => 1 - concept.mastery));
  return topics
    .filter((topic) => topic.concepts.length > 0 && topic.mastery < MASTERED)
    .sort((a, b) => toGain(b) - toGain(a))
    .slice(0, SHOWN)
    .map(({ id, title, mastery, concepts }) => {
      const records = concepts.map((concept) => progress.concepts.get(concept.id));
      const missed = records.filter((one) => one && one.right < one.asked && one.mastery < 0.6).length;
      return { id, title, mastery, missed, unasked: records.filter((one) => !one).length };
    });
}
