import { SESSION_LENGTH } from '@pilfer/shared/schemas';
import { router } from 'expo-router';
import { QuietButton, RaisedButton } from '@/components/Buttons';
import { Bar } from '@/components/Bar';
import { Body, Small } from '@/components/Type';
import { selectLockState } from '@/features/lock/selectors';
import { useAppSelector } from '@/store/hooks';

/** Why no session can start, and the ways on from there. */
export function Shortfall({ courseId, available }: { courseId?: string; available: number }) {
  const locked = useAppSelector((state) => ['locked', 'focus'].includes(selectLockState(state).kind));
  const addNotes = () => router.push(courseId ? `/course/${courseId}/add` : '/course/new');
  return (
    <>
      {available === 0 ? (
        <>
          <Small soft>Every question comes from your own notes. A page or two is enough to start.</Small>
          <RaisedButton label="Add notes first" onPress={addNotes} />
        </>
      ) : (
        <>
          <Body bold>{`${available} of ${SESSION_LENGTH} questions`}</Body>
          <Bar share={available / SESSION_LENGTH} label="Questions ready" />
          <Small soft>{`A session needs ${SESSION_LENGTH} questions. Add more notes to get the rest.`}</Small>
          <RaisedButton label="Start session" disabled onPress={addNotes} />
          <QuietButton label="Add notes" outlined onPress={addNotes} />
        </>
      )}
      {locked && <QuietButton label="Turn locks off in Settings" onPress={() => router.navigate('/settings')} />}
    </>
  );
}
