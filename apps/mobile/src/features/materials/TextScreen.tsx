import { countOf } from '@pilfer/shared/basics';
import { pastedTextProblem } from '@pilfer/shared/gate';
import { LIMITS, type Material, type NotePage } from '@pilfer/shared/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { QuietButton, RaisedButton } from '@/components/Buttons';
import { FormInput } from '@/components/FormInput';
import { Column } from '@/components/Layout';
import { goBack, Screen } from '@/components/Screen';
import { toast } from '@/components/Toasts';
import { Body } from '@/components/Type';
import { useLeaveGuard } from '@/components/useLeaveGuard';
import { useTask } from '@/components/useTask';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { saveText } from './actions';
import { Gone } from './Gone';
import { PageImage } from './PageImage';
import { selectMaterial } from './selectors';
import { usePages } from './usePages';

function problemWith({ kind }: Material, pages: NotePage[]): string | undefined {
  const text = pages.map((page) => page.text).join('');
  if (kind === 'text' || text.trim() === '') return pastedTextProblem(text)?.message;
  const excess = text.length - LIMITS.notesChars;
  return excess > 0 ? `This is ${countOf(excess, 'character')} more than one material can hold.` : undefined;
}

/** Edits a material's text. While some pages are doubtful it shows those alone, each beside its photo. */
export function TextScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const dispatch = useAppDispatch();
  const material = useAppSelector((state) => selectMaterial(state, id));
  const { pages = [], problem: unreadable } = usePages(id);
  const [edits, setEdits] = useState<Record<number, string>>({});
  const [problem, setProblem] = useState<string>();
  const [run, busy] = useTask(setProblem);
  const edited = pages.map((page) => ({ ...page, text: edits[page.number] ?? page.text }));
  const dirty = edited.some((page, at) => page.text !== pages[at]?.text);
  const release = useLeaveGuard(dirty);
  if (!material) return <Gone what="material" />;

  const doubtful = edited.filter(({ needsReview }) => needsReview);
  const reviewing = doubtful.length > 0;
  const save = async () => {
    const refusal = problemWith(material, edited);
    if (refusal) return setProblem(refusal);
    toast(`${countOf(await dispatch(saveText(material, edited)), 'question')} written.`);
    release();
    goBack();
  };
  const shownProblem = problem ?? unreadable;
  return (
    <Screen
      back={material.title}
      title={reviewing ? 'Check the text' : 'Edit text'}
      footer={
        <>
          {shownProblem !== undefined && <Banner tone="bad" message={shownProblem} />}
          <RaisedButton
            label="Save and write questions"
            busy={busy}
            disabled={!dirty && !reviewing}
            onPress={() => run(save)}
          />
        </>
      }
    >
      <Body soft>
        {reviewing
          ? 'I may have misread this. Correct it, and I will write questions from what you confirm.'
          : 'Saving writes the questions afresh. You keep your mastery of the concepts that remain.'}
      </Body>
      {(reviewing ? doubtful : edited).map(({ number, text, needsReview }) => (
        <Column key={number}>
          {needsReview && <PageImage materialId={id} page={number} />}
          <FormInput
            label={material.kind === 'text' ? 'Your notes' : `Page ${number}`}
            multiline
            value={text}
            onChangeText={(typed) => {
              setEdits({ ...edits, [number]: typed });
              setProblem(undefined);
            }}
            style={{ height: pages.length === 1 && !reviewing ? 420 : 220 }}
          />
        </Column>
      ))}
      {reviewing && material.kind !== 'pdf' && (
        <QuietButton
          label="Retake the pages"
          onPress={() => router.replace(`/course/${material.courseId}/scan?material=${id}`)}
        />
      )}
    </Screen>
  );
}
