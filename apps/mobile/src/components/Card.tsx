import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACE, usePalette } from '@/theme';
import { Tappable } from './Tappable';

/** A frosted card. With `onPress` the whole card is a button, so it must hold no other control. */
export function Card({ style, onPress, ...rest }: ViewProps & { onPress?: () => void }) {
  const { card, hairline, shadow } = usePalette();
  const look = [styles.card, { backgroundColor: card, borderColor: hairline, boxShadow: shadow }, style];
  return onPress ? <Tappable {...rest} onPress={onPress} style={look} /> : <View {...rest} style={look} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, padding: SPACE.lg, gap: SPACE.sm },
});
