import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { RaisedButton } from '@/components/Buttons';
import { goBack, Screen } from '@/components/Screen';
import { toast } from '@/components/Toasts';
import { Subhead } from '@/components/Type';
import { useLeaveGuard } from '@/components/useLeaveGuard';
import { useTask } from '@/components/useTask';
import { useGate } from '@/features/plans/useGate';
import { useAppSelector } from '@/store/hooks';
import { SPACE } from '@/theme';
import { useCourseForm } from './CourseFields';
import { DeleteCourseButton } from './DeleteCourseButton';
import { MissingCourse, showCourses } from './MissingCourse';
import { OutlineDraft } from './OutlineDraft';
import { selectCourse, selectCourses } from './selectors';
import { TopicEditor } from './TopicEditor';

/** Edits the course in the address, or makes a new one. Drafting an outline saves the course first. */
export function CourseEditScreen() {
  const { id: openedId } = useLocalSearchParams<{ id?: string }>();
  const [id, setId] = useState(openedId);
  const course = useAppSelector((state) => (id ? selectCourse(state, id) : undefined));
  const courseCount = useAppSelector(selectCourses).length;
  const form = useCourseForm(course);
  const gone = id !== undefined && !course;
  const release = useLeaveGuard(form.dirty && !gone);
  const gate = useGate();
  const [run, busy] = useTask();
  if (gone) return <MissingCourse />;

  async function saveCourse() {
    const savedId = await form.save();
    if (savedId) setId(savedId);
    else toast('Check the fields marked in red.');
    return savedId;
  }

  async function saveAndLeave() {
    const savedId = await saveCourse();
    if (!savedId) return;
    release();
    if (openedId) goBack();
    else router.replace(`/course/${savedId}`);
  }

  const finish = () => void run(saveAndLeave);
  const onSave = course ? finish : () => gate('courses', finish, courseCount);
  return (
    <Screen
      title={openedId ? 'Edit course' : 'New course'}
      back={openedId && course ? course.name : 'Courses'}
      footer={<RaisedButton label="Save course" busy={busy} onPress={onSave} />}
    >
      {form.fields}
      <Subhead role="heading" style={{ marginTop: SPACE.md }}>
        Topics
      </Subhead>
      <OutlineDraft saveCourse={saveCourse} />
      {course && <TopicEditor courseId={course.id} />}
      {course && (
        <DeleteCourseButton
          course={course}
          onDeleted={() => {
            release();
            showCourses();
          }}
        />
      )}
    </Screen>
  );
}
