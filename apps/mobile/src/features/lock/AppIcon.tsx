import { seededRandom } from '@pilfer/shared/basics';
import { Image, StyleSheet, View } from 'react-native';
import { Subhead } from '@/components/Type';
import type { InstalledApp } from '@/lib/shield';
import { ON_SOLID, RADIUS, SOLIDS } from '@/theme';

const COLOURS = Object.values(SOLIDS).map(([face]) => face);

export function AppIcon({ app }: { app: InstalledApp }) {
  if (app.icon) return <Image aria-hidden source={{ uri: app.icon }} style={styles.icon} />;
  return (
    <View
      aria-hidden
      style={[styles.icon, { backgroundColor: COLOURS[Math.floor(seededRandom(app.id)() * COLOURS.length)] }]}
    >
      <Subhead colour={ON_SOLID} allowFontScaling={false}>
        {[...app.name][0]}
      </Subhead>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { width: 40, height: 40, borderRadius: RADIUS.small, alignItems: 'center', justifyContent: 'center' },
});
