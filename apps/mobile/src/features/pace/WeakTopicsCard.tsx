import { percentOf } from '@pilfer/shared/basics';
import type { WeakTopic } from '@pilfer/shared/pace';
import { router } from 'expo-router';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Eyebrow } from '@/components/Type';
import { weaknessWords } from './wording';

export const practise = (course: string, topic?: string) =>
  router.push({ pathname: '/session', params: topic ? { course, topic } : { course } });

export function WeakTopicsCard({ courseId, topics }: { courseId: string; topics: WeakTopic[] }) {
  if (!topics.length) return null;
  return (
    <Card>
      <Eyebrow role="heading">Holding you back</Eyebrow>
      {topics.map((topic) => (
        <ListRow
          key={topic.id}
          title={topic.title}
          detail={`${percentOf(topic.mastery)} · ${weaknessWords(topic)}`}
          onPress={() => practise(courseId, topic.id)}
        />
      ))}
    </Card>
  );
}
