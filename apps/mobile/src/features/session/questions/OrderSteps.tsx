import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { RaisedButton } from '@/components/Buttons';
import { Column } from '@/components/Layout';
import { SPACE, TARGET, usePalette } from '@/theme';
import { dealUnsolved, isInOrder } from './deal';
import { Stage, type QuestionProps } from './Stage';
import { Tile } from './Tile';
import { useDrag } from './useDrag';

const HINT = 'Drag a step by its handle, or tap two steps to swap them.';

type RowProps = {
  step: number;
  /** How far the row stands aside for the one being dragged. */
  aside: number;
  onHeight: (height: number) => void;
  onMove: (dy: number | null) => void;
  onDrop: (dy: number) => void;
  children: ReactNode;
};

function MovableRow({ step, aside, onHeight, onMove, onDrop, children }: RowProps) {
  const { tones } = usePalette();
  const { pan, following } = useDrag({ vertical: true, onMove, onDrop: (_finger, dy) => onDrop(dy) });
  return (
    <Animated.View onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)} style={following}>
      <View style={{ transform: [{ translateY: aside }] }}>
        {children}
        <GestureDetector gesture={pan}>
          <View aria-hidden testID={`handle-${step}`} style={styles.handle}>
            <GripVertical color={tones.plain.fill} size={22} />
          </View>
        </GestureDetector>
      </View>
    </Animated.View>
  );
}

export function OrderSteps({ question, seed, feedback, onAnswer }: QuestionProps<'order'>) {
  const { steps } = question.payload;
  const [order, setOrder] = useState(() => dealUnsolved(steps, seed));
  const [chosen, setChosen] = useState<number | null>(null);
  const [heights, setHeights] = useState<Record<number, number>>({});
  const [drag, setDrag] = useState<{ from: number; to: number } | null>(null);

  const strideAt = (place: number) => (heights[order[place] ?? -1] ?? Infinity) + SPACE.sm;
  const landing = (from: number, dy: number): number => {
    const next = from + Math.sign(dy);
    const rest = Math.abs(dy) - strideAt(next);
    if (rest < -strideAt(next) / 2 || rest === -Infinity) return from;
    return rest > 0 ? landing(next, rest * Math.sign(dy)) : next;
  };
  const asideAt = (place: number) => {
    if (!drag || place === drag.from || (place - drag.from) * (place - drag.to) > 0) return 0;
    return Math.sign(drag.from - place) * strideAt(drag.from);
  };
  const hover = (from: number, dy: number | null) => {
    if (dy === null) setDrag(null);
    else if (drag?.to !== landing(from, dy)) setDrag({ from, to: landing(from, dy) });
  };
  const drop = (step: number, to: number) => {
    const rest = order.filter((other) => other !== step);
    setOrder([...rest.slice(0, to), step, ...rest.slice(to)]);
    setChosen(null);
  };
  const tap = (step: number) => {
    setChosen(chosen === null ? step : null);
    if (chosen !== null) setOrder(order.map((other) => (other === step ? chosen : other === chosen ? step : other)));
  };

  const check = <RaisedButton label="Check" onPress={() => onAnswer(isInOrder(order))} />;
  return (
    <Stage question={question} feedback={feedback} hint={HINT} action={check}>
      <Column>
        {feedback
          ? steps.map((words, step) => (
              <Tile
                key={step}
                compact
                label={words}
                badge={String(step + 1)}
                look={order[step] === step ? 'right' : 'wrong'}
                note={order[step] === step ? undefined : `You had it at ${order.indexOf(step) + 1}`}
              />
            ))
          : order.map((step, place) => (
              <MovableRow
                key={step}
                step={step}
                aside={asideAt(place)}
                onHeight={(height) => setHeights((known) => ({ ...known, [step]: height }))}
                onMove={(dy) => hover(place, dy)}
                onDrop={(dy) => drop(step, landing(place, dy))}
              >
                <Tile
                  label={steps[step] ?? ''}
                  badge={String(place + 1)}
                  look={chosen === step || drag?.from === place ? 'chosen' : 'idle'}
                  onPress={() => tap(step)}
                  style={styles.step}
                />
              </MovableRow>
            ))}
      </Column>
    </Stage>
  );
}

const styles = StyleSheet.create({
  step: { paddingRight: TARGET },
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    width: 56,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
