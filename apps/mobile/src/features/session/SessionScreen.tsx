import { SESSION_LENGTH } from '@pilfer/shared/schemas';
import { useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { RaisedButton } from '@/components/Buttons';
import { Card } from '@/components/Card';
import { CatSays } from '@/components/CatSays';
import { Ground, Screen } from '@/components/Screen';
import { messageOf } from '@/components/useTask';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { openSession } from './actions';
import { Round } from './Round';
import { selectOfferedCourseId, selectSession, selectStocked } from './selectors';
import { Shortfall } from './Shortfall';

type Opening = { sessionId?: string | null; failure?: string };

function CannotStart({ course, failure, onRetry }: { course?: string; failure?: string; onRetry: () => void }) {
  const courseId = useAppSelector((state) =>
    course && state.records.tables.course[course] ? course : selectOfferedCourseId(state),
  );
  const available = useAppSelector(selectStocked).find((one) => one.course.id === courseId)?.available ?? 0;
  const short = failure === undefined && available < SESSION_LENGTH;
  return (
    <Screen back="Today">
      <CatSays
        mood="sorry"
        headline={short ? 'I need more to ask about.' : 'That session cannot go on.'}
        message={failure}
      />
      {short ? (
        <Card>
          <Shortfall courseId={courseId} available={available} />
        </Card>
      ) : (
        <RaisedButton label="Start session" onPress={onRetry} />
      )}
    </Screen>
  );
}

export function SessionScreen() {
  const params = useLocalSearchParams<{ course?: string; topic?: string }>();
  const dispatch = useAppDispatch();
  const [wanted, setWanted] = useState({ course: params.course || undefined, topic: params.topic || undefined });
  const [{ sessionId, failure }, setOpening] = useState<Opening>({});
  const session = useAppSelector((state) => (sessionId ? selectSession(state, sessionId) : undefined));
  const courseExists = useAppSelector((state) => !!wanted.course && !!state.records.tables.course[wanted.course]);
  const stop = useCallback((failure?: string) => setOpening({ sessionId: null, failure }), []);

  useEffect(() => {
    dispatch(openSession(wanted)).then(
      (sessionId) => setOpening({ sessionId }),
      (error) => stop(messageOf(error)),
    );
  }, [dispatch, wanted, stop]);

  if (session) return <Round key={session.id} session={session} onStuck={stop} />;
  if (sessionId === undefined) return <Ground>{null}</Ground>;
  const retry = () => setWanted({ ...wanted, course: courseExists ? wanted.course : undefined });
  return <CannotStart course={wanted.course} failure={failure} onRetry={retry} />;
}
