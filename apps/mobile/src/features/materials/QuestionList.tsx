import { groupBy } from '@pilfer/shared/basics';
import type { Question } from '@pilfer/shared/schemas';
import { useState } from 'react';
import { QuietButton } from '@/components/Buttons';
import { Card } from '@/components/Card';
import { Column } from '@/components/Layout';
import { Body, Eyebrow, Small } from '@/components/Type';
import { selectAllowance } from '@/features/plans/selectors';
import { useAppSelector } from '@/store/hooks';

const FIRST_CONCEPTS = 5;

/** Some types share one prompt, so their content tells them apart. */
function gistOf({ type, payload }: Question): string {
  if (type === 'match') return `Match: ${payload.pairs.map(({ left }) => left).join(', ')}`;
  if (type === 'fix') return `Fix the mistake: “${payload.spans.join(' ')}”`;
  return payload.prompt;
}

export function QuestionList({ questions }: { questions: Question[] }) {
  const { questionTypes } = useAppSelector(selectAllowance);
  const [all, setAll] = useState(false);
  const concepts = [...groupBy(questions, ({ conceptId }) => conceptId)];
  return (
    <Card>
      <Eyebrow role="heading">Questions</Eyebrow>
      {(all ? concepts : concepts.slice(0, FIRST_CONCEPTS)).map(([conceptId, asked]) => (
        <Column key={conceptId} gap="xs">
          <Body bold>{asked[0]?.concept}</Body>
          {asked.map((question) => (
            <Small key={question.id} soft>
              {gistOf(question)}
              {!questionTypes.includes(question.type) && ' (for subscribers)'}
            </Small>
          ))}
        </Column>
      ))}
      {!all && concepts.length > FIRST_CONCEPTS && (
        <QuietButton label="Show all questions" onPress={() => setAll(true)} />
      )}
    </Card>
  );
}
