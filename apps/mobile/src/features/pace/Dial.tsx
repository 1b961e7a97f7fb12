import { percentOf } from '@pilfer/shared/basics';
import { AMBER_GAP, GREEN_GAP, type Running } from '@pilfer/shared/pace';
import { arc, pointRadial } from 'd3-shape';
import { View } from 'react-native';
import Svg, { Circle, Line, Path, Text } from 'react-native-svg';
import { FONT, usePalette } from '@/theme';
import { COLOUR_WORDS } from './wording';

const RADIUS = 112;
const BAND = 22;
const angleOf = (share: number) => (Math.max(0, share) - 0.5) * Math.PI;
const band = arc<{ from: number; to: number }>()
  .innerRadius(RADIUS - BAND / 2)
  .outerRadius(RADIUS + BAND / 2)
  .cornerRadius(4)
  .padAngle(0.02)
  .startAngle(({ from }) => angleOf(from))
  .endAngle(({ to }) => angleOf(to));

/** Mastery against the three zones, which move with the day's expected mastery. */
export function Dial({ standing: { actual, expected, colour } }: { standing: Running }) {
  const { tones, text, textSoft, sheet } = usePalette();
  const zones = [
    { from: 0, to: expected - AMBER_GAP, fill: tones.bad.fill },
    { from: expected - AMBER_GAP, to: expected - GREEN_GAP, fill: tones.warn.fill },
    { from: expected - GREEN_GAP, to: 1, fill: tones.good.fill },
  ].filter((zone) => zone.to > 0);
  const [cx, cy] = pointRadial(angleOf(actual), RADIUS);
  const [x1, y1] = pointRadial(angleOf(expected), RADIUS - BAND * 0.7);
  const [x2, y2] = pointRadial(angleOf(expected), RADIUS + BAND * 0.8);
  const [labelX, labelY] = pointRadial(angleOf(expected), RADIUS + BAND * 1.1);
  const atSide = Math.abs(expected - 0.5) > 0.14;
  const label = { fontFamily: FONT.bold, fontSize: 13, fill: textSoft, textAnchor: 'middle' } as const;
  return (
    <View
      accessible
      role="img"
      aria-label={`Pace gauge: ${colour}, ${COLOUR_WORDS[colour].toLowerCase()}. ${percentOf(actual)} mastered, ${percentOf(expected)} expected by today.`}
      style={{ width: '100%', maxWidth: 380, aspectRatio: 340 / 172, alignSelf: 'center' }}
    >
      <Svg aria-hidden width="100%" height="100%" viewBox="-170 -154 340 172">
        {zones.map((zone) => (
          <Path key={zone.fill} d={band(zone) ?? ''} fill={zone.fill} />
        ))}
        <Line x1={x1} y1={y1} x2={x2} y2={y2} stroke={text} strokeWidth={3} strokeLinecap="round" />
        <Text {...label} x={atSide ? labelX + Math.sign(labelX) * 16 : labelX} y={labelY - (atSide ? 0 : 3)}>
          {atSide ? percentOf(expected) : `Expected ${percentOf(expected)}`}
        </Text>
        <Circle cx={cx} cy={cy} r={13} fill={sheet} stroke={text} strokeWidth={4} />
        <Text y={-28} textAnchor="middle" fontFamily={FONT.display} fontSize={46} fill={text}>
          {percentOf(actual)}
        </Text>
        <Text {...label} y={-6} fontFamily={FONT.body} fontSize={14}>
          {atSide ? `mastered, ${percentOf(expected)} expected` : 'mastered'}
        </Text>
      </Svg>
    </View>
  );
}
