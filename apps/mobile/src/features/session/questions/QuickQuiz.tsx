import { useState } from 'react';
import { RaisedButton } from '@/components/Buttons';
import { Options } from './Options';
import { Stage, type QuestionProps } from './Stage';

export function QuickQuiz({ question, seed, feedback, onAnswer }: QuestionProps<'mcq'>) {
  const { options, answer } = question.payload;
  const [chosen, setChosen] = useState<number | null>(null);
  const check = <RaisedButton label="Check" disabled={chosen === null} onPress={() => onAnswer(chosen === answer)} />;
  return (
    <Stage question={question} feedback={feedback} action={check}>
      <Options texts={options} seed={seed} chosen={chosen} right={feedback ? answer : null} onChoose={setChosen} />
    </Stage>
  );
}
