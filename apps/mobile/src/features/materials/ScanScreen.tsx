import { countOf } from '@pilfer/shared/basics';
import { LIMITS } from '@pilfer/shared/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { Linking } from 'react-native';
import { Banner } from '@/components/Banner';
import { QuietButton, RaisedButton } from '@/components/Buttons';
import { CatSays } from '@/components/CatSays';
import { Screen } from '@/components/Screen';
import { useLeaveGuard } from '@/components/useLeaveGuard';
import { useTask } from '@/components/useTask';
import { selectCourse } from '@/features/courses/selectors';
import { takePhoto } from '@/lib/picking';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { Gone } from './Gone';
import { preparePhotos } from './prepare';
import { ScannedPage, type Shot } from './ScannedPage';
import { queueFiles, replaceFiles } from './uploads';
import { datedTitle } from './useImports';

const DISCARD = {
  title: 'Discard these pages?',
  message: 'They have not been added yet.',
  yes: 'Discard',
  no: 'Keep scanning',
  danger: true,
};

/** With `material`, the pages replace those of a material that could not be read. */
export function ScanScreen() {
  const { id: courseId, material: replacedId } = useLocalSearchParams<{ id: string; material?: string }>();
  const dispatch = useAppDispatch();
  const course = useAppSelector((state) => selectCourse(state, courseId));
  const [shots, setShots] = useState<Shot[]>([]);
  const [denied, setDenied] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  const [runCamera] = useTask(setProblem);
  const [runSave, saving] = useTask(setProblem);
  const release = useLeaveGuard(shots.length > 0, DISCARD);
  if (!course) return <Gone what="course" />;

  const shoot = (replaced?: Shot) =>
    runCamera(async () => {
      setProblem(null);
      const photo = await takePhoto();
      setDenied(photo === 'denied');
      if (typeof photo === 'string') return;
      const fresh = { ...photo, turns: 0 };
      setShots((held) => (replaced ? held.map((shot) => (shot === replaced ? fresh : shot)) : [...held, fresh]));
    });

  function move(shot: Shot, to: number) {
    const others = shots.filter((other) => other !== shot);
    setShots([...others.slice(0, to), shot, ...others.slice(to)]);
  }

  async function save() {
    const { files, fingerprint } = await preparePhotos(shots);
    if (replacedId) await dispatch(replaceFiles(replacedId, fingerprint, files));
    else await dispatch(queueFiles({ courseId, kind: 'scan', title: datedTitle('Scan'), fingerprint }, files));
    release();
    if (router.canGoBack()) router.back();
    else router.replace(`/course/${courseId}/add`);
  }

  const full = shots.length >= LIMITS.pages;
  return (
    <Screen
      back={course.name}
      title="Scan pages"
      footer={
        <>
          {problem !== null && <Banner tone="bad" message={problem} />}
          {denied && (
            <Banner
              message="Pilfer is not allowed to use the camera. Allow it in Settings, or go back and import photos."
              actions={[{ label: 'Open Settings', onPress: () => void Linking.openSettings() }]}
            />
          )}
          {shots.length === 0 ? (
            <RaisedButton label="Take a photo" icon={Camera} onPress={() => shoot()} />
          ) : (
            <>
              <QuietButton
                label={full ? `A scan holds ${LIMITS.pages} pages` : 'Add a page'}
                icon={Camera}
                outlined
                disabled={full || saving}
                onPress={() => shoot()}
              />
              <RaisedButton
                label={`Read ${countOf(shots.length, 'page')}`}
                busy={saving}
                onPress={() => runSave(save)}
              />
            </>
          )}
        </>
      }
    >
      {shots.length === 0 && (
        <CatSays
          mood="curious"
          headline="One page at a time"
          message="Lay the page flat in good light, and fill the frame with it."
        />
      )}
      {shots.map((shot, at) => (
        <ScannedPage
          key={shot.uri}
          shot={shot}
          number={at + 1}
          last={at === shots.length - 1}
          onMove={(by) => move(shot, at + by)}
          onRetake={() => shoot(shot)}
          onRotate={() =>
            setShots(shots.map((other) => (other === shot ? { ...shot, turns: (shot.turns + 1) % 4 } : other)))
          }
          onRemove={() => setShots(shots.filter((other) => other !== shot))}
        />
      ))}
    </Screen>
  );
}
