import { QuietButton } from '@/components/Buttons';
import { toast } from '@/components/Toasts';
import { useTask } from '@/components/useTask';
import { billing } from '@/lib/billing';
import { useAppDispatch } from '@/store/hooks';
import { restorePurchases } from './actions';

export function RestoreButton() {
  const dispatch = useAppDispatch();
  const [run, busy] = useTask();
  const restore = async () =>
    toast((await dispatch(restorePurchases(billing))) ? 'Subscription restored.' : 'No subscription was found.');
  return <QuietButton label="Restore purchases" busy={busy} onPress={() => run(restore)} />;
}
