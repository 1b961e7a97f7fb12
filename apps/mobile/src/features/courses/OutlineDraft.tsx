import ListTree from 'lucide-react-native/icons/list-tree';
import { useState, type ComponentProps } from 'react';
import { Banner } from '@/components/Banner';
import { QuietButton } from '@/components/Buttons';
import { useTask } from '@/components/useTask';
import { useGate } from '@/features/plans/useGate';
import { useAppDispatch } from '@/store/hooks';
import { draftOutline, type Drafted } from './outline';

type Notice = ComponentProps<typeof Banner>;

function noticeOf({ subject, added }: Drafted): Notice {
  if (subject === null)
    return {
      message: 'I do not know the usual topics of this subject. Add your own, or add notes and I will find them.',
    };
  if (!added) return { tone: 'plain', message: `There are no more typical topics for ${subject} to add.` };
  return {
    tone: 'brand',
    message: `These drafts are typical for ${subject}. They are not your university's syllabus.`,
  };
}

/** `saveCourse` resolves with the course's id, or null while its form is wrong. */
export function OutlineDraft({ saveCourse }: { saveCourse: () => Promise<string | null> }) {
  const dispatch = useAppDispatch();
  const gate = useGate();
  const [notice, setNotice] = useState<Notice | null>(null);
  const [run, busy] = useTask((message) => setNotice({ message }));
  async function draft() {
    setNotice(null);
    const courseId = await saveCourse();
    if (courseId) setNotice(noticeOf(await dispatch(draftOutline(courseId))));
  }
  return (
    <>
      <QuietButton
        label="Draft outline"
        icon={ListTree}
        outlined
        busy={busy}
        onPress={() => gate('outlines', () => void run(draft))}
      />
      {notice && <Banner {...notice} />}
    </>
  );
}
