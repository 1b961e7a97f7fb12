import { countOf } from '@pilfer/shared/basics';
import { SESSION_LENGTH, type Material } from '@pilfer/shared/schemas';
import { prepareWriter } from '@pilfer/shared/writer';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { QuietButton, RaisedButton } from '@/components/Buttons';
import { CatSays } from '@/components/CatSays';
import { Line } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { SolidCard } from '@/components/SolidCard';
import { Eyebrow, Subhead } from '@/components/Type';
import { selectCourse } from '@/features/courses/selectors';
import { selectAllowance } from '@/features/plans/selectors';
import { useGate } from '@/features/plans/useGate';
import { selectPlayable } from '@/features/study/selectors';
import { useAppSelector } from '@/store/hooks';
import { ON_SOLID } from '@/theme';
import { Gone } from './Gone';
import { KINDS } from './kinds';
import { MaterialList } from './MaterialList';
import { selectCourseMaterials, selectSlotsUsed } from './selectors';
import { selectStatus } from './status';
import { useImports } from './useImports';

export function AddMaterialScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const course = useAppSelector((state) => selectCourse(state, id));
  const materials = useAppSelector((state) => selectCourseMaterials(state, id));
  const settled = useAppSelector((state) => {
    const stages = materials.map((material) => selectStatus(state, material.id).stage);
    return !stages.includes('working') && stages.some((stage) => stage === 'ready' || stage === 'empty');
  });
  const playable = useAppSelector(selectPlayable);
  const used = useAppSelector(selectSlotsUsed);
  const allowance = useAppSelector(selectAllowance);
  const gate = useGate();
  const imports = useImports(id);
  // A failure to load shows when questions are written.
  useEffect(() => void prepareWriter().catch(() => undefined), []);
  if (!course) return <Gone what="course" />;

  const own = playable.filter(({ courseId }) => courseId === id).length;
  const tile = (kind: Material['kind'], action: () => void) => (
    <Tile kind={kind} onPress={() => gate('materials', action, used)} />
  );
  return (
    <Screen
      back={course.name}
      title="Add material"
      footer={
        <>
          {own > 0 && playable.length >= SESSION_LENGTH && (
            <RaisedButton label="Start session" onPress={() => router.push(`/session?course=${id}`)} />
          )}
          <QuietButton label="Go to Today" onPress={() => router.dismissTo('/')} />
        </>
      }
    >
      <Line gap="md" wrap style={styles.tiles}>
        {tile('scan', () => router.push(`/course/${id}/scan`))}
        {tile('pdf', imports.addPdfs)}
        {tile('photo', imports.addPhotos)}
        {tile('text', () => router.push(`/course/${id}/paste`))}
      </Line>
      {!allowance.subscribed && <Eyebrow>{`${used} of ${allowance.materials} free materials`}</Eyebrow>}
      {imports.busy && <Banner tone="brand" message="Getting your files ready" />}
      {imports.problems.map((problem, at) => (
        <Banner key={at} tone="bad" message={problem} />
      ))}
      {settled && own < SESSION_LENGTH && (
        <Banner
          message={`These notes give ${countOf(own, 'question')} that you can play, and a session needs ${SESSION_LENGTH}. Add more notes: definitions, lists and steps work best.`}
        />
      )}
      {materials.length === 0 && (
        <CatSays
          mood="curious"
          size={110}
          headline="Show me your notes"
          message="Slides, a handout or a page of your own. I will write the questions."
        />
      )}
      <MaterialList courseId={id} />
    </Screen>
  );
}

function Tile({ kind, onPress }: { kind: Material['kind']; onPress: () => void }) {
  const { label, icon: Icon, solid } = KINDS[kind];
  return (
    <SolidCard solid={solid} aria-label={label} onPress={onPress} style={styles.tile}>
      <Icon color={ON_SOLID} size={28} style={styles.icon} />
      <Subhead colour={ON_SOLID}>{label}</Subhead>
    </SolidCard>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: { flexGrow: 1, flexBasis: '40%', minHeight: 104 },
  icon: { position: 'relative' },
});
