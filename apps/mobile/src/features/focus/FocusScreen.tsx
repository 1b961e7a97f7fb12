import { TRIP_MINUTES, type Span } from '@pilfer/shared/lock';
import { router } from 'expo-router';
import { QuietButton, RaisedButton } from '@/components/Buttons';
import { CatSays } from '@/components/CatSays';
import { Screen } from '@/components/Screen';
import { Small } from '@/components/Type';
import { useTask } from '@/components/useTask';
import { takeTrip } from '@/features/lock/actions';
import { selectLockState, selectPlanInForce, selectRunningFocus, selectTripEarned } from '@/features/lock/selectors';
import { clockTime } from '@/features/lock/words';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { Countdown } from './Countdown';
import { FocusSetup } from './FocusSetup';

function RunningBlock({ focus }: { focus: Span }) {
  const dispatch = useAppDispatch();
  const { trip } = useAppSelector(selectPlanInForce);
  const out = useAppSelector(selectLockState).kind === 'trip';
  const earned = useAppSelector(selectTripEarned);
  const [run, busy] = useTask();
  const unspent = earned
    ? `You have earned a ${TRIP_MINUTES}-minute trip out.`
    : 'Finish a session to earn a trip out.';
  const footer = (
    <>
      <RaisedButton
        label="Trip out"
        disabled={!earned || trip !== null}
        busy={busy}
        onPress={() => run(() => dispatch(takeTrip()))}
      />
      <QuietButton label="Start session" onPress={() => router.push('/session')} />
    </>
  );
  return (
    <Screen title="Focus block" back="Today" footer={footer}>
      <CatSays
        mood={out ? 'curious' : 'stern'}
        size={120}
        headline={out ? 'Off you go.' : 'Eyes on your work.'}
        message={trip ? 'That is your one trip out for this block.' : unspent}
      />
      {out && trip && <Countdown label={`Trip out until ${clockTime(trip.endsAt)}`} span={trip} />}
      <Countdown label={`Focus until ${clockTime(focus.endsAt)}`} span={focus} />
      <Small soft centred>
        To end the block early, go to Settings.
      </Small>
    </Screen>
  );
}

export function FocusScreen() {
  const focus = useAppSelector(selectRunningFocus);
  return focus ? <RunningBlock focus={focus} /> : <FocusSetup />;
}
