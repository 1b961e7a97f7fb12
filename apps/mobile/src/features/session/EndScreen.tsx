import { percentOf } from '@pilfer/shared/basics';
import { TRIP_MINUTES, type LockState } from '@pilfer/shared/lock';
import type { Session } from '@pilfer/shared/schemas';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect } from 'react';
import { Bar } from '@/components/Bar';
import { QuietButton, RaisedButton } from '@/components/Buttons';
import { Card } from '@/components/Card';
import { Cat } from '@/components/cat/Cat';
import { Column, Line } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Body, Eyebrow, Headline, Small, Subhead } from '@/components/Type';
import { useTask } from '@/components/useTask';
import { selectCourse } from '@/features/courses/selectors';
import { takeTrip } from '@/features/lock/actions';
import { selectLockState, selectTripOpen } from '@/features/lock/selectors';
import { selectStreak } from '@/features/study/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { usePalette } from '@/theme';
import { HandBack } from './HandBack';
import { feelVerdict } from './haptics';
import { selectSummary } from './summary';

/** Follows what the lock is really doing, so that the cat never promises apps that are still shielded. */
function farewell(lock: LockState['kind'], { purpose }: Session, tripOpen: boolean) {
  const says = (headline: string, message: string, handsBack = false) => ({ headline, message, handsBack });
  if (tripOpen) return says('You earned a trip out.', `${TRIP_MINUTES} minutes with your apps, when you choose.`);
  if (lock === 'trip') return says('Off you go.', `I want them back in ${TRIP_MINUTES} minutes.`, true);
  if (lock === 'focus') return says('Good work.', 'I keep your apps until the focus block ends.');
  if (lock === 'locked') return says('Session done.', 'Your apps are not open yet. Today shows how they stand.');
  if (lock === 'unlocked' && purpose === 'dailyUnlock')
    return says('Fine. Have them back.', 'Your apps are yours until midnight.', true);
  return says('Session done.', 'Studying with nothing to win back? Suspicious.');
}

const changeOf = ({ from, to }: { from: number; to: number }) => `${percentOf(from)} to ${percentOf(to)}`;

function Figure({ value, label }: { value: string; label: string }) {
  return (
    <Column gap="none" centred grow accessible>
      <Headline>{value}</Headline>
      <Small soft>{label}</Small>
    </Column>
  );
}

export function EndScreen({ session }: { session: Session }) {
  const dispatch = useAppDispatch();
  const [run, busy] = useTask();
  const { tones } = usePalette();
  const summary = useAppSelector((state) => selectSummary(state, session));
  const course = useAppSelector((state) => selectCourse(state, session.courseId));
  const streak = useAppSelector(selectStreak);
  const tripOpen = useAppSelector(selectTripOpen);
  const { headline, message, handsBack } = farewell(useAppSelector(selectLockState).kind, session, tripOpen);

  useEffect(() => feelVerdict(true), []);

  const footer = (
    <>
      <RaisedButton label="Done" onPress={() => router.dismissTo('/')} />
      {tripOpen && (
        <QuietButton label="Take the trip now" busy={busy} onPress={() => run(() => dispatch(takeTrip()))} />
      )}
    </>
  );
  return (
    <Screen footer={footer}>
      <Column centred gap="xs">
        {handsBack ? <HandBack /> : <Cat mood="happy" size={150} holding={tripOpen} />}
        <Headline role="heading" centred>
          {headline}
        </Headline>
        <Body soft centred>
          {message}
        </Body>
      </Column>
      <Card>
        <Line>
          <Figure value={`${summary.right} of ${summary.total}`} label="right" />
          <Figure value={`+${summary.points}`} label="points" />
          <Figure value={String(streak)} label="day streak" />
        </Line>
      </Card>
      <Card>
        <Line>
          <Column grow>
            <Eyebrow numberOfLines={2}>{`${course?.name ?? 'Course'} mastery`}</Eyebrow>
          </Column>
          <Subhead>{changeOf(summary.mastery)}</Subhead>
        </Line>
        <Bar share={summary.mastery.to} label="Course mastery" />
      </Card>
      <Card>
        <Eyebrow>Concepts touched</Eyebrow>
        {summary.concepts.map((concept) => {
          const [Icon, tone] = concept.allRight ? [Check, tones.good] : [RotateCcw, tones.warn];
          return (
            <Line key={concept.id} accessible>
              <Icon color={tone.ink} size={18} />
              <Column grow>
                <Body numberOfLines={2}>{concept.title}</Body>
              </Column>
              <Small bold colour={tone.ink}>
                {concept.allRight ? percentOf(concept.to) : `Missed · ${percentOf(concept.to)}`}
              </Small>
            </Line>
          );
        })}
      </Card>
    </Screen>
  );
}
