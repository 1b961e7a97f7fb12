import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { ON_SOLID, RADIUS, SOLIDS, SPACE, usePalette, type SolidName, type ToneName } from '@/theme';
import { Tappable } from './Tappable';
import { Body, Subhead } from './Type';

type Props = { label: string; onPress: () => void; icon?: LucideIcon; disabled?: boolean; busy?: boolean };

const RIM = 5;

/** A screen's main action. It sinks into its rim when pressed. */
export function RaisedButton({
  label,
  onPress,
  icon: Icon,
  disabled,
  busy,
  solid = 'violet',
}: Props & { solid?: SolidName }) {
  const palette = usePalette();
  const [face, rim] = disabled ? [palette.tones.plain.tint, palette.outline] : SOLIDS[solid];
  const ink = disabled ? palette.textSoft : ON_SOLID;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={styles.raised}
    >
      {({ pressed }) => (
        <>
          <View style={[styles.rim, { backgroundColor: rim }]} />
          <View style={[styles.face, { backgroundColor: face }, pressed && styles.sunk]}>
            {!disabled && <View style={styles.gloss} />}
            {busy ? <ActivityIndicator color={ink} aria-label="Working" /> : Icon && <Icon color={ink} size={20} />}
            <Subhead colour={ink} centred style={styles.label}>
              {label}
            </Subhead>
          </View>
        </>
      )}
    </Pressable>
  );
}

/** A second action: text alone, or outlined. */
export function QuietButton({
  label,
  onPress,
  icon: Icon,
  disabled,
  busy,
  tone = 'brand',
  outlined,
}: Props & { tone?: ToneName; outlined?: boolean }) {
  const palette = usePalette();
  const ink = disabled ? palette.textSoft : palette.tones[tone].ink;
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[
        styles.quiet,
        outlined && { borderWidth: 1.5, borderColor: palette.outline, backgroundColor: palette.card },
      ]}
    >
      {busy ? <ActivityIndicator color={ink} aria-label="Working" /> : Icon && <Icon color={ink} size={18} />}
      <Body bold centred colour={ink} style={styles.label}>
        {label}
      </Body>
    </Tappable>
  );
}

/** An icon alone. The label is what a screen reader says. */
export function IconButton({
  label,
  onPress,
  icon: Icon,
  disabled,
  tone = 'plain',
}: Props & { icon: LucideIcon; tone?: ToneName }) {
  const { ink } = usePalette().tones[tone];
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.icon, disabled && { opacity: 0.35 }]}
    >
      <Icon color={ink} size={22} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  raised: { paddingBottom: RIM, borderRadius: RADIUS.control, alignSelf: 'stretch' },
  rim: { position: 'absolute', top: RIM, bottom: 0, left: 0, right: 0, borderRadius: RADIUS.control },
  face: {
    minHeight: 52,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  sunk: { transform: [{ translateY: RIM - 1 }] },
  gloss: { position: 'absolute', top: 0, left: 0, right: 0, height: '50%', backgroundColor: 'rgba(255,255,255,0.08)' },
  label: { flexShrink: 1 },
  quiet: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  icon: { alignItems: 'center', borderRadius: RADIUS.pill },
});
