import type { Material } from '@pilfer/shared/schemas';
import { router, type Href } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { Line } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { useTask } from '@/components/useTask';
import { useGate } from '@/features/plans/useGate';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSlotsUsed } from './selectors';
import type { Stage } from './status';
import { retryMaterial } from './uploads';

const STUCK: Stage[] = ['signed-out', 'kept-local', 'failed'];

/** What the student can do about a material that is stuck. */
export function Remedies({ material: { id, courseId, kind }, stage }: { material: Material; stage: Stage }) {
  const dispatch = useAppDispatch();
  const used = useAppSelector(selectSlotsUsed);
  const gate = useGate();
  const [run] = useTask();
  if (!STUCK.includes(stage)) return null;

  const failed = stage === 'failed';
  // A failed material gave up its slot, and needs one again.
  const revive = (action: () => void) => () => (failed ? gate('materials', action, used) : action());
  const open = (href: Href) => revive(() => router.push(href));
  return (
    <Line wrap gap="xs">
      {stage === 'signed-out' && <Pill label="Sign in to read this" tone="solid" onPress={open('/sign-in')} />}
      {failed && (
        <Pill label="Retry" tone="bad" icon={RotateCw} onPress={revive(() => run(() => dispatch(retryMaterial(id))))} />
      )}
      {failed && kind !== 'pdf' && (
        <Pill label="Retake" tone="brand" onPress={open(`/course/${courseId}/scan?material=${id}`)} />
      )}
      <Pill label="Paste the text instead" tone="brand" onPress={open(`/course/${courseId}/paste?material=${id}`)} />
    </Line>
  );
}
