import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { RaisedButton } from '@/components/Buttons';
import { Line } from '@/components/Layout';
import { Tappable } from '@/components/Tappable';
import { Small } from '@/components/Type';
import { RADIUS, TARGET, usePalette } from '@/theme';
import { dealUnsolved } from './deal';
import { Diagram, percent } from './Diagram';
import { Stage, type QuestionProps } from './Stage';
import { Tile, useLook, type Look } from './Tile';
import { useDrag, type Point } from './useDrag';

/** A label dropped further than this from every pin goes back. */
const DROP_REACH = 64;

type PinProps = { at: Point; number: number; holds?: string; look: Look; onPress?: () => void };

function Pin({ at, number, holds = 'empty', look, onPress }: PinProps) {
  const { ink, ...colours } = useLook(look);
  const { sheet, tones } = usePalette();
  return (
    <Tappable
      aria-label={`Pin ${number}, ${holds}`}
      disabled={!onPress}
      onPress={onPress}
      style={[styles.pin, { left: percent(at.x), top: percent(at.y) }]}
    >
      <View
        style={[styles.head, colours, look === 'idle' && { backgroundColor: sheet, borderColor: tones.brand.fill }]}
      >
        <Small bold colour={ink} maxFontSizeMultiplier={1.2}>
          {number}
        </Small>
      </View>
    </Tappable>
  );
}

function Movable({ onDrop, children }: { onDrop: (finger: Point) => void; children: ReactNode }) {
  const { pan, following } = useDrag({ onDrop });
  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={[styles.movable, following]}>{children}</Animated.View>
    </GestureDetector>
  );
}

export function LabelDiagram({ question, seed, feedback, onAnswer }: QuestionProps<'label'>) {
  const { pins } = question.payload;
  const picture = useRef<View>(null);
  /** For each pin, the label on it. Label n belongs on pin n. */
  const [placed, setPlaced] = useState<(number | null)[]>(() => pins.map(() => null));
  const [chosen, setChosen] = useState<number | null>(null);

  const place = (label: number | null, pin: number) => {
    setPlaced((before) => before.map((held, at) => (at === pin ? label : held === label ? null : held)));
    setChosen(null);
  };
  const drop = (label: number, finger: Point) =>
    picture.current?.measureInWindow((left, top, width, height) => {
      const gaps = pins.map(({ x, y }) => Math.hypot(left + x * width - finger.x, top + y * height - finger.y));
      const nearest = Math.min(...gaps);
      if (nearest <= DROP_REACH) place(label, gaps.indexOf(nearest));
    });
  const verdictOn = (pin: number) => (placed[pin] === pin ? 'right' : 'wrong');

  const solved = placed.every((label, pin) => label === pin);
  const check = <RaisedButton label="Check" disabled={placed.includes(null)} onPress={() => onAnswer(solved)} />;
  const hint = feedback ? 'Each pin with its label:' : 'Drag a label to its pin, or tap it and then the pin.';
  return (
    <Stage question={question} feedback={feedback} action={check}>
      <Diagram ref={picture} question={question} hint={hint}>
        {pins.map((pin, at) => (
          <Pin
            key={at}
            at={pin}
            number={at + 1}
            holds={pins[placed[at] ?? -1]?.label}
            look={feedback ? verdictOn(at) : placed[at] === null ? 'idle' : 'chosen'}
            onPress={feedback ? undefined : () => place(chosen, at)}
          />
        ))}
      </Diagram>
      <Line wrap>
        {feedback
          ? pins.map(({ label }, at) => (
              <Tile key={at} compact label={label} badge={`${at + 1}`} look={verdictOn(at)} />
            ))
          : dealUnsolved(pins, seed).map((label) => (
              <Movable key={`${label} on ${placed.indexOf(label)}`} onDrop={(finger) => drop(label, finger)}>
                <Tile
                  compact
                  label={pins[label]?.label ?? ''}
                  badge={placed.includes(label) ? String(placed.indexOf(label) + 1) : '?'}
                  look={chosen === label ? 'chosen' : 'idle'}
                  onPress={() => setChosen(chosen === label ? null : label)}
                />
              </Movable>
            ))}
      </Line>
    </Stage>
  );
}

const styles = StyleSheet.create({
  pin: { position: 'absolute', marginLeft: -TARGET / 2, marginTop: -TARGET / 2, alignItems: 'center' },
  head: {
    width: 28,
    height: 28,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  movable: { maxWidth: '100%' },
});
