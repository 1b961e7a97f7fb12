import { useCallback, useEffect, useState } from 'react';
import { messageOf } from '@/components/useTask';
import { billing } from '@/lib/billing';
import type { Plan } from '@/lib/billing/types';

/** What the store sells. `plans` and `trouble` are both missing until it answers. */
export function usePlans() {
  const [answer, setAnswer] = useState<{ plans?: Plan[]; trouble?: string }>({});
  const reload = useCallback(
    () =>
      void billing.getPlans().then(
        (plans) => setAnswer({ plans }),
        (error) => setAnswer({ trouble: messageOf(error) }),
      ),
    [],
  );
  useEffect(reload, [reload]);
  return { ...answer, reload };
}
