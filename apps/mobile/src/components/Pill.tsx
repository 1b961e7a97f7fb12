import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { ON_SOLID, RADIUS, SOLIDS, SPACE, usePalette, type ToneName } from '@/theme';
import { Tappable } from './Tappable';
import { Small } from './Type';

type Props = { label: string; tone?: ToneName | 'solid'; icon?: LucideIcon; onPress?: () => void; spokenAs?: string };

/** A state in a word or two. With `onPress` it is a small button. */
export function Pill({ label, tone = 'plain', icon: Icon, onPress, spokenAs }: Props) {
  const { tones } = usePalette();
  const { tint, ink } = tone === 'solid' ? { tint: SOLIDS.violet[0], ink: ON_SOLID } : tones[tone];
  const pill = (
    <View style={[styles.pill, { backgroundColor: tint }]}>
      {Icon && <Icon color={ink} size={15} />}
      <Small bold colour={ink} style={styles.label}>
        {label}
      </Small>
    </View>
  );
  if (!onPress) return pill;
  return (
    <Tappable aria-label={spokenAs ?? label} onPress={onPress}>
      {pill}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});
