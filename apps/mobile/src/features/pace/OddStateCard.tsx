import { percentOf } from '@pilfer/shared/basics';
import type { Running, Standing } from '@pilfer/shared/pace';
import type { Course } from '@pilfer/shared/schemas';
import { router } from 'expo-router';
import { useState } from 'react';
import { RaisedButton } from '@/components/Buttons';
import { Card } from '@/components/Card';
import { CatSays } from '@/components/CatSays';
import { ExamDateSheet } from './ExamDateSheet';

type Odd = Exclude<Standing, Running>;

function wordsFor({ kind, actual }: Odd): [headline: string, message: string, action: string] {
  const mastered = `${percentOf(actual)} mastered`;
  switch (kind) {
    case 'noExam':
      return ['When is the exam?', `You have ${mastered}. Give me the date and I will keep pace.`, 'Set exam date'];
    case 'noNotes':
      return ['Nothing to measure yet', 'The gauge starts once this course has questions.', 'Add notes'];
    case 'examDone':
      return ['Exam done', `You have ${mastered}, and it all carries over.`, 'Set next exam'];
    case 'examBeforeStart':
      return ['Check the exam date', 'It falls before you added this course.', 'Set exam date'];
  }
}

/** Stands in for the gauge while it has nothing to show, with the one step that starts it. */
export function OddStateCard({ course, standing }: { course: Course; standing: Odd }) {
  const [asking, setAsking] = useState(false);
  const [headline, message, action] = wordsFor(standing);
  const act = () => (standing.kind === 'noNotes' ? router.push(`/course/${course.id}/add`) : setAsking(true));
  return (
    <Card>
      <CatSays mood={standing.kind === 'examDone' ? 'happy' : 'smug'} size={88} headline={headline} message={message} />
      <RaisedButton label={action} onPress={act} />
      {asking && <ExamDateSheet course={course} onClose={() => setAsking(false)} />}
    </Card>
  );
}
