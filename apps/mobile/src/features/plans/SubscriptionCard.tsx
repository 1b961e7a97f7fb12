import { FREE } from '@pilfer/shared/plans';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { Linking } from 'react-native';
import { QuietButton } from '@/components/Buttons';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Eyebrow } from '@/components/Type';
import { useTask } from '@/components/useTask';
import { billing, pretendStore } from '@/lib/billing';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { refreshEntitlement } from './actions';
import { RestoreButton } from './RestoreButton';
import { selectAllowance, selectEntitlement } from './selectors';

const APP_STORE_SUBSCRIPTIONS = 'https://apps.apple.com/account/subscriptions';

function CurrentPlan() {
  const dispatch = useAppDispatch();
  const { plan, expiresAt } = useAppSelector(selectEntitlement);
  const [run, busy] = useTask();
  async function manage() {
    if (!pretendStore) return Linking.openURL(APP_STORE_SUBSCRIPTIONS);
    await pretendStore.endSubscription();
    await dispatch(refreshEntitlement(billing));
  }
  return (
    <>
      <ListRow
        icon={CreditCard}
        tone="good"
        title={plan === 'monthly' ? 'Monthly plan' : 'Yearly plan'}
        detail={expiresAt === null ? 'Active' : `This period runs to ${format(expiresAt, 'd MMM yyyy')}`}
      />
      <QuietButton
        label={pretendStore ? 'End pretend subscription' : 'Manage subscription'}
        outlined
        busy={busy}
        onPress={() => run(manage)}
      />
    </>
  );
}

export function SubscriptionCard() {
  const { subscribed } = useAppSelector(selectAllowance);
  return (
    <Card>
      <Eyebrow role="heading">Subscription</Eyebrow>
      {subscribed ? (
        <CurrentPlan />
      ) : (
        <>
          <ListRow
            icon={CreditCard}
            title="Free plan"
            detail={`${FREE.courses} course and ${FREE.materials} materials`}
          />
          <QuietButton label="See plans" outlined onPress={() => router.push('/paywall')} />
        </>
      )}
      <RestoreButton />
    </Card>
  );
}
