import { sum } from '@pilfer/shared/basics';
import type { Concept } from '@pilfer/shared/study';
import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Line } from '@/components/Layout';
import { Eyebrow, Small } from '@/components/Type';
import { selectTopics } from '@/features/study/selectors';
import { useAppSelector } from '@/store/hooks';
import { usePalette } from '@/theme';
import { ConceptSheet } from './ConceptSheet';
import { SHADES } from './shades';
import { dotStyle, TopicGraph } from './TopicGraph';

/** A course with more concepts than this starts with its topics folded. */
const OPEN_UP_TO = 20;

export function GraphCard({ courseId }: { courseId: string }) {
  const { tones } = usePalette();
  const topics = useAppSelector((state) => selectTopics(state, courseId));
  const [opened, setOpened] = useState<Record<string, boolean>>({});
  const [shown, setShown] = useState<Concept>();
  if (!topics.length) return null;
  const small = sum(topics.map((topic) => topic.concepts.length)) <= OPEN_UP_TO;
  return (
    <Card>
      <Eyebrow role="heading">Topics and concepts</Eyebrow>
      <Line wrap aria-hidden>
        {SHADES.map(({ tone, label }) => (
          <Line key={tone} gap="xs">
            <View style={[dotStyle, { backgroundColor: tones[tone].fill }]} />
            <Small soft>{label}</Small>
          </Line>
        ))}
      </Line>
      {topics.map((topic) => {
        const open = opened[topic.id] ?? small;
        const toggle = () => setOpened({ ...opened, [topic.id]: !open });
        return <TopicGraph key={topic.id} topic={topic} open={open} onToggle={toggle} onConcept={setShown} />;
      })}
      {shown && <ConceptSheet courseId={courseId} concept={shown} onClose={() => setShown(undefined)} />}
    </Card>
  );
}
