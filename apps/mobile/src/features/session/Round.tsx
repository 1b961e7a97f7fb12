import { SESSION_LENGTH, type Session } from '@pilfer/shared/schemas';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Bar } from '@/components/Bar';
import { IconButton } from '@/components/Buttons';
import { Line } from '@/components/Layout';
import { goBack, Ground, screenStyles } from '@/components/Screen';
import { toast } from '@/components/Toasts';
import { Body } from '@/components/Type';
import { useLeaveGuard } from '@/components/useLeaveGuard';
import { messageOf, useTask } from '@/components/useTask';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { SPACE } from '@/theme';
import { mendSession, retireQuestion, saveAnswer, type Outcome } from './actions';
import { EndScreen } from './EndScreen';
import { Feedback } from './Feedback';
import { feelVerdict } from './haptics';
import { Asked } from './questions/Asked';
import { answeredCountOf, selectCurrentQuestion, unansweredIn } from './selectors';

const QUIT = {
  title: 'Quit this session?',
  message: 'Your answers are saved and you can resume today. Anything locked stays locked.',
  yes: 'Quit',
  no: 'Keep going',
  danger: true,
};

type Props = { session: Session; onStuck: (failure?: string) => void };

/** Plays a session from where it stands to its end screen. */
export function Round({ session, onStuck }: Props) {
  const dispatch = useAppDispatch();
  const [run] = useTask();
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const current = useAppSelector((state) => selectCurrentQuestion(state, session));
  const question = outcome?.question ?? current;
  const left = unansweredIn(session).length;
  const lost = !question && left > 0;
  useLeaveGuard(session.finishedAt === null, QUIT);

  useEffect(() => {
    if (!lost) return;
    dispatch(mendSession(session.id)).then(
      (whole) => whole || onStuck(),
      (error) => onStuck(messageOf(error)),
    );
  }, [lost, dispatch, session.id, onStuck]);

  if (!question) return lost ? <Ground>{null}</Ground> : <EndScreen session={session} />;

  const answer = (correct: boolean, ms: number) => {
    const given = { question, correct, ms };
    setOutcome(given);
    feelVerdict(correct);
    dispatch(saveAnswer(session.id, given)).catch((error) => toast(messageOf(error)));
  };
  // Feedback does not wait for the disk, so moving on saves again and stays put if that fails.
  const moveOn = (given: Outcome, bad: boolean) =>
    run(async () => {
      await dispatch(saveAnswer(session.id, given));
      if (bad) await dispatch(retireQuestion(session.id, given.question.id));
      setOutcome(null);
    });
  const answered = answeredCountOf(session);
  const place = session.questionIds.indexOf(question.id) + 1 || answered + 1;

  return (
    <Ground>
      <Line gap="md" style={[screenStyles.column, styles.header]}>
        <IconButton label="Quit session" icon={X} onPress={goBack} />
        <Bar share={answered / SESSION_LENGTH} label="Session progress" style={styles.bar} />
        <Body bold aria-label={`Question ${place} of ${SESSION_LENGTH}`}>{`${place} / ${SESSION_LENGTH}`}</Body>
      </Line>
      <Asked
        key={question.id}
        question={question}
        seed={session.id + question.id}
        onAnswer={answer}
        feedback={
          outcome && (
            <Feedback
              outcome={outcome}
              last={place === SESSION_LENGTH}
              onNext={() => moveOn(outcome, false)}
              onBad={() => moveOn(outcome, true)}
            />
          )
        }
      />
    </Ground>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACE.sm, paddingLeft: SPACE.xs },
  bar: { flex: 1 },
});
