import { Screen } from '@/components/Screen';
import { Body } from '@/components/Type';
import { useAppSelector } from '@/store/hooks';
import { selectCourses } from './selectors';

export function CoursesScreen() {
  const courses = useAppSelector(selectCourses);
  return (
    <Screen tab title="Courses">
      {courses.map((course) => (
        <Body key={course.id}>{course.name}</Body>
      ))}
    </Screen>
  );
}
