import { daysBetween, percentOf } from '@pilfer/shared/basics';
import type { Forecast, HistoryPoint, Range, Running } from '@pilfer/shared/pace';
import { area, line } from 'd3-shape';
import { Fragment } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path, Text } from 'react-native-svg';
import { FONT, usePalette } from '@/theme';
import { shortDate } from './wording';

const [WIDTH, HEIGHT] = [330, 170];
const PLOT = { left: 38, right: WIDTH - 6, top: 8, bottom: HEIGHT - 24 };
const y = (share: number) => PLOT.bottom - share * (PLOT.bottom - PLOT.top);

type Props = { standing: Running; history: HistoryPoint[]; forecast?: Forecast };

function describe({ standing, history, forecast }: Props): string {
  const weekAgo = history.findLast(({ day }) => day <= (history.at(-1)?.day ?? 0) - 7);
  return [
    `Mastery since ${shortDate(standing.createdOn)}.`,
    weekAgo && `${percentOf(weekAgo.mastery)} a week ago.`,
    `${percentOf(standing.actual)} today, against ${percentOf(standing.expected)} expected.`,
    forecast && `Between ${percentOf(forecast.low)} and ${percentOf(forecast.high)} on exam day.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Mastery so far and the forecast's range, against the line that the gauge expects. */
export function PaceChart(props: Props) {
  const { standing, history, forecast } = props;
  const { tones, textSoft, hairline, sheet } = usePalette();
  const total = Math.max(1, daysBetween(standing.createdOn, standing.examOn));
  const now = Math.max(0, total - standing.daysLeft);
  const x = (day: number) => PLOT.left + Math.min(1, day / total) * (PLOT.right - PLOT.left);
  const ahead = (_range: Range, day: number) => x(now + day);
  const past = line<HistoryPoint>(
    ({ day }) => x(day),
    ({ mastery }) => y(mastery),
  );
  const spread = area<Range>(
    ahead,
    ({ low }) => y(low),
    ({ high }) => y(high),
  );
  const likely = line<Range>(ahead, (range) => y(range.likely));
  const label = { fontFamily: FONT.body, fontSize: 12, fill: textSoft };
  const stroke = { stroke: tones.brand.fill, strokeWidth: 2.5, strokeLinejoin: 'round', fill: 'none' } as const;
  return (
    <View accessible role="img" aria-label={describe(props)} style={{ width: '100%', aspectRatio: WIDTH / HEIGHT }}>
      <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {[0, 0.5, 1].map((share) => (
          <Fragment key={share}>
            <Line x1={PLOT.left} x2={PLOT.right} y1={y(share)} y2={y(share)} stroke={hairline} />
            <Text {...label} x={PLOT.left - 6} y={y(share) + 4} textAnchor="end">
              {percentOf(share)}
            </Text>
          </Fragment>
        ))}
        <Line x1={x(0)} y1={y(0)} x2={x(total)} y2={y(1)} stroke={textSoft} strokeDasharray="3 4" />
        {forecast && <Path d={spread(forecast.days) ?? ''} fill={tones.brand.fill} opacity={0.22} />}
        {forecast && <Path d={likely(forecast.days) ?? ''} {...stroke} strokeWidth={2} strokeDasharray="5 4" />}
        <Path d={past(history) ?? ''} {...stroke} />
        {history.map(
          ({ on, day, mastery, added }) =>
            added !== undefined && (
              <Circle key={on} cx={x(day)} cy={y(mastery)} r={3.5} {...stroke} strokeWidth={1.5} fill={sheet} />
            ),
        )}
        <Circle cx={x(now)} cy={y(standing.actual)} r={5} fill={tones.brand.fill} />
        <Text {...label} x={PLOT.left} y={HEIGHT - 5}>
          {shortDate(standing.createdOn)}
        </Text>
        {now / total > 0.22 && now / total < 0.66 && (
          <Text {...label} x={x(now)} y={HEIGHT - 5} textAnchor="middle">
            Today
          </Text>
        )}
        <Text {...label} x={PLOT.right} y={HEIGHT - 5} textAnchor="end">
          {`Exam ${shortDate(standing.examOn)}`}
        </Text>
      </Svg>
    </View>
  );
}
