import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { COAT, stroke } from './colours';
import { FACES } from './faces';

export type Mood = keyof typeof FACES;

/** Two app icons, where they lie in the cat's paws on its 200-unit square. */
export function Loot() {
  return (
    <G>
      <Rect x={60} y={136} width={40} height={40} rx={11} fill="#ec4899" transform="rotate(-12 80 156)" />
      <Rect x={100} y={134} width={40} height={40} rx={11} fill="#0ea5e9" transform="rotate(10 120 154)" />
      <Circle cx={80} cy={156} r={9} {...stroke(COAT.white, 4)} />
      <Path d="M114 144l16 11-19 7z" fill={COAT.white} />
    </G>
  );
}

/** Pilfer. The words beside the cat always say what its mood does, so screen readers skip it. */
export function Cat({
  mood,
  size,
  holding = mood === 'smug' || mood === 'stern',
}: {
  mood: Mood;
  size: number;
  holding?: boolean;
}) {
  const { eyes, mouth } = FACES[mood];
  const paws = mood === 'delighted' ? { x: 56, y: 128 } : { x: 42, y: 158 };
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 200 200">
      <Path d="M148 168c34 0 44-34 26-52" {...stroke(COAT.stripe, 16)} />
      <Ellipse cx={100} cy={152} rx={54} ry={42} fill={COAT.fur} />
      <Ellipse cx={100} cy={160} rx={32} ry={30} fill={COAT.belly} />
      <Path d="M44 62 42 14q0-6 6-3l40 26zM156 62l2-48q0-6-6-3l-40 26z" fill={COAT.fur} />
      <Path d="M53 46 52 25l19 13zM147 46l1-21-19 13z" fill={COAT.ear} />
      <Ellipse cx={100} cy={76} rx={64} ry={50} fill={COAT.fur} />
      <Path d="M100 28v14M86 30l2 11M114 30l-2 11" {...stroke(COAT.stripe, 5)} />
      <Path d="M38 62q30-16 62-3 32-13 62 3 4 22-22 28-24 3-40-9-16 12-40 9-26-6-22-28z" fill={COAT.mask} />
      {eyes}
      <Ellipse cx={100} cy={105} rx={25} ry={16} fill={COAT.belly} />
      <Path d="M94 95h12l-6 7z" {...stroke(COAT.nose, 3)} fill={COAT.nose} />
      {mouth}
      <Path d="M70 102l-34-2M70 109l-31 8M130 102l34-2M130 109l31 8" {...stroke(COAT.line, 2.4)} />
      {holding && <Loot />}
      <Ellipse cx={100 - paws.x} cy={paws.y} rx={13} ry={11} fill={COAT.stripe} />
      <Ellipse cx={100 + paws.x} cy={paws.y} rx={13} ry={11} fill={COAT.stripe} />
      {mood === 'asleep' && <Path d="M170 44h11l-11 13h11M184 20h9l-9 11h9" {...stroke('#a78bfa', 3.5)} />}
    </Svg>
  );
}
