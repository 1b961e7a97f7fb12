import { Column } from '@/components/Layout';
import { deal } from './deal';
import { lookOf, Tile } from './Tile';

type Props = {
  texts: string[];
  seed: string;
  chosen: number | null;
  /** Null until it may be shown. */
  right: number | null;
  onChoose: (option: number) => void;
};

/** A shuffled, lettered list with one right text. */
export function Options({ texts, seed, chosen, right, onChoose }: Props) {
  return (
    <Column>
      {deal(texts, seed).map((option, at) => (
        <Tile
          key={option}
          label={texts[option] ?? ''}
          badge={'ABCD'.charAt(at)}
          look={lookOf(option, chosen, right)}
          onPress={right === null ? () => onChoose(option) : undefined}
        />
      ))}
    </Column>
  );
}
