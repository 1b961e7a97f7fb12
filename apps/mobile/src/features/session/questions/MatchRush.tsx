import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Line } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { feelVerdict } from '../haptics';
import { deal, dealUnsolved } from './deal';
import { Stage, type QuestionProps } from './Stage';
import { Tile, type Look } from './Tile';
import { useCountdown } from './useCountdown';

const SECONDS = 30;
const HURRY_AT = 10;
const SLIP_SHOWN_MS = 600;
const SIDES = ['left', 'right'] as const;

type Side = (typeof SIDES)[number];
type Picks = Partial<Record<Side, number>>;

export function MatchRush({ question, seed, feedback, onAnswer }: QuestionProps<'match'>) {
  const { pairs } = question.payload;
  const [picks, setPicks] = useState<Picks>({});
  const [slip, setSlip] = useState<Picks | null>(null);
  const [matched, setMatched] = useState<number[]>([]);
  const [missed, setMissed] = useState<number[]>([]);
  const secondsLeft = useCountdown(SECONDS, !feedback, () => onAnswer(false));

  useEffect(() => {
    if (!slip) return;
    const timer = setTimeout(() => setSlip(null), SLIP_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [slip]);

  const pick = (side: Side, pair: number) => {
    const next: Picks = { ...picks, [side]: picks[side] === pair ? undefined : pair };
    const { left, right } = next;
    setSlip(null);
    if (left === undefined || right === undefined) return setPicks({ left, right });
    setPicks({});
    if (left !== right) {
      feelVerdict(false);
      setSlip({ left, right });
      return setMissed([...missed, left]);
    }
    setMatched([...matched, left]);
    if (matched.length + 1 === pairs.length) onAnswer(!missed.length);
  };

  const lookAt = (side: Side, pair: number): Look => {
    if (feedback) return matched.includes(pair) && !missed.includes(pair) ? 'right' : 'wrong';
    if (matched.includes(pair)) return 'right';
    if (slip?.[side] === pair) return 'wrong';
    return picks[side] === pair ? 'chosen' : 'idle';
  };

  const lefts = deal(pairs, seed);
  const columns = { left: lefts, right: dealUnsolved(pairs, `${seed}/right`).map((row) => lefts[row]) };
  const clock = secondsLeft ? `0:${String(secondsLeft).padStart(2, '0')}` : 'Time is up';
  const timer = <Pill icon={Timer} label={clock} tone={secondsLeft > HURRY_AT ? 'warn' : 'bad'} />;
  return (
    <Stage question={question} feedback={feedback} accessory={timer}>
      <Column>
        {lefts.map((rowPair, row) =>
          feedback ? (
            <Tile
              key={row}
              compact
              label={pairs[rowPair]?.left ?? ''}
              note={pairs[rowPair]?.right}
              look={lookAt('left', rowPair)}
            />
          ) : (
            <Line key={row} style={styles.row}>
              {SIDES.map((side) => {
                const pair = columns[side][row] ?? row;
                return (
                  <Tile
                    key={side}
                    compact
                    label={pairs[pair]?.[side] ?? ''}
                    look={lookAt(side, pair)}
                    onPress={matched.includes(pair) ? undefined : () => pick(side, pair)}
                    style={styles.tile}
                  />
                );
              })}
            </Line>
          ),
        )}
      </Column>
    </Stage>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: { flex: 1, minHeight: 76 },
});
