import { countOf } from '@pilfer/shared/basics';
import { pastedTextProblem } from '@pilfer/shared/gate';
import { LIMITS } from '@pilfer/shared/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { RaisedButton } from '@/components/Buttons';
import { FormInput } from '@/components/FormInput';
import { Screen } from '@/components/Screen';
import { useLeaveGuard } from '@/components/useLeaveGuard';
import { useTask } from '@/components/useTask';
import { selectCourse } from '@/features/courses/selectors';
import { fingerprintOfText } from '@/lib/fingerprint';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { addPasted, renameMaterial, saveText } from './actions';
import { Gone } from './Gone';
import { selectMaterial } from './selectors';

const TITLE_CHARS = 60;
const firstLineOf = (text: string) => /[\p{L}\p{N}].*/u.exec(text)?.[0].slice(0, TITLE_CHARS) ?? '';

/** With `material`, the text stands in for a file that has not been read. */
export function PasteScreen() {
  const { id: courseId, material: unreadId = '' } = useLocalSearchParams<{ id: string; material?: string }>();
  const dispatch = useAppDispatch();
  const course = useAppSelector((state) => selectCourse(state, courseId));
  const unread = useAppSelector((state) => selectMaterial(state, unreadId));
  const [title, setTitle] = useState(unread?.title ?? '');
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<string | null>(null);
  const [run, busy] = useTask(setProblem);
  const release = useLeaveGuard(text.trim() !== '');
  if (!course) return <Gone what="course" />;

  async function save() {
    const refusal = pastedTextProblem(text);
    if (refusal) return setProblem(refusal.message);
    if (unread) {
      await dispatch(saveText(unread, [{ number: 1, text }]));
      await dispatch(renameMaterial(unread.id, title.trim() || unread.title));
    } else {
      const fingerprint = await fingerprintOfText(text.trim());
      await dispatch(
        addPasted({ courseId, kind: 'text', title: title.trim() || firstLineOf(text), fingerprint }, text),
      );
    }
    release();
    if (router.canGoBack()) router.back();
    else router.replace(`/course/${courseId}/add`);
  }

  return (
    <Screen
      back={course.name}
      title="Paste text"
      footer={
        <>
          {problem !== null && <Banner tone="bad" message={problem} />}
          <RaisedButton label="Write questions" busy={busy} onPress={() => run(save)} />
        </>
      }
    >
      <FormInput
        label="Title"
        placeholder="Optional"
        value={title}
        onChangeText={setTitle}
        maxLength={LIMITS.titleChars}
      />
      <FormInput
        label="Your notes"
        placeholder="Definitions, lists, steps and dates make the best questions."
        hint={`${text.length.toLocaleString('en-GB')} of ${countOf(LIMITS.pastedChars, 'character')}`}
        multiline
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          setProblem(null);
        }}
        style={{ height: 320 }}
      />
    </Screen>
  );
}
