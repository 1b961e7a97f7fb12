import { useEffect, useState } from 'react';
import { Image, ScrollView, StyleSheet } from 'react-native';
import { QuietButton } from '@/components/Buttons';
import { Small } from '@/components/Type';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { RADIUS } from '@/theme';
import { pictureUri } from './pictures';

const WIDTHS = { fitted: 320, zoomed: 800 };

/** A doubtful page as it was photographed, in a window short enough to leave its text in view. */
export function PageImage({ materialId, page }: { materialId: string; page: number }) {
  const dispatch = useAppDispatch();
  const image = useAppSelector(
    ({ records }) => records.tables.processing[materialId]?.pageImages.find((held) => held.page === page)?.image,
  );
  const key = useAppSelector(({ records }) =>
    records.tables.picture[materialId]?.keys.find((held) => held === image?.key),
  );
  const [uri, setUri] = useState<string | null>(null);
  const [zoomed, setZoomed] = useState(false);
  useEffect(() => {
    if (key) void dispatch(pictureUri(materialId, key)).then(setUri);
  }, [dispatch, materialId, key]);
  if (!image) return null;
  if (!uri) return <Small soft>The photo of this page shows once it has been downloaded.</Small>;

  const width = zoomed ? WIDTHS.zoomed : WIDTHS.fitted;
  return (
    <>
      <ScrollView nestedScrollEnabled style={styles.window}>
        <ScrollView horizontal contentContainerStyle={styles.centred}>
          <Image
            aria-label={`Photo of page ${page}`}
            source={{ uri }}
            style={{ width, height: (width * image.height) / image.width }}
          />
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
