import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { BAR_GRADIENT, ON_SOLID, RADIUS, usePalette, type ToneName } from '@/theme';

type Props = { share: number; label: string; tone?: ToneName | 'onSolid'; style?: StyleProp<ViewStyle> };

/** A rounded progress bar. `share` runs from 0 to 1. */
export function Bar({ share, label, tone = 'brand', style }: Props) {
  const palette = usePalette();
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  const flat = tone === 'onSolid' ? ON_SOLID : palette.tones[tone].fill;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: tone === 'onSolid' ? 'rgba(0,0,0,0.28)' : palette.track }, style]}
    >
      <LinearGradient
        colors={tone === 'brand' ? BAR_GRADIENT : [flat, flat]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={[styles.fill, { width: `${percent}%` }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.pill },
});
