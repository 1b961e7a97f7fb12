import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lock from 'lucide-react-native/icons/lock';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { Switch } from 'react-native';
import { Card } from '@/components/Card';
import { useConfirm } from '@/components/Confirm';
import { ListRow } from '@/components/ListRow';
import { Eyebrow } from '@/components/Type';
import { useTask } from '@/components/useTask';
import { cancelFocus, switchLocks } from '@/features/lock/actions';
import { selectLockConfig, selectRunningFocus } from '@/features/lock/selectors';
import { useAppPicker } from '@/features/lock/useAppPicker';
import { clockTime, describeSchedule, describeSelection } from '@/features/lock/words';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { ON_SOLID, usePalette } from '@/theme';

export function LocksCard() {
  const dispatch = useAppDispatch();
  const { enabled, selection, schedule } = useAppSelector(selectLockConfig);
  const focus = useAppSelector(selectRunningFocus);
  const { pick, chooser } = useAppPicker();
  const { tones } = usePalette();
  const confirm = useConfirm();
  const [run] = useTask();

  const mayEndFocus = async () =>
    !focus ||
    confirm({
      title: 'End the focus block?',
      message: `It would run until ${clockTime(focus.endsAt)}.`,
      yes: 'End block',
      no: 'Keep focusing',
      danger: true,
    });
  const flip = (on: boolean) => run(async () => (on || (await mayEndFocus())) && dispatch(switchLocks(on)));
  const colours = {
    trackColor: { true: tones.brand.fill, false: tones.plain.fill },
    thumbColor: ON_SOLID,
    activeThumbColor: ON_SOLID,
  };

  return (
    <Card>
      <Eyebrow role="heading">Locks</Eyebrow>
      <ListRow
        icon={Lock}
        title="Lock my apps"
        detail={enabled ? 'On. Off opens them at once.' : 'Off'}
        trailing={<Switch aria-label="Lock my apps" value={enabled} onValueChange={flip} hitSlop={12} {...colours} />}
      />
      <ListRow icon={LayoutGrid} title="Guarded apps" detail={describeSelection(selection)} onPress={pick} />
      <ListRow
        icon={CalendarClock}
        title="Schedule"
        detail={describeSchedule(schedule)}
        onPress={() => router.push('/schedule')}
      />
      {focus && (
        <ListRow
          icon={TimerOff}
          tone="bad"
          title="Cancel focus block"
          onPress={() => run(async () => (await mayEndFocus()) && dispatch(cancelFocus()))}
        />
      )}
      <ListRow icon={Stethoscope} title="Lock diagnostics" onPress={() => router.push('/diagnostics')} />
      {chooser}
    </Card>
  );
}
