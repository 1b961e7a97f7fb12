import type { Material } from '@pilfer/shared/schemas';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { shallowEqual } from 'react-redux';
import { Bar } from '@/components/Bar';
import { Card } from '@/components/Card';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { useAppSelector } from '@/store/hooks';
import { SPACE, usePalette } from '@/theme';
import { KINDS } from './kinds';
import { Remedies } from './Remedies';
import { selectCourseMaterials } from './selectors';
import { selectStatus, type Stage } from './status';

export function MaterialList({ courseId }: { courseId: string }) {
  const materials = useAppSelector((state) => selectCourseMaterials(state, courseId));
  return (
    <Column gap="md">
      {materials.map((material) => (
        <MaterialCard key={material.id} material={material} />
      ))}
    </Column>
  );
}

function MaterialCard({ material }: { material: Material }) {
  const { stage, detail, share } = useAppSelector((state) => selectStatus(state, material.id), shallowEqual);
  const { textSoft } = usePalette();
  const open = () => router.push(`/material/${material.id}`);
  const marks: Partial<Record<Stage, React.ReactNode>> = {
    ready: <Pill label="Ready" tone="good" icon={Check} />,
    failed: <Pill label="Failed" tone="bad" />,
    review: <Pill label="Check text" tone="warn" onPress={() => router.push(`/material/${material.id}/text`)} />,
    offline: <CloudOff color={textSoft} size={22} />,
  };
  return (
    <Card style={{ padding: SPACE.md }}>
      <ListRow
        title={material.title}
        detail={detail}
        icon={KINDS[material.kind].icon}
        onPress={open}
        trailing={marks[stage]}
      />
      {share !== undefined && <Bar share={share} label={detail} />}
      <Remedies material={material} stage={stage} />
    </Card>
  );
}
