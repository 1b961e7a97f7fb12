import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { QuietButton, RaisedButton } from '@/components/Buttons';
import { useTask } from '@/components/useTask';
import { selectSignedIn } from '@/features/account/selectors';
import { SignInForm } from '@/features/account/SignInForm';
import { useCourseForm } from '@/features/courses/CourseFields';
import { selectCourses } from '@/features/courses/selectors';
import { notices } from '@/lib/notices';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { commit, ONLY } from '@/store/records';
import { AppsStep, PermissionStep, ScheduleStep } from './LockSteps';
import { Step, type StepProps } from './Step';

function IntroStep(step: StepProps) {
  return (
    <Step
      {...step}
      mood="smug"
      headline="I am Pilfer. I steal apps."
      message="Each day I take the ones that distract you. Answer 8 questions from your own notes, and they are yours until midnight."
      footer={<RaisedButton label="Get started" onPress={step.next} />}
    />
  );
}

function CourseStep(step: StepProps) {
  const [course] = useAppSelector(selectCourses);
  const { fields, save } = useCourseForm(course);
  const [run, busy] = useTask();
  const footer = (
    <RaisedButton label="Save course" busy={busy} onPress={() => run(async () => (await save()) && step.next())} />
  );
  return (
    <Step
      {...step}
      form
      mood="curious"
      headline="Your first course"
      message="Only the name is needed. An exam date turns on the pace gauge."
      footer={footer}
    >
      {fields}
    </Step>
  );
}

/** The first shield goes up only after this step, so the mail app with the code stays within reach. */
function SignInStep(step: StepProps) {
  const dispatch = useAppDispatch();
  const [course] = useAppSelector(selectCourses);
  const [run, busy] = useTask();
  const [arrivedSignedIn] = useState(useAppSelector(selectSignedIn));
  const finish = () =>
    run(async () => {
      await notices.askPermission();
      await dispatch(
        commit(({ state, now }) => {
          const deviceId = state.records.tables.device[ONLY]?.deviceId ?? now.toString(36);
          return [{ table: 'device', row: { id: ONLY, deviceId, onboarded: true } }];
        }),
      );
      router.replace('/');
      if (course) router.push(`/course/${course.id}/add`);
    });
  if (arrivedSignedIn)
    return (
      <Step
        {...step}
        mood="happy"
        headline="You are signed in"
        message="I keep a copy of your progress."
        footer={<RaisedButton label="Add material" busy={busy} onPress={finish} />}
      />
    );
  return (
    <Step
      {...step}
      form
      mood="happy"
      headline="Keep a copy?"
      message="Sign in to have PDFs and photos read, and to back up your progress. Or skip it, and nothing leaves this phone."
      footer={<QuietButton outlined label="Skip for now" busy={busy} onPress={finish} />}
    >
      <SignInForm onDone={finish} />
    </Step>
  );
}

const STEPS = [IntroStep, PermissionStep, AppsStep, ScheduleStep, CourseStep, SignInStep];

export function OnboardingScreen() {
  const [place, setPlace] = useState(0);
  const Current = STEPS[place] ?? IntroStep;

  useEffect(() => {
    if (Platform.OS !== 'android' || place === 0) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => (setPlace(place - 1), true));
    return () => subscription.remove();
  }, [place]);

  return (
    <Current
      place={place}
      count={STEPS.length}
      next={() => setPlace(place + 1)}
      back={place ? () => setPlace(place - 1) : undefined}
    />
  );
}
