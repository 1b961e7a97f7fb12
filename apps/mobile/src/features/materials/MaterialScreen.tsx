import { countOf } from '@pilfer/shared/basics';
import { materialTitleSchema, SESSION_LENGTH } from '@pilfer/shared/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { Banner } from '@/components/Banner';
import { Bar } from '@/components/Bar';
import { QuietButton, RaisedButton } from '@/components/Buttons';
import { Card } from '@/components/Card';
import { useConfirm } from '@/components/Confirm';
import { ListRow } from '@/components/ListRow';
import { NameSheet } from '@/components/NameSheet';
import { goBack, Screen } from '@/components/Screen';
import { Body, Eyebrow, Small } from '@/components/Type';
import { useTask } from '@/components/useTask';
import { selectCourse } from '@/features/courses/selectors';
import { selectPlayable } from '@/features/study/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { deleteMaterial, renameMaterial } from './actions';
import { Gone } from './Gone';
import { QuestionList } from './QuestionList';
import { Remedies } from './Remedies';
import { selectMaterial } from './selectors';
import { selectStatus } from './status';
import { usePages } from './usePages';
import { WriterCard } from './WriterCard';

const PREVIEW_CHARS = 600;

export function MaterialScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const material = useAppSelector((state) => selectMaterial(state, id));
  const course = useAppSelector((state) => selectCourse(state, material?.courseId ?? ''));
  const bank = useAppSelector(({ records }) => records.tables.bank[id]);
  const { stage, detail, share } = useAppSelector((state) => selectStatus(state, id), shallowEqual);
  const playable = useAppSelector(selectPlayable);
  const { pages, problem } = usePages(id);
  const [renaming, setRenaming] = useState(false);
  const [run] = useTask();
  if (!material) return <Gone what="material" />;

  async function remove() {
    const left = playable.filter(({ sourceMaterialId }) => sourceMaterialId !== id).length;
    const warning =
      left < SESSION_LENGTH && left < playable.length
        ? ` That leaves ${countOf(left, 'question')}, and a session needs ${SESSION_LENGTH}, so you will have to add notes before your next one.`
        : '';
    const message = `Its text, files and questions go for good.${warning}`;
    if (!(await confirm({ title: 'Delete this material?', message, yes: 'Delete', danger: true }))) return;
    await dispatch(deleteMaterial(id));
    goBack();
  }

  const editText = () => router.push(`/material/${id}/text`);
  const written = stage === 'ready' || stage === 'empty';
  return (
    <Screen
      back={course?.name ?? 'Back'}
      title={material.title}
      footer={stage === 'review' && <RaisedButton label="Check the text" onPress={editText} />}
    >
      {written && bank ? (
        <WriterCard bank={bank} summary={detail} />
      ) : (
        <Card>
          <Body bold tone={stage === 'failed' ? 'bad' : undefined}>
            {detail}
          </Body>
          {share !== undefined && <Bar share={share} label={detail} />}
          <Remedies material={material} stage={stage} />
        </Card>
      )}
      {problem !== undefined && <Banner tone="bad" message={problem} />}
      {pages && (
        <Card>
          <Eyebrow role="heading">Text</Eyebrow>
          <Small soft numberOfLines={5}>
            {pages
              .map(({ text }) => text.slice(0, PREVIEW_CHARS))
              .join('\n')
              .slice(0, PREVIEW_CHARS)
              .replace(/^#+ |\*\*/gm, '')
              .replace(/\n+/g, '\n')}
          </Small>
          {written && <QuietButton label="Edit text" outlined onPress={editText} />}
        </Card>
      )}
      {stage === 'ready' && bank && <QuestionList questions={bank.questions} />}
      <Card>
        <ListRow title="Rename" icon={Pencil} onPress={() => setRenaming(true)} />
        <ListRow title="Delete material" icon={Trash} tone="bad" onPress={() => run(remove)} />
      </Card>
      {renaming && (
        <NameSheet
          title="Rename material"
          initial={material.title}
          schema={materialTitleSchema}
          onSave={(title) => dispatch(renameMaterial(id, title))}
          onClose={() => setRenaming(false)}
        />
      )}
    </Screen>
  );
}
