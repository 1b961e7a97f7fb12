import type { QuestionOf } from '@pilfer/shared/schemas';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useEffect, useState, type ReactNode, type Ref } from 'react';
import { Image, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/Buttons';
import { Column, Line } from '@/components/Layout';
import { Small } from '@/components/Type';
import { files } from '@/lib/files';
import { LIGHT, RADIUS } from '@/theme';

const MOST_ZOOM = 3;
const SHARE_OF_SCREEN = 0.42;

export const percent = (share: number) => `${share * 100}%` as const;

type Props = { question: QuestionOf<'label'>; hint: string; ref: Ref<View>; children: ReactNode };

/** The picture with its printed labels masked. Masks and children are placed by shares of it, so they hold at any size. */
export function Diagram({ question: { image, payload, sourceMaterialId }, hint, ref, children }: Props) {
  const [uri, setUri] = useState<string | null>();
  const [room, setRoom] = useState(0);
  const [zoom, setZoom] = useState(1);
  const tallest = useWindowDimensions().height * SHARE_OF_SCREEN;
  const scale = Math.min(room / image.width, tallest / image.height);
  const size = { width: image.width * scale * zoom, height: image.height * scale * zoom };

  useEffect(() => {
    files.uriOf(sourceMaterialId, image.key).then(setUri, () => setUri(null));
  }, [sourceMaterialId, image.key]);

  return (
    <Column gap="none" onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      {uri === null && <Banner message="The picture would not open. Answer anyway, then choose Bad question." />}
      <ScrollView nestedScrollEnabled style={[styles.window, { height: Math.min(size.height, tallest) }]}>
        <ScrollView horizontal nestedScrollEnabled contentContainerStyle={styles.centre}>
          <View ref={ref} collapsable={false} style={size}>
            {uri ? <Image accessible aria-label="Diagram from your notes" source={{ uri }} style={size} /> : null}
            {payload.pins.map(({ mask: { x, y, width, height } }, at) => (
              <View
                key={at}
                style={[
                  styles.mask,
                  { left: percent(x), top: percent(y), width: percent(width), height: percent(height) },
                ]}
              />
            ))}
            {children}
          </View>
        </ScrollView>
      </ScrollView>
      <Line gap="none">
        <Column grow>
          <Small soft>{hint}</Small>
        </Column>
        <IconButton label="Zoom out" icon={ZoomOut} disabled={zoom === 1} onPress={() => setZoom(zoom - 1)} />
        <IconButton label="Zoom in" icon={ZoomIn} disabled={zoom === MOST_ZOOM} onPress={() => setZoom(zoom + 1)} />
      </Line>
    </Column>
  );
}

// A figure is drawn for paper, so it keeps the light colours in both themes.
const styles = StyleSheet.create({
  window: { flexGrow: 0, borderRadius: RADIUS.small, backgroundColor: LIGHT.sheet },
  centre: { flexGrow: 1, justifyContent: 'center' },
  mask: { position: 'absolute', backgroundColor: LIGHT.tones.brand.tint },
});
