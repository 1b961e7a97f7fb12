import type { Course } from '@pilfer/shared/schemas';
import { router } from 'expo-router';
import { Card } from '@/components/Card';
import { Line } from '@/components/Layout';
import { Eyebrow, Subhead } from '@/components/Type';
import { useAppSelector } from '@/store/hooks';
import { Dial } from './Dial';
import { OddStateCard } from './OddStateCard';
import { PacePill } from './PacePill';
import { selectStanding } from './selectors';
import { countdownWords } from './wording';

/** The gauge at a glance. It opens the Pace screen. */
export function GaugeCard({ course }: { course: Course }) {
  const standing = useAppSelector((state) => selectStanding(state, course.id));
  if (!standing) return null;
  if (standing.kind !== 'running') return <OddStateCard course={course} standing={standing} />;
  return (
    <Card onPress={() => router.push(`/course/${course.id}/pace`)}>
      <Line spread wrap>
        <Subhead>{countdownWords(standing.daysLeft)}</Subhead>
        <PacePill courseId={course.id} />
      </Line>
      <Dial standing={standing} />
      <Eyebrow centred>See the forecast</Eyebrow>
    </Card>
  );
}
