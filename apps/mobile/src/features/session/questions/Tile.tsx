import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Column } from '@/components/Layout';
import { Tappable } from '@/components/Tappable';
import { Body, Small } from '@/components/Type';
import { ON_SOLID, RADIUS, SOLIDS, SPACE, usePalette } from '@/theme';
import { feelTick } from '../haptics';

export type Look = 'idle' | 'chosen' | 'right' | 'wrong';

/** How one of several choices looks, before and after the right one is shown. */
export function lookOf(choice: number, chosen: number | null, right: number | null): Look {
  if (choice === right) return 'right';
  if (choice !== chosen) return 'idle';
  return right === null ? 'chosen' : 'wrong';
}

export function useLook(look: Look) {
  const { card, outline, text, tones } = usePalette();
  const [violet] = SOLIDS.violet;
  if (look === 'idle') return { backgroundColor: card, borderColor: outline, ink: text };
  if (look === 'chosen') return { backgroundColor: violet, borderColor: violet, ink: ON_SOLID };
  const { tint, fill, ink } = look === 'right' ? tones.good : tones.bad;
  return { backgroundColor: tint, borderColor: fill, ink };
}

type Props = {
  label: string;
  look: Look;
  badge?: string;
  note?: string;
  /** Smaller words, for tiles that share a line. */
  compact?: boolean;
  /** Without it the tile only shows. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
};

/** One thing to choose. Right and wrong show as a mark as well as a colour. */
export function Tile({ label, look, badge, note, compact, onPress, style }: Props) {
  const { ink, ...colours } = useLook(look);
  const { hairline } = usePalette();
  const Mark = look === 'right' ? Check : look === 'wrong' ? X : null;
  const Words = compact ? Small : Body;
  const press = () => {
    feelTick();
    onPress?.();
  };
  return (
    <Tappable
      aria-label={[badge === undefined ? label : `${badge}: ${label}`, look !== 'idle' && look, note]
        .filter(Boolean)
        .join(', ')}
      disabled={!onPress}
      onPress={press}
      style={[styles.tile, !compact && styles.roomy, colours, style]}
    >
      {badge !== undefined && (
        <View style={[styles.badge, { backgroundColor: hairline }]}>
          <Small bold colour={ink}>
            {badge}
          </Small>
        </View>
      )}
      <Column gap="none" style={styles.words}>
        <Words bold colour={ink} selectable={false}>
          {label}
        </Words>
        {note !== undefined && <Small colour={ink}>{note}</Small>}
      </Column>
      {Mark && <Mark color={ink} size={18} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 2,
  },
  roomy: { minHeight: 54, gap: SPACE.md },
  badge: { minWidth: 28, minHeight: 28, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  words: { flexGrow: 1, flexShrink: 1 },
});
