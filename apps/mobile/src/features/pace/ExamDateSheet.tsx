import { percentOf } from '@pilfer/shared/basics';
import { expectedMastery } from '@pilfer/shared/pace';
import { daySchema, type Course } from '@pilfer/shared/schemas';
import { useState } from 'react';
import { QuietButton, RaisedButton } from '@/components/Buttons';
import { MomentInput } from '@/components/MomentInput';
import { Sheet } from '@/components/Sheet';
import { useTask } from '@/components/useTask';
import { setExamDate } from '@/features/courses/actions';
import { selectToday } from '@/store/clock';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export function ExamDateSheet({ course, onClose }: { course: Course; onClose: () => void }) {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const isComing = (day: string | null): day is string => daySchema.safeParse(day).success && (day ?? '') >= today;
  const [day, setDay] = useState(isComing(course.examDate) ? course.examDate : null);
  const [error, setError] = useState<string | null>(null);
  const [run, busy] = useTask(setError);
  const save = () => {
    if (isComing(day)) void run(() => dispatch(setExamDate(course.id, day)).then(onClose));
    else setError('Choose today or a later date.');
  };
  const expected = isComing(day) ? expectedMastery({ createdOn: course.createdOn, examOn: day, today }) : null;
  return (
    <Sheet title="When is the exam?" onClose={onClose}>
      <MomentInput
        kind="date"
        label="Exam date"
        value={day}
        onChange={(chosen) => {
          setDay(chosen);
          setError(null);
        }}
        hint={expected === null ? undefined : `With this date the gauge expects ${percentOf(expected)} by today.`}
        error={error}
        autoOpen
      />
      <RaisedButton label="Save" onPress={save} busy={busy} />
      <QuietButton label="Cancel" onPress={onClose} />
    </Sheet>
  );
}
