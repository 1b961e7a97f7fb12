import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';
import { ON_SOLID, RADIUS, SOLIDS, SPACE, usePalette } from '@/theme';
import { Line } from './Layout';
import { Tappable } from './Tappable';
import { Small } from './Type';

type Props<Value> = {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string }[];
  chosen: readonly Value[];
  onPress: (value: Value) => void;
  many?: boolean;
};

/** A wrapping row of choices: one of them, or with `many` any of them. */
export function Chips<Value extends string | number>({ label, options, chosen, onPress, many }: Props<Value>) {
  const { card, outline, text } = usePalette();
  return (
    <Line wrap role={many ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map((option) => {
        const on = chosen.includes(option.value);
        return (
          <Tappable
            key={option.value}
            role={many ? 'checkbox' : 'radio'}
            aria-checked={on}
            onPress={() => onPress(option.value)}
            style={[styles.chip, on ? styles.on : { backgroundColor: card, borderColor: outline }]}
          >
            {on && <Check color={ON_SOLID} size={15} />}
            <Small bold colour={on ? ON_SOLID : text} numberOfLines={2} style={styles.label}>
              {option.label}
            </Small>
          </Tappable>
        );
      })}
    </Line>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
  },
  on: { backgroundColor: SOLIDS.violet[0], borderColor: SOLIDS.violet[0] },
  label: { flexShrink: 1 },
});
