import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { useAppSelector } from '@/store/hooks';
import { selectLockState, selectShieldStatus } from './selectors';
import { clockTime, describeSchedule } from './words';

export function DiagnosticsScreen() {
  const status = useAppSelector(selectShieldStatus);
  const { kind } = useAppSelector(selectLockState);
  const span = (name: 'focus' | 'trip') => {
    const found = status?.plan[name];
    return found ? `${clockTime(found.startsAt)} to ${clockTime(found.endsAt)}` : 'none';
  };
  const facts = status && {
    State: kind,
    Driver: status.driver,
    Permission: [status.permission, ...status.missing.map((grant) => `no ${grant}`)].join(', '),
    Plan: status.plan.enabled ? describeSchedule(status.plan) : 'off',
    'Days earned': status.plan.unlockedDates.join(', ') || 'none',
    'Last focus block': span('focus'),
    'Last trip out': span('trip'),
    Stalled: status.stalled ? 'yes' : 'no',
    ...status.details,
  };
  return (
    <Screen title="Lock diagnostics" back="Settings">
      <Card>
        {Object.entries(facts ?? { State: 'The phone has not answered.' }).map(([title, detail]) => (
          <ListRow key={title} title={title} detail={detail} />
        ))}
      </Card>
    </Screen>
  );
}
