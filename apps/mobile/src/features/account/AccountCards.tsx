import { AccountCard } from './AccountCard';
import { DataCard } from './DataCard';

export function AccountCards() {
  return (
    <>
      <AccountCard />
      <DataCard />
    </>
  );
}
