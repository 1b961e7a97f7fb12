import type { ReactNode } from 'react';
import { Bar } from '@/components/Bar';
import type { Mood } from '@/components/cat/Cat';
import { CatSays } from '@/components/CatSays';
import { Column } from '@/components/Layout';
import { Screen } from '@/components/Screen';

export type StepProps = { place: number; count: number; next: () => void; back?: () => void };
type Props = StepProps & {
  mood: Mood;
  headline: string;
  message: string;
  footer: ReactNode;
  form?: boolean;
  children?: ReactNode;
};

/** One page of onboarding. The cat shrinks to make room for a form. */
export function Step({ place, count, back, footer, form, children, ...says }: Props) {
  return (
    <Screen back={back && 'Back'} onBack={back} footer={footer}>
      {place > 0 && <Bar label={`Step ${place} of ${count - 1}`} share={place / (count - 1)} />}
      <Column gap="md" style={!form && { flexGrow: 1, justifyContent: 'center' }}>
        <CatSays mood={says.mood} headline={says.headline} message={says.message} size={form ? 84 : 190} />
        {children}
      </Column>
    </Screen>
  );
}
