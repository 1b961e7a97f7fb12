import { router } from 'expo-router';
import { RaisedButton } from '@/components/Buttons';
import { CatSays } from '@/components/CatSays';
import { Screen } from '@/components/Screen';

export const showCourses = () => router.dismissTo('/courses');

export function MissingCourse() {
  return (
    <Screen footer={<RaisedButton label="See your courses" onPress={showCourses} />}>
      <CatSays mood="sorry" headline="This course is gone" message="It was deleted, here or on another phone." />
    </Screen>
  );
}
