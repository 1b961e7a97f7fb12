import { StyleSheet } from 'react-native';
import { Line } from '@/components/Layout';
import { Tappable } from '@/components/Tappable';
import { Small, Subhead } from '@/components/Type';
import type { Plan, PlanId } from '@/lib/billing/types';
import { RADIUS, SPACE, usePalette } from '@/theme';

export const rateOf = ({ id, price }: Plan) => `${price} a ${id === 'yearly' ? 'year' : 'month'}`;

type Props = { plans: Plan[]; chosen: PlanId; onChoose: (id: PlanId) => void };

export function PlanChoice({ plans, chosen, onChoose }: Props) {
  const { card, outline, tones } = usePalette();
  const on = { backgroundColor: tones.brand.tint, borderColor: tones.brand.fill };
  const off = { backgroundColor: card, borderColor: outline };
  return (
    <Line role="radiogroup" aria-label="Plan" gap="md" style={styles.plans}>
      {plans.map((plan) => (
        <Tappable
          key={plan.id}
          role="radio"
          aria-checked={plan.id === chosen}
          onPress={() => onChoose(plan.id)}
          style={[styles.plan, plan.id === chosen ? on : off]}
        >
          <Subhead>{plan.id === 'yearly' ? 'Yearly' : 'Monthly'}</Subhead>
          <Small bold>{rateOf(plan)}</Small>
          {plan.trialDays !== null && <Small bold tone="brand">{`${plan.trialDays} days free`}</Small>}
        </Tappable>
      ))}
    </Line>
  );
}

const styles = StyleSheet.create({
  plans: { alignItems: 'stretch' },
  plan: { flex: 1, justifyContent: 'flex-start', padding: SPACE.md, borderWidth: 2, borderRadius: RADIUS.control },
});
