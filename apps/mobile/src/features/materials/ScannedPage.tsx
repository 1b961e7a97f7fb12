import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Camera from 'lucide-react-native/icons/camera';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { Image, StyleSheet } from 'react-native';
import { IconButton } from '@/components/Buttons';
import { Card } from '@/components/Card';
import { Column, Line } from '@/components/Layout';
import { Subhead } from '@/components/Type';
import type { Photo } from '@/lib/picking';
import { RADIUS, SPACE, usePalette } from '@/theme';

/** `turns` counts quarter turns clockwise, which are applied when the scan is saved. */
export type Shot = Photo & { turns: number };

type Props = {
  shot: Shot;
  number: number;
  last: boolean;
  onMove: (by: number) => void;
  onRetake: () => void;
  onRotate: () => void;
  onRemove: () => void;
};

export function ScannedPage({ shot, number, last, onMove, onRetake, onRotate, onRemove }: Props) {
  const { track } = usePalette();
  return (
    <Card style={styles.card}>
      <Image
        aria-label={`Photo of page ${number}`}
        source={{ uri: shot.uri }}
        resizeMode="contain"
        resizeMethod="resize"
        style={[styles.thumbnail, { backgroundColor: track, transform: [{ rotate: `${shot.turns * 90}deg` }] }]}
      />
      <Column grow gap="xs">
        <Subhead style={styles.name}>{`Page ${number}`}</Subhead>
        <Line gap="none" wrap>
          <IconButton label={`Retake page ${number}`} icon={Camera} onPress={onRetake} />
          <IconButton label={`Rotate page ${number}`} icon={RotateCw} onPress={onRotate} />
          <IconButton label={`Remove page ${number}`} icon={Trash} tone="bad" onPress={onRemove} />
        </Line>
      </Column>
      <Column gap="none">
        <IconButton
          label={`Move page ${number} up`}
          icon={ArrowUp}
          disabled={number === 1}
          onPress={() => onMove(-1)}
        />
        <IconButton label={`Move page ${number} down`} icon={ArrowDown} disabled={last} onPress={() => onMove(1)} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACE.md },
  thumbnail: { width: 104, height: 104, borderRadius: RADIUS.small },
  name: { paddingLeft: SPACE.md },
});
