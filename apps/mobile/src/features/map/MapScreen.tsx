import { router } from 'expo-router';
import { Fragment, useState } from 'react';
import { RaisedButton } from '@/components/Buttons';
import { Card } from '@/components/Card';
import { CatSays } from '@/components/CatSays';
import { Chips } from '@/components/Chips';
import { Screen } from '@/components/Screen';
import { selectCourses } from '@/features/courses/selectors';
import { GaugeCard } from '@/features/pace/GaugeCard';
import { useAppSelector } from '@/store/hooks';
import { GraphCard } from './GraphCard';
import { RanksCard } from './RanksCard';

export function MapScreen() {
  const courses = useAppSelector(selectCourses);
  const [chosenId, setChosenId] = useState<string>();
  const course = courses.find(({ id }) => id === chosenId) ?? courses[0];
  return (
    <Screen tab title="Map">
      {course ? (
        <>
          <Chips
            label="Course"
            options={courses.map(({ id, name }) => ({ value: id, label: name }))}
            chosen={[course.id]}
            onPress={setChosenId}
          />
          <Fragment key={course.id}>
            <GaugeCard course={course} />
            <GraphCard courseId={course.id} />
          </Fragment>
        </>
      ) : (
        <Card>
          <CatSays mood="smug" headline="Nothing to map yet" message="Add a course, and its topics will grow here." />
          <RaisedButton label="Add a course" onPress={() => router.push('/course/new')} />
        </Card>
      )}
      <RanksCard />
    </Screen>
  );
}
