import { countOf } from '@pilfer/shared/basics';
import { POINTS_PER_LEVEL, TOP_LEVEL } from '@pilfer/shared/study';
import { Bar } from '@/components/Bar';
import { Card } from '@/components/Card';
import { Column, Line } from '@/components/Layout';
import { Body, Eyebrow, Small } from '@/components/Type';
import { selectRanks } from '@/features/study/selectors';
import { useAppSelector } from '@/store/hooks';

export function RanksCard() {
  const ranks = useAppSelector(selectRanks);
  return (
    <Card>
      <Eyebrow role="heading">Ranks</Eyebrow>
      {ranks.map(({ field, level, points }) => (
        <Column key={field} gap="xs" testID={`rank-${field}`}>
          <Line spread wrap>
            <Body bold>{field}</Body>
            <Small soft>{`Level ${level} · ${countOf(points, 'point')}`}</Small>
          </Line>
          <Bar
            share={level === TOP_LEVEL ? 1 : (points % POINTS_PER_LEVEL) / POINTS_PER_LEVEL}
            label={`${field}, progress through level ${level}`}
          />
        </Column>
      ))}
      <Small soft>Every right answer earns points. Ranks never go down.</Small>
    </Card>
  );
}
