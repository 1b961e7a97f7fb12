import { choiceOf } from '@pilfer/shared/gate';
import type { Question } from '@pilfer/shared/schemas';
import Flag from 'lucide-react-native/icons/flag';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, Text, useWindowDimensions } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { QuietButton, RaisedButton } from '@/components/Buttons';
import { Cat } from '@/components/cat/Cat';
import { Column, Line } from '@/components/Layout';
import { Headline, Small } from '@/components/Type';
import { useAppSelector } from '@/store/hooks';
import { RADIUS, SPACE, usePalette } from '@/theme';
import type { Outcome } from './actions';
import { quotePieces } from './quote';

/** Bad question appears where Check was, so a double tap must not reach it. */
const DOUBLE_TAP_MS = 500;

function Quote({ question }: { question: Question }) {
  const { tones, highlight } = usePalette();
  const material = useAppSelector((state) => state.records.tables.material[question.sourceMaterialId]);
  const page = material?.kind === 'text' ? '' : ` · page ${question.source.page}`;
  return (
    <Column gap="xs" style={[styles.quote, { backgroundColor: tones.brand.tint }]}>
      <Small>
        “
        {quotePieces(question).map((piece, at) => (
          <Text key={at} style={at % 2 === 1 && { backgroundColor: highlight }}>
            {piece}
          </Text>
        ))}
        ”
      </Small>
      <Small soft numberOfLines={1} ellipsizeMode="middle">{`${material?.title ?? 'Your notes'}${page}`}</Small>
    </Column>
  );
}

type Props = { outcome: Outcome; last: boolean; onNext: () => void; onBad: () => void };

export function Feedback({ outcome: { question, correct }, last, onNext, onBad }: Props) {
  const { sheet, tones, shadow } = usePalette();
  const { height } = useWindowDimensions();
  const tone = correct ? 'good' : 'bad';
  const key = choiceOf(question)?.key;
  const verdict = correct ? 'Correct' : 'Not quite';
  const detail = correct
    ? 'Just as your notes say.'
    : key
      ? `The answer is ${key}.`
      : 'The right answers are shown above.';

  const [settled, setSettled] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${verdict}. ${detail}`), [verdict, detail]);

  return (
    <Animated.View
      entering={FadeInDown.duration(160)}
      style={[styles.card, { backgroundColor: sheet, boxShadow: `0 5px 0 ${tones[tone].fill}, ${shadow}` }]}
    >
      <ScrollView tabIndex={0} style={{ maxHeight: height * 0.27 }} contentContainerStyle={styles.words}>
        <Line role="status">
          <Cat mood={correct ? 'delighted' : 'smug'} holding={false} size={56} />
          <Column gap="none" grow>
            <Headline tone={tone}>{verdict}</Headline>
            <Small soft>{detail}</Small>
          </Column>
        </Line>
        <Quote question={question} />
      </ScrollView>
      <Column gap="none" centred>
        <RaisedButton label={last ? 'Finish' : 'Next'} onPress={onNext} />
        <QuietButton label="Bad question" icon={Flag} tone="plain" disabled={!settled} onPress={onBad} />
      </Column>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACE.lg, paddingBottom: SPACE.xs, gap: SPACE.md },
  words: { gap: SPACE.sm },
  quote: { borderRadius: RADIUS.control, padding: SPACE.md },
});
