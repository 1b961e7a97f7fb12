import { FOCUS_MAX_MINUTES, FOCUS_MIN_MINUTES, TRIP_MINUTES } from '@pilfer/shared/lock';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { IconButton, RaisedButton } from '@/components/Buttons';
import { Card } from '@/components/Card';
import { CatSays } from '@/components/CatSays';
import { Chips } from '@/components/Chips';
import { Line } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Headline } from '@/components/Type';
import { useTask } from '@/components/useTask';
import { startFocus } from '@/features/lock/actions';
import { selectPlanInForce } from '@/features/lock/selectors';
import { useGate } from '@/features/plans/useGate';
import { notices } from '@/lib/notices';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

const STEP = 5;
const USUAL = [FOCUS_MIN_MINUTES, 30, 45, 60, 90, 120, FOCUS_MAX_MINUTES].map((value) => ({
  value,
  label: `${value} min`,
}));

export function FocusSetup() {
  const dispatch = useAppDispatch();
  const { enabled } = useAppSelector(selectPlanInForce);
  const gate = useGate();
  const [minutes, setMinutes] = useState(45);
  const [run, busy] = useTask();
  const start = () => run(() => notices.askPermission().then(() => dispatch(startFocus(minutes))));
  return (
    <Screen
      title="Focus block"
      back="Today"
      footer={
        <RaisedButton label="Start focus" disabled={!enabled} busy={busy} onPress={() => gate('focusBlocks', start)} />
      }
    >
      {!enabled && <Banner message="The locks are off. Turn them on in Settings to start a block." />}
      <CatSays
        mood="stern"
        size={120}
        headline="I keep everything."
        message={`Your apps stay shut until the timer ends. One finished session buys one ${TRIP_MINUTES}-minute trip out.`}
      />
      <Card>
        <Line spread>
          <IconButton
            icon={Minus}
            label="Shorter"
            disabled={minutes <= FOCUS_MIN_MINUTES}
            onPress={() => setMinutes(minutes - STEP)}
          />
          <Headline aria-live="polite">{minutes} minutes</Headline>
          <IconButton
            icon={Plus}
            label="Longer"
            disabled={minutes >= FOCUS_MAX_MINUTES}
            onPress={() => setMinutes(minutes + STEP)}
          />
        </Line>
        <Chips label="Length" options={USUAL} chosen={[minutes]} onPress={setMinutes} />
      </Card>
    </Screen>
  );
}
