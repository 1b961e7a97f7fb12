import type { Question } from '@pilfer/shared/schemas';
import { useState, type ReactNode } from 'react';
import { FixMistake } from './FixMistake';
import { LabelDiagram } from './LabelDiagram';
import { MatchRush } from './MatchRush';
import { OrderSteps } from './OrderSteps';
import { QuickQuiz } from './QuickQuiz';

type Props = {
  question: Question;
  seed: string;
  feedback: ReactNode;
  onAnswer: (correct: boolean, ms: number) => void;
};

/** Shows a question by its type, and times the answer. */
export function Asked({ question, onAnswer, ...rest }: Props) {
  const [shownAt] = useState(Date.now);
  const shared = { ...rest, onAnswer: (correct: boolean) => onAnswer(correct, Math.max(0, Date.now() - shownAt)) };
  switch (question.type) {
    case 'mcq':
      return <QuickQuiz question={question} {...shared} />;
    case 'match':
      return <MatchRush question={question} {...shared} />;
    case 'order':
      return <OrderSteps question={question} {...shared} />;
    case 'fix':
      return <FixMistake question={question} {...shared} />;
    case 'label':
      return <LabelDiagram question={question} {...shared} />;
  }
}
