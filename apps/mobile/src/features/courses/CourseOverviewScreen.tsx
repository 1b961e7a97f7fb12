import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { RaisedButton } from '@/components/Buttons';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { Screen } from '@/components/Screen';
import { Eyebrow, Small } from '@/components/Type';
import { MaterialList } from '@/features/materials/MaterialList';
import { PacePill } from '@/features/pace/PacePill';
import { useAppSelector } from '@/store/hooks';
import { MissingCourse } from './MissingCourse';
import { selectCourse } from './selectors';
import { TopicList } from './TopicList';
import { courseLine } from './words';

export function CourseOverviewScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const course = useAppSelector((state) => selectCourse(state, id));
  if (!course) return <MissingCourse />;
  const open = (page: 'edit' | 'pace' | 'add') => () => router.push(`/course/${id}/${page}`);
  return (
    <Screen
      back="Courses"
      title={course.name}
      accessory={<Pill tone="brand" icon={Pencil} label="Edit" spokenAs="Edit course" onPress={open('edit')} />}
      footer={<RaisedButton label="Add material" icon={Plus} onPress={open('add')} />}
    >
      <Small soft>{[course.university, courseLine(course), course.field].filter(Boolean).join(' · ')}</Small>
      <Card onPress={open('pace')}>
        <ListRow title="Pace" trailing={<PacePill courseId={id} />} />
      </Card>
      <Eyebrow role="heading">Topics</Eyebrow>
      <TopicList courseId={id} />
      <Eyebrow role="heading">Materials</Eyebrow>
      <MaterialList courseId={id} />
    </Screen>
  );
}
