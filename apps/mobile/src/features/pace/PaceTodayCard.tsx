import { router } from 'expo-router';
import { Card } from '@/components/Card';
import { Line } from '@/components/Layout';
import { Subhead } from '@/components/Type';
import { useAppSelector } from '@/store/hooks';
import { PacePill } from './PacePill';
import { selectNeediestCourseId, selectStanding } from './selectors';
import { countdownWords } from './wording';

export function PaceTodayCard() {
  const id = useAppSelector(selectNeediestCourseId) ?? '';
  const standing = useAppSelector((state) => selectStanding(state, id));
  if (!standing) return null;
  return (
    <Card onPress={() => router.push(`/course/${id}/pace`)}>
      <Line spread wrap>
        <Subhead>{standing.kind === 'running' ? countdownWords(standing.daysLeft) : 'Pace'}</Subhead>
        <PacePill courseId={id} />
      </Line>
    </Card>
  );
}
