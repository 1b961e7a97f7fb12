import type { Material } from '@pilfer/shared/schemas';
import { router } from 'expo-router';
import { Line } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import type { Stage } from './status';

/** What the student can do about a material that is stuck. */
export function Remedies({ material: { id, courseId }, stage }: { material: Material; stage: Stage }) {
  if (stage !== 'signed-out') return null;
  return (
    <Line wrap>
      <Pill label="Sign in to read this" tone="solid" onPress={() => router.push('/sign-in')} />
      <Pill label="Paste the text instead" onPress={() => router.push(`/course/${courseId}/paste?material=${id}`)} />
    </Line>
  );
}
