import type { Course } from '@pilfer/shared/schemas';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { Bar } from '@/components/Bar';
import { RaisedButton } from '@/components/Buttons';
import { CatSays } from '@/components/CatSays';
import { Column, Line } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Screen } from '@/components/Screen';
import { SolidCard } from '@/components/SolidCard';
import { Headline, Small } from '@/components/Type';
import { PacePill } from '@/features/pace/PacePill';
import { selectMeanMastery } from '@/features/pace/selectors';
import { selectAllowance } from '@/features/plans/selectors';
import { useGate } from '@/features/plans/useGate';
import { useAppSelector } from '@/store/hooks';
import { ON_SOLID, type SolidName } from '@/theme';
import { selectCourses } from './selectors';
import { courseLine } from './words';

const COLOURS: SolidName[] = ['violet', 'sky', 'pink', 'emerald'];

function CourseTile({ course, solid = 'violet' }: { course: Course; solid?: SolidName }) {
  const mastery = useAppSelector((state) => selectMeanMastery(state, course.id));
  return (
    <SolidCard solid={solid} onPress={() => router.push(`/course/${course.id}`)} style={styles.tile}>
      <Line spread wrap>
        <Column gap="none" style={styles.names}>
          <Headline colour={ON_SOLID} numberOfLines={2}>
            {course.name}
          </Headline>
          <Small bold colour={ON_SOLID} numberOfLines={2}>
            {courseLine(course)}
          </Small>
        </Column>
        <PacePill courseId={course.id} />
      </Line>
      <Bar tone="onSolid" share={mastery ?? 0} label="Mastery" />
    </SolidCard>
  );
}

export function CoursesScreen() {
  const courses = useAppSelector(selectCourses);
  const allowance = useAppSelector(selectAllowance);
  const gate = useGate();
  const add = () => gate('courses', () => router.push('/course/new'), courses.length);
  return (
    <Screen
      tab
      title="Courses"
      accessory={<Pill tone="solid" icon={Plus} label="Course" spokenAs="Add course" onPress={add} />}
    >
      {courses.map((course, at) => (
        <CourseTile key={course.id} course={course} solid={COLOURS[at % COLOURS.length]} />
      ))}
      {courses.length === 0 && (
        <CatSays mood="curious" headline="No courses yet" message="Name a course, then bring me its notes.">
          <RaisedButton label="Create a course" onPress={add} />
        </CatSays>
      )}
      {courses.length >= allowance.courses && (
        <Small soft centred>
          {courses.length === allowance.courses
            ? `${courses.length} of ${allowance.courses} free course. A subscription adds more.`
            : 'All your courses stay. Adding another needs a subscription.'}
        </Small>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tile: { minHeight: 120 },
  names: { maxWidth: '100%' },
});
