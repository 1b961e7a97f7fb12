import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { feelTick } from '../haptics';

export type Point = { x: number; y: number };

type Handlers = {
  vertical?: boolean;
  /** How far down the finger has moved, or null once it has let go. */
  onMove?: (dy: number | null) => void;
  onDrop: (finger: Point, dy: number) => void;
};

/** A pan, and the style that keeps a view under the finger. */
export function useDrag({ vertical, onMove, onDrop }: Handlers) {
  const offset = useSharedValue<Point | null>(null);
  const pan = Gesture.Pan()
    .minDistance(4)
    .runOnJS(true)
    .onStart(feelTick)
    .onUpdate(({ translationX, translationY }) => {
      offset.set({ x: vertical ? 0 : translationX, y: translationY });
      onMove?.(translationY);
    })
    .onEnd(({ absoluteX, absoluteY, translationY }, completed) => {
      if (completed) onDrop({ x: absoluteX, y: absoluteY }, translationY);
      offset.set(null);
      onMove?.(null);
    });
  const following = useAnimatedStyle(() => {
    const held = offset.get();
    return {
      zIndex: held ? 2 : 0,
      transform: [{ translateX: held?.x ?? 0 }, { translateY: held?.y ?? 0 }, { scale: held ? 1.03 : 1 }],
    };
  });
  return { pan, following };
}
