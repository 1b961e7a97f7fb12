import { LinearGradient } from 'expo-linear-gradient';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SOLIDS, SPACE, type SolidName } from '@/theme';
import { Tappable } from './Tappable';

type Props = Omit<ComponentProps<typeof Tappable>, 'children'> & { solid: SolidName; children: ReactNode };

/** A diagonal gradient with two faint circles. Its text is ON_SOLID. */
export function SolidCard({ solid, style, children, ...rest }: Props) {
  return (
    <Tappable {...rest} style={[styles.card, { backgroundColor: SOLIDS[solid][0] }, style]}>
      <LinearGradient
        colors={SOLIDS[solid]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.circle, styles.high]} />
      <View style={[styles.circle, styles.low]} />
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.card,
    padding: SPACE.lg,
    gap: SPACE.md,
    overflow: 'hidden',
    justifyContent: 'space-between',
  },
  circle: { position: 'absolute', borderRadius: RADIUS.pill },
  high: { width: 130, height: 130, top: -50, right: -30, backgroundColor: 'rgba(255,255,255,0.1)' },
  low: { width: 100, height: 100, bottom: -56, left: -30, backgroundColor: 'rgba(0,0,0,0.1)' },
});
