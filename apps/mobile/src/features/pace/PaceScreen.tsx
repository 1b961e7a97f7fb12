import { useLocalSearchParams } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import Gauge from 'lucide-react-native/icons/gauge';
import { useState } from 'react';
import { QuietButton, RaisedButton } from '@/components/Buttons';
import { Card } from '@/components/Card';
import { Pill } from '@/components/Pill';
import { Screen } from '@/components/Screen';
import { Subhead } from '@/components/Type';
import { MissingCourse } from '@/features/courses/MissingCourse';
import { selectCourse } from '@/features/courses/selectors';
import { useAppSelector } from '@/store/hooks';
import { AdviceLine } from './AdviceLine';
import { Dial } from './Dial';
import { ExamDateSheet } from './ExamDateSheet';
import { FiguresCard } from './FiguresCard';
import { ForecastCard } from './ForecastCard';
import { OddStateCard } from './OddStateCard';
import { selectStanding, selectStudyRecord, selectWeakTopics } from './selectors';
import { practise, WeakTopicsCard } from './WeakTopicsCard';
import { COLOUR_TONES, countdownWords, gapWords } from './wording';

const LONGEST_BUTTON_TITLE = 24;

export function PaceScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const course = useAppSelector((state) => selectCourse(state, id));
  const standing = useAppSelector((state) => selectStanding(state, id));
  const record = useAppSelector((state) => selectStudyRecord(state, id));
  const topics = useAppSelector((state) => selectWeakTopics(state, id));
  const [moving, setMoving] = useState(false);

  if (!course || !standing) return <MissingCourse />;
  if (standing.kind !== 'running' || !record) {
    return (
      <Screen back={course.name} title="Pace">
        {standing.kind !== 'running' && <OddStateCard course={course} standing={standing} />}
        <WeakTopicsCard courseId={id} topics={topics} />
        <FiguresCard courseId={id} />
      </Screen>
    );
  }
  const [weakest] = topics;
  const subject = weakest && weakest.title.length > LONGEST_BUTTON_TITLE ? 'your weakest topic' : weakest?.title;
  return (
    <Screen
      back={course.name}
      title="Pace"
      accessory={<Pill label={gapWords(standing)} tone={COLOUR_TONES[standing.colour]} icon={Gauge} />}
      footer={<RaisedButton label={`Practise ${subject ?? ''}`.trim()} onPress={() => practise(id, weakest?.id)} />}
    >
      <Card>
        <Dial standing={standing} />
        <Subhead centred>{countdownWords(standing.daysLeft)}</Subhead>
        <AdviceLine record={record} standing={standing} />
      </Card>
      <ForecastCard record={record} standing={standing} />
      <WeakTopicsCard courseId={id} topics={topics} />
      <FiguresCard courseId={id} />
      <QuietButton label="Change exam date" icon={Calendar} onPress={() => setMoving(true)} />
      {moving && <ExamDateSheet course={course} onClose={() => setMoving(false)} />}
    </Screen>
  );
}
