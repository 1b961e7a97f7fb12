import { router } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { selectRunningFocus } from '@/features/lock/selectors';
import { useGate } from '@/features/plans/useGate';
import { useAppSelector } from '@/store/hooks';

export function FocusCard() {
  const running = useAppSelector(selectRunningFocus) !== null;
  const gate = useGate();
  const open = () => router.push('/focus');
  return (
    <Card>
      <ListRow
        icon={Timer}
        title="Focus block"
        detail={running ? 'Countdown and trip out' : undefined}
        onPress={running ? open : () => gate('focusBlocks', open)}
      />
    </Card>
  );
}
