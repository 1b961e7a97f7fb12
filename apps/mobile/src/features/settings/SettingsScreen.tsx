import { Screen } from '@/components/Screen';
import { AccountCards } from '@/features/account/AccountCards';
import { LockBanner } from '@/features/lock/LockBanner';
import { SubscriptionCard } from '@/features/plans/SubscriptionCard';
import { LocksCard } from './LocksCard';

export function SettingsScreen() {
  return (
    <Screen tab title="Settings">
      <LockBanner />
      <LocksCard />
      <SubscriptionCard />
      <AccountCards />
    </Screen>
  );
}
