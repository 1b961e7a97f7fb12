import { Screen } from '@/components/Screen';
import { RanksCard } from './RanksCard';

export function MapScreen() {
  return (
    <Screen tab title="Map">
      <RanksCard />
    </Screen>
  );
}
