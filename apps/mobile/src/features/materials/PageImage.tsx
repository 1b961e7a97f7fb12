import { useEffect, useState } from 'react';
import { Image, ScrollView, StyleSheet } from 'react-native';
import { QuietButton } from '@/components/Buttons';
import { Small } from '@/components/Type';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { RADIUS } from '@/theme';
import { pictureUri, selectPageKey } from './pictures';

const WIDTHS = { fitted: 320, zoomed: 800 };

/** A doubtful page as it was photographed, in a window short enough to leave its text in view. */
export function PageImage({ materialId, page }: { materialId: string; page: number }) {
  const dispatch = useAppDispatch();
  const key = useAppSelector((state) => selectPageKey(state, materialId, page));
  const [uri, setUri] = useState<string | null>(null);
  const [shape, setShape] = useState(Math.SQRT2);
  const [zoomed, setZoomed] = useState(false);
  useEffect(() => {
    if (key) void dispatch(pictureUri(materialId, key)).then(setUri);
  }, [dispatch, materialId, key]);
  useEffect(() => {
    if (uri) Image.getSize(uri, (width, height) => setShape(height / width));
  }, [uri]);
  if (!uri) return <Small soft>The photo of this page shows once it has been downloaded.</Small>;

  const width = zoomed ? WIDTHS.zoomed : WIDTHS.fitted;
  return (
    <>
      <ScrollView nestedScrollEnabled style={styles.window}>
        <ScrollView horizontal contentContainerStyle={styles.centred}>
          <Image aria-label={`Photo of page ${page}`} source={{ uri }} style={{ width, height: width * shape }} />
        </ScrollView>
      </ScrollView>
      <QuietButton label={zoomed ? 'Zoom out' : 'Zoom in'} onPress={() => setZoomed(!zoomed)} />
    </>
  );
}

const styles = StyleSheet.create({
  window: { maxHeight: 240, flexGrow: 0, borderRadius: RADIUS.small },
  centred: { flexGrow: 1, justifyContent: 'center' },
});
