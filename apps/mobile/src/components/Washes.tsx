import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { usePalette } from '@/theme';

const CENTRES = [
  { cx: '100%', cy: '4%' },
  { cx: '0%', cy: '72%' },
];

/** The two soft patches of colour behind every screen. */
export function Washes() {
  const { washes } = usePalette();
  // In a browser all screens share one document, and a hidden screen's gradient paints nothing.
  const id = useId().replace(/\W/g, '');
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        {washes.map((colour, at) => (
          <RadialGradient key={colour} id={id + at} {...CENTRES[at]} r="62%">
            <Stop offset="0" stopColor={colour} stopOpacity={1} />
            <Stop offset="1" stopColor={colour} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      {washes.map((colour, at) => (
        <Rect key={colour} width="100%" height="100%" fill={`url(#${id + at})`} />
      ))}
    </Svg>
  );
}
