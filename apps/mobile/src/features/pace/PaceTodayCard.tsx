import { countOf, sum } from '@pilfer/shared/basics';
import { obstacleOf, type Advice, type Sliced, type Standing, type StudyRecord } from '@pilfer/shared/pace';
import { SESSION_LENGTH } from '@pilfer/shared/schemas';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { Card } from '@/components/Card';
import { Line } from '@/components/Layout';
import { Small, Subhead } from '@/components/Type';
import { selectCourse, selectCourses } from '@/features/courses/selectors';
import { useAppSelector } from '@/store/hooks';
import { PacePill } from './PacePill';
import { selectNeediestCourseId, selectStanding, selectStudyRecord } from './selectors';
import { sharedAdvice, useSliced } from './useSliced';
import { adviceWords, countdownWords, OBSTACLE_WORDS } from './wording';

type Need = { record: StudyRecord; advice: Advice | undefined };

function* needsOf(records: StudyRecord[]): Sliced<Need[]> {
  const needs = [];
  for (const record of records) needs.push({ record, advice: yield* sharedAdvice(record) });
  return needs;
}

/** A course without a forecast asks for one session, and one that cannot reach green for the most it lists. */
function sessionsLeft({ record, advice }: Need): number {
  const wanted = !advice ? 1 : advice.reachable ? advice.sessionsADay : advice.outcomes.length;
  const answered = record.answers.filter((answer) => answer.on === record.today).length;
  return Math.max(0, wanted - Math.floor(answered / SESSION_LENGTH));
}

function needWords(needs: Need[], standing: Standing, courseName: string): string {
  const [only] = needs;
  if (only && needs.length === 1 && standing.kind === 'running') {
    return only.advice
      ? adviceWords(only.advice, standing)
      : OBSTACLE_WORDS[obstacleOf(only.record) ?? 'tooEarly'].detail;
  }
  if (!only) return 'With an exam date, the gauge says whether you are on track.';
  const left = sum(needs.map(sessionsLeft));
  if (!left) return 'You have done all that your courses need today.';
  return `Today needs ${countOf(left, 'more session')} across your courses. ${courseName} comes first.`;
}

/** The exam that presses most, and what the day needs. */
export function PaceTodayCard() {
  const id = useAppSelector(selectNeediestCourseId) ?? '';
  const course = useAppSelector((state) => selectCourse(state, id));
  const standing = useAppSelector((state) => selectStanding(state, id));
  const records = useAppSelector(
    (state) => selectCourses(state).flatMap((one) => selectStudyRecord(state, one.id) ?? []),
    shallowEqual,
  );
  const { result: needs, fresh } = useSliced(useMemo(() => () => needsOf(records), [records]));
  if (!course || !standing) return null;
  return (
    <Card onPress={() => router.push(`/course/${id}/pace`)}>
      <Line spread wrap>
        <Subhead>{standing.kind === 'running' ? countdownWords(standing.daysLeft) : 'Pace'}</Subhead>
        <PacePill courseId={id} />
      </Line>
      <Small soft>{needs && fresh ? needWords(needs, standing, course.name) : 'Working out what it takes…'}</Small>
    </Card>
  );
}
