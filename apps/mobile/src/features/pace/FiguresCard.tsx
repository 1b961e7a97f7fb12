import { countOf, percentOf } from '@pilfer/shared/basics';
import { recentAccuracy } from '@pilfer/shared/pace';
import { Card } from '@/components/Card';
import { Column, Line } from '@/components/Layout';
import { Headline, Small } from '@/components/Type';
import { useAppSelector } from '@/store/hooks';
import { selectConcepts, selectCountedAnswers } from './selectors';

export function FiguresCard({ courseId }: { courseId: string }) {
  const concepts = useAppSelector((state) => selectConcepts(state, courseId));
  const { accuracy, sample } = recentAccuracy(useAppSelector((state) => selectCountedAnswers(state, courseId)));
  if (!concepts.length) return null;
  const seen = concepts.filter((concept) => concept.lastSeen !== null).length;
  const figures = [
    sample ? [percentOf(accuracy), `right in your last ${countOf(sample, 'answer')}`] : ['0', 'answers so far'],
    [`${seen} of ${concepts.length}`, 'concepts seen'],
  ];
  return (
    <Card>
      <Line style={{ alignItems: 'flex-start' }}>
        {figures.map(([figure, meaning]) => (
          <Column key={meaning} accessible grow centred gap="none">
            <Headline>{figure}</Headline>
            <Small soft centred>
              {meaning}
            </Small>
          </Column>
        ))}
      </Line>
    </Card>
  );
}
