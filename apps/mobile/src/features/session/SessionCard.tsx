import { SESSION_LENGTH } from '@pilfer/shared/schemas';
import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState } from 'react';
import { Bar } from '@/components/Bar';
import { RaisedButton } from '@/components/Buttons';
import { Card } from '@/components/Card';
import { Column, Line } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { Sheet } from '@/components/Sheet';
import { Eyebrow, Small, Subhead } from '@/components/Type';
import { selectCourse } from '@/features/courses/selectors';
import { selectTodayEarned, selectTripEarned, selectTripOpen } from '@/features/lock/selectors';
import { selectTopics } from '@/features/study/selectors';
import { useAppSelector } from '@/store/hooks';
import { answeredCountOf, selectOfferedCourseId, selectPreview, selectStocked, selectUnfinished } from './selectors';
import { Shortfall } from './Shortfall';

const TOPICS_NAMED = 2;

function Invitation({ courseId, practice }: { courseId: string; practice: boolean }) {
  const unfinished = useAppSelector((state) => selectUnfinished(state, courseId));
  const preview = useAppSelector((state) => selectPreview(state, courseId));
  const topics = useAppSelector((state) => selectTopics(state, courseId));
  const open = () => router.navigate({ pathname: '/session', params: { course: courseId } });

  if (unfinished?.answers.length) {
    const answered = answeredCountOf(unfinished);
    return (
      <>
        <Small soft>{`${answered} of ${SESSION_LENGTH} answered`}</Small>
        <Bar share={answered / SESSION_LENGTH} label="Session progress" />
        <RaisedButton label="Resume" onPress={open} />
      </>
    );
  }
  const coming = topics
    .filter(({ concepts }) => concepts.some(({ id }) => preview.some(({ conceptId }) => conceptId === id)))
    .slice(0, TOPICS_NAMED)
    .map(({ title }) => title);
  return (
    <>
      <Small soft numberOfLines={2}>{`${SESSION_LENGTH} questions · about 3 min · ${coming.join(', ')}`}</Small>
      <RaisedButton label={practice ? 'Practise' : 'Start session'} onPress={open} />
    </>
  );
}

/** Today's way into a session. */
export function SessionCard() {
  const [chosenId, setChosenId] = useState<string>();
  const [switching, setSwitching] = useState(false);
  const stocked = useAppSelector(selectStocked);
  const offeredId = useAppSelector(selectOfferedCourseId);
  const courseId = stocked.some(({ course }) => course.id === chosenId) ? chosenId : offeredId;
  const course = useAppSelector((state) => (courseId ? selectCourse(state, courseId) : undefined));
  const forTrip = useAppSelector((state) => selectTripOpen(state) && !selectTripEarned(state));
  const practice = useAppSelector(selectTodayEarned) && !forTrip;
  const available = stocked.find((one) => one.course.id === courseId)?.available ?? 0;

  return (
    <Card>
      <Line>
        <Column gap="none" grow>
          <Eyebrow>{forTrip ? 'Earn a trip out' : practice ? 'Keep going' : "Today's session"}</Eyebrow>
          <Subhead numberOfLines={2}>{course?.name ?? 'No course yet'}</Subhead>
        </Column>
        {stocked.length > 1 && (
          <Pill
            label="Switch"
            spokenAs="Switch course"
            tone="brand"
            icon={ArrowLeftRight}
            onPress={() => setSwitching(true)}
          />
        )}
      </Line>
      {courseId && available >= SESSION_LENGTH ? (
        <Invitation courseId={courseId} practice={practice} />
      ) : (
        <Shortfall courseId={courseId} available={available} />
      )}
      {switching && (
        <Sheet title="Study which course?" onClose={() => setSwitching(false)}>
          {stocked.map(({ course: { id, name } }) => (
            <ListRow
              key={id}
              title={name}
              detail={id === offeredId ? 'Suggested for today' : undefined}
              onPress={() => {
                setChosenId(id);
                setSwitching(false);
              }}
            />
          ))}
        </Sheet>
      )}
    </Card>
  );
}
