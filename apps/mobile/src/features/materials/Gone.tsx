import { CatSays } from '@/components/CatSays';
import { Screen } from '@/components/Screen';

/** What a link to a deleted course or material opens. */
export function Gone({ what }: { what: 'course' | 'material' }) {
  return (
    <Screen back="Back">
      <CatSays mood="sorry" headline={`This ${what} is gone`} message="It has been deleted. Go back to pick another." />
    </Screen>
  );
}
