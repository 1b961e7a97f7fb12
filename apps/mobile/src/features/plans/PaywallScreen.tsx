import { FREE } from '@pilfer/shared/plans';
import { useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Banner } from '@/components/Banner';
import { RaisedButton } from '@/components/Buttons';
import { Card } from '@/components/Card';
import { CatSays } from '@/components/CatSays';
import { Column, Line } from '@/components/Layout';
import { goBack, Screen } from '@/components/Screen';
import { toast } from '@/components/Toasts';
import { Body, Small } from '@/components/Type';
import { useTask } from '@/components/useTask';
import { billing, pretendStore } from '@/lib/billing';
import type { Plan, PlanId } from '@/lib/billing/types';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { usePalette } from '@/theme';
import { buyPlan } from './actions';
import { LegalLinks } from './LegalLinks';
import { PlanChoice, rateOf } from './PlanChoice';
import { PretendStoreCard } from './PretendStoreCard';
import { RestoreButton } from './RestoreButton';
import { selectAllowance } from './selectors';
import { takeInterrupted, type Need } from './useGate';
import { usePlans } from './usePlans';

const REASONS: Record<Need, string> = {
  courses: `The free plan holds ${FREE.courses} course.`,
  materials: `The free plan holds ${FREE.materials} materials.`,
  outlines: 'Outline drafts come with a subscription.',
  focusBlocks: 'Focus blocks come with a subscription.',
};

const BENEFITS = [
  'Unlimited courses and materials',
  'Fix-the-mistake and diagram questions',
  'Outlines from a course code',
  'Focus blocks',
];

function Benefits() {
  const { ink } = usePalette().tones.good;
  return (
    <Card>
      {BENEFITS.map((benefit) => (
        <Line key={benefit}>
          <Check color={ink} size={18} />
          <Column grow>
            <Body>{benefit}</Body>
          </Column>
        </Line>
      ))}
      <Small soft>Your apps always come back by studying, never by paying.</Small>
    </Card>
  );
}

function Checkout({ plan }: { plan: Plan }) {
  const dispatch = useAppDispatch();
  const [run, busy] = useTask();
  async function buy() {
    const result = await dispatch(buyPlan(billing, plan.id));
    if (result === 'pending') toast('The purchase is waiting for approval.');
  }
  const trial = plan.trialDays === null ? '' : `${plan.trialDays} days free, then `;
  return (
    <>
      <RaisedButton label={trial ? 'Start free trial' : 'Subscribe'} busy={busy} onPress={() => run(buy)} />
      <Small soft centred>
        {`${trial}${rateOf(plan)}. ${pretendStore ? 'Nothing is charged in this build.' : 'Renews until you cancel.'}`}
      </Small>
    </>
  );
}

/** Leaves as soon as there is a subscription, however it came, and carries on with the tap that led here. */
function useCarryOn() {
  const { subscribed } = useAppSelector(selectAllowance);
  const [interrupted] = useState(takeInterrupted);
  useEffect(() => {
    if (!subscribed) return;
    goBack();
    interrupted?.();
  }, [subscribed, interrupted]);
}

export function PaywallScreen() {
  const { need } = useLocalSearchParams<{ need?: Need }>();
  const { plans, trouble, reload } = usePlans();
  const [chosen, setChosen] = useState<PlanId>();
  useCarryOn();
  const plan = plans?.find(({ id }) => id === chosen) ?? plans?.[0];
  const reason = Object.entries(REASONS).find(([key]) => key === need)?.[1];
  return (
    <Screen back="Not now" footer={plan && <Checkout plan={plan} />}>
      <CatSays mood="smug" size={96} headline="Bring me the whole semester" message={reason} />
      <Benefits />
      {plans && plan && <PlanChoice plans={plans} chosen={plan.id} onChoose={setChosen} />}
      {plans?.length === 0 && <Banner tone="plain" message="Subscriptions are not on sale yet." />}
      {trouble !== undefined && <Banner message={trouble} actions={[{ label: 'Try again', onPress: reload }]} />}
      {!plans && trouble === undefined && <ActivityIndicator aria-label="Loading plans" />}
      <RestoreButton />
      <LegalLinks />
      {pretendStore && <PretendStoreCard store={pretendStore} onChange={reload} />}
    </Screen>
  );
}
