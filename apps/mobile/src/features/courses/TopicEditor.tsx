import { topicTitleSchema } from '@pilfer/shared/schemas';
import type { Topic } from '@pilfer/shared/study';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { IconButton, QuietButton } from '@/components/Buttons';
import { Card } from '@/components/Card';
import { useConfirm } from '@/components/Confirm';
import { Line } from '@/components/Layout';
import { NameSheet } from '@/components/NameSheet';
import { Tappable } from '@/components/Tappable';
import { Body, Small } from '@/components/Type';
import { useTask } from '@/components/useTask';
import { selectTopics } from '@/features/study/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { addTopic, deleteTopic, moveTopic, renameTopic } from './outline';

type RowProps = { topic: Topic; first: boolean; last: boolean; onRename: () => void };

function TopicLine({ topic: { id, courseId, title, isDraft }, first, last, onRename }: RowProps) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [run] = useTask();
  const move = (by: -1 | 1) => () => run(() => dispatch(moveTopic(courseId, id, by)));
  async function remove() {
    const message = 'Drafting again will not bring it back.';
    if (await confirm({ title: `Delete ${title}?`, message, yes: 'Delete topic', danger: true }))
      await dispatch(deleteTopic(id));
  }
  return (
    <Line role="listitem" gap="none">
      <Tappable aria-label={`Rename ${title}`} onPress={onRename} style={{ flex: 1 }}>
        <Body bold>{title}</Body>
        <Small bold={isDraft} soft tone={isDraft ? 'warn' : undefined}>
          {isDraft ? 'Draft' : 'From your notes'}
        </Small>
      </Tappable>
      {isDraft && <IconButton label={`Delete ${title}`} icon={Trash} tone="bad" onPress={() => run(remove)} />}
      <IconButton label={`Move ${title} up`} icon={ArrowUp} disabled={first} onPress={move(-1)} />
      <IconButton label={`Move ${title} down`} icon={ArrowDown} disabled={last} onPress={move(1)} />
    </Line>
  );
}

/** Each change is saved as it is made. A topic that notes cover goes only with its materials. */
export function TopicEditor({ courseId }: { courseId: string }) {
  const dispatch = useAppDispatch();
  const topics = useAppSelector((state) => selectTopics(state, courseId));
  const [naming, setNaming] = useState<Topic | 'new' | null>(null);
  const sheet = { schema: topicTitleSchema, onClose: () => setNaming(null) };
  return (
    <>
      {topics.length > 0 && (
        <>
          <Small soft>Tap a topic to rename it. Changes to topics are saved at once.</Small>
          <Card role="list">
            {topics.map((topic, at) => (
              <TopicLine
                key={topic.id}
                topic={topic}
                first={at === 0}
                last={at === topics.length - 1}
                onRename={() => setNaming(topic)}
              />
            ))}
          </Card>
        </>
      )}
      <QuietButton label="Add topic" icon={Plus} onPress={() => setNaming('new')} />
      {naming === 'new' && (
        <NameSheet {...sheet} title="Add topic" onSave={(title) => dispatch(addTopic(courseId, title))} />
      )}
      {naming && naming !== 'new' && (
        <NameSheet
          {...sheet}
          title="Rename topic"
          initial={naming.title}
          onSave={(title) => dispatch(renameTopic(courseId, naming.id, title))}
        />
      )}
    </>
  );
}
