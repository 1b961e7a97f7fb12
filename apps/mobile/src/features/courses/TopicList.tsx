import type { Topic } from '@pilfer/shared/study';
import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Bar } from '@/components/Bar';
import { QuietButton } from '@/components/Buttons';
import { Card } from '@/components/Card';
import { Column, Line } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Tappable } from '@/components/Tappable';
import { Body, Small } from '@/components/Type';
import { selectTopics } from '@/features/study/selectors';
import { useAppSelector } from '@/store/hooks';
import { usePalette } from '@/theme';

function MasteryBar({ title, mastery }: { title: string; mastery: number }) {
  return (
    <Line grow>
      <Bar share={mastery} label={`Mastery of ${title}`} style={styles.fill} />
      <Small soft style={styles.percent}>{`${Math.round(mastery * 100)}%`}</Small>
    </Line>
  );
}

function StudiedTopic({ topic, startsOpen }: { topic: Topic; startsOpen: boolean }) {
  const [open, setOpen] = useState(startsOpen);
  const { textSoft } = usePalette();
  const Chevron = open ? ChevronUp : ChevronDown;
  const practise = () => router.push({ pathname: '/session', params: { course: topic.courseId, topic: topic.id } });
  return (
    <Column>
      <Tappable aria-expanded={open} onPress={() => setOpen(!open)}>
        <Line>
          <Body bold style={styles.fill}>
            {topic.title}
          </Body>
          <Chevron color={textSoft} size={20} />
        </Line>
        <Line>
          <MasteryBar {...topic} />
        </Line>
      </Tappable>
      {open &&
        topic.concepts.map((concept) => (
          <Line key={concept.id}>
            <Small style={styles.fill}>{concept.title}</Small>
            <MasteryBar {...concept} />
          </Line>
        ))}
      {open && topic.concepts.length > 0 && <QuietButton label={`Practise ${topic.title}`} onPress={practise} />}
    </Column>
  );
}

export function TopicList({ courseId }: { courseId: string }) {
  const topics = useAppSelector((state) => selectTopics(state, courseId));
  const firstStudied = topics.find((topic) => !topic.isDraft);
  return (
    <Card>
      {topics.length === 0 && <Body soft>Add material, and its topics appear here.</Body>}
      <Column gap="md">
        {topics.map((topic) =>
          topic.isDraft ? (
            <Line key={topic.id}>
              <Body style={styles.fill}>{topic.title}</Body>
              <Pill label="Draft" tone="warn" />
            </Line>
          ) : (
            <StudiedTopic key={topic.id} topic={topic} startsOpen={topic === firstStudied} />
          ),
        )}
      </Column>
      {topics.some((topic) => topic.isDraft) && (
        <Small soft>A draft has no notes yet, and is left out of your pace.</Small>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  percent: { minWidth: 38, textAlign: 'right' },
});
