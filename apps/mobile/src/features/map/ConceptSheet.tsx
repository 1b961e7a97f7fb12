import { countOf, dayOf, percentOf } from '@pilfer/shared/basics';
import type { Concept } from '@pilfer/shared/study';
import { Bar } from '@/components/Bar';
import { QuietButton, RaisedButton } from '@/components/Buttons';
import { Sheet } from '@/components/Sheet';
import { Body, Small } from '@/components/Type';
import { practise } from '@/features/pace/WeakTopicsCard';
import { shortDate } from '@/features/pace/wording';
import { shadeOf } from './shades';

type Props = { courseId: string; concept: Concept; onClose: () => void };

export function ConceptSheet({ courseId, concept, onClose }: Props) {
  const { title, mastery, lastSeen, questions, topicId } = concept;
  const quote = questions[0]?.source.quote;
  const asked = lastSeen === null ? 'not asked yet' : `last asked ${shortDate(dayOf(lastSeen))}`;
  const start = () => {
    onClose();
    practise(courseId, topicId);
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <Bar share={mastery} label="Mastery" tone={shadeOf(concept).tone} />
      <Small soft>{`${percentOf(mastery)} mastered · ${countOf(questions.length, 'question')} · ${asked}`}</Small>
      {quote ? <Body>{`“${quote}”`}</Body> : null}
      <RaisedButton label="Practise this topic" onPress={start} />
      <QuietButton label="Close" onPress={onClose} />
    </Sheet>
  );
}
