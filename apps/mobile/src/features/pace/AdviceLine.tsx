import { percentOf } from '@pilfer/shared/basics';
import { obstacleOf, type Running, type StudyRecord } from '@pilfer/shared/pace';
import { Small } from '@/components/Type';
import { useAdvice } from './useSliced';
import { adviceWords, OBSTACLE_WORDS } from './wording';

/** What it takes to be green on exam day, or what fewer sessions would give. */
export function AdviceLine({ record, standing }: { record: StudyRecord; standing: Running }) {
  const advice = useAdvice(record);
  const obstacle = obstacleOf(record);
  if (!advice) {
    return (
      <Small soft centred>
        {obstacle ? OBSTACLE_WORDS[obstacle].detail : 'Working out what it takes…'}
      </Small>
    );
  }
  return (
    <>
      <Small bold centred>
        {adviceWords(advice, standing)}
      </Small>
      {!advice.reachable && (
        <Small soft centred>
          {advice.outcomes.map((one) => `${one.sessionsADay} a day: ${percentOf(one.mastery)}`).join(' · ')}
        </Small>
      )}
    </>
  );
}
