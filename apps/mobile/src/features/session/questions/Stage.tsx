import type { Question, QuestionOf, QuestionType } from '@pilfer/shared/schemas';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Line } from '@/components/Layout';
import { screenStyles } from '@/components/Screen';
import { Eyebrow, Headline, Small, Subhead } from '@/components/Type';
import { SPACE } from '@/theme';

export type QuestionProps<Type extends QuestionType> = {
  question: QuestionOf<Type>;
  seed: string;
  /** Null until the question is answered. */
  feedback: ReactNode;
  onAnswer: (correct: boolean) => void;
};

const NAMES: Record<QuestionType, string> = {
  mcq: 'Quick quiz',
  match: 'Match rush',
  order: 'Order the steps',
  fix: 'Fix the mistake',
  label: 'Label the diagram',
};
const LONG_PROMPT = 90;

type Props = {
  question: Question;
  feedback: ReactNode;
  hint?: string;
  accessory?: ReactNode;
  /** The main button. Feedback takes its place. */
  action?: ReactNode;
  children: ReactNode;
};

/** The frame that every type of question shares. */
export function Stage({ question, feedback, hint, accessory, action, children }: Props) {
  const { prompt } = question.payload;
  const scroller = useRef<ScrollView>(null);
  const keepAnswersInView = () => feedback && scroller.current?.scrollToEnd({ animated: false });
  const Prompt = prompt.length > LONG_PROMPT ? Subhead : Headline;
  // A heading can hold the answer, so the topic is named only afterwards.
  const topic = feedback && question.topic ? ` · ${question.topic}` : '';
  return (
    <>
      <Line style={[screenStyles.column, styles.kind]}>
        <Eyebrow numberOfLines={1} style={styles.fill}>{`${NAMES[question.type]}${topic}`}</Eyebrow>
        {accessory}
      </Line>
      <ScrollView
        ref={scroller}
        onLayout={keepAnswersInView}
        style={styles.fill}
        contentContainerStyle={screenStyles.column}
      >
        <Animated.View testID={`question-${question.id}`} entering={FadeIn.duration(180)} style={styles.content}>
          <Prompt role="heading">{prompt}</Prompt>
          {hint !== undefined && !feedback && <Small soft>{hint}</Small>}
          {children}
        </Animated.View>
      </ScrollView>
      <View style={[screenStyles.column, styles.footer]}>{feedback ?? action}</View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  kind: { minHeight: 34 },
  content: { gap: SPACE.md, paddingVertical: SPACE.sm },
  footer: { paddingTop: SPACE.sm, paddingBottom: SPACE.lg },
});
