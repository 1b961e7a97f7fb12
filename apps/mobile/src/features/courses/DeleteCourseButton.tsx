import { SESSION_LENGTH, type Course } from '@pilfer/shared/schemas';
import { QuietButton } from '@/components/Buttons';
import { useConfirm } from '@/components/Confirm';
import { useTask } from '@/components/useTask';
import { selectPlayable } from '@/features/study/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { deleteCourse } from './actions';

export function DeleteCourseButton({ course, onDeleted }: { course: Course; onDeleted: () => void }) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [run, busy] = useTask();
  const playable = useAppSelector(selectPlayable);

  async function remove() {
    const left = playable.filter((question) => question.courseId !== course.id).length;
    const warning =
      left < SESSION_LENGTH && left < playable.length
        ? ` That leaves ${left} of the ${SESSION_LENGTH} questions that a session needs, so you could not unlock your apps until you add notes.`
        : '';
    const message = `Its materials, topics and questions go for good. Your ranks stay.${warning}`;
    if (!(await confirm({ title: `Delete ${course.name}?`, message, yes: 'Delete for good', danger: true }))) return;
    await dispatch(deleteCourse(course.id));
    onDeleted();
  }
  return <QuietButton label="Delete course" tone="bad" busy={busy} onPress={() => run(remove)} />;
}
