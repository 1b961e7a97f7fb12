import { countOf } from '@pilfer/shared/basics';
import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { useAppSelector } from '@/store/hooks';

export function DamageBanner() {
  const count = useAppSelector((state) => state.records.damaged.length);
  const [hidden, setHidden] = useState(false);
  if (!count || hidden) return null;
  return (
    <Banner
      message={`${countOf(count, 'saved item')} could not be read. Nothing was erased, and the rest of your data is fine.`}
      actions={[{ label: 'Hide', onPress: () => setHidden(true) }]}
    />
  );
}
