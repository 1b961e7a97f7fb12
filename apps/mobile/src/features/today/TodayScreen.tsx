import { countOf } from '@pilfer/shared/basics';
import Flame from 'lucide-react-native/icons/flame';
import { Pill } from '@/components/Pill';
import { Screen } from '@/components/Screen';
import { FocusCard } from '@/features/focus/FocusCard';
import { LockBanner } from '@/features/lock/LockBanner';
import { PretendPhone } from '@/features/lock/PretendPhone';
import { PaceTodayCard } from '@/features/pace/PaceTodayCard';
import { SessionCard } from '@/features/session/SessionCard';
import { selectStreak } from '@/features/study/selectors';
import { useAppSelector } from '@/store/hooks';
import { DamageBanner } from './DamageBanner';
import { LockCard } from './LockCard';

export function TodayScreen() {
  const streak = useAppSelector(selectStreak);
  const pill = (
    <Pill
      icon={Flame}
      tone={streak ? 'warn' : 'plain'}
      label={streak ? `${countOf(streak, 'day')} running` : 'No streak yet'}
    />
  );
  return (
    <Screen tab title="Today" accessory={pill}>
      <DamageBanner />
      <LockBanner />
      <LockCard />
      <SessionCard />
      <PaceTodayCard />
      <FocusCard />
      <PretendPhone />
    </Screen>
  );
}
