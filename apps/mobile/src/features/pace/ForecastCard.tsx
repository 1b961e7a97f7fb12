import { countOf, percentOf } from '@pilfer/shared/basics';
import {
  DAYS_TO_KNOW_RATE,
  forecastOf,
  habitsOf,
  historyOf,
  MOST_SESSIONS_A_DAY,
  obstacleOf,
  type Forecast,
  type Habits,
  type HistoryPoint,
  type Running,
  type StudyRecord,
} from '@pilfer/shared/pace';
import { useMemo, useState } from 'react';
import { Card } from '@/components/Card';
import { Chips } from '@/components/Chips';
import { Eyebrow, Small, Subhead } from '@/components/Type';
import { PaceChart } from './PaceChart';
import { useSliced } from './useSliced';
import { OBSTACLE_WORDS, rateWords, shortDate } from './wording';

const OWN_RATE = 0;
const RATES = Array.from({ length: MOST_SESSIONS_A_DAY }, (_, at) => ({ value: at + 1, label: `${at + 1} a day` }));

function assumptionWords({ sessionsADay }: Forecast, { accuracy, conceptsAWeek }: Habits): string {
  const notes = conceptsAWeek ? `${countOf(conceptsAWeek, 'new concept')} a week until the last week` : 'no more notes';
  return `Assumes ${rateWords(sessionsADay)}, ${percentOf(accuracy)} right and ${notes}. This is mastery of your notes, not an exam mark.`;
}

/** The latest import that lowered the mean, so that the drop is explained. */
function dropWords(history: HistoryPoint[]): string | undefined {
  const at = history.findLastIndex((point) => point.added);
  const [before, after] = [history[at - 1], history[at]];
  if (!before?.mastery || !after?.added) return undefined;
  return `${countOf(after.added, 'new concept')} on ${shortDate(after.on)} took you from ${percentOf(before.mastery)} to ${percentOf(after.mastery)}. Nothing you learnt was lost.`;
}

export function ForecastCard({ record, standing }: { record: StudyRecord; standing: Running }) {
  const history = useMemo(() => historyOf(record), [record]);
  const habits = useMemo(() => habitsOf(record), [record]);
  const obstacle = obstacleOf(record);
  const knowsRate = habits.daysWatched >= DAYS_TO_KNOW_RATE;
  const [tried, setTried] = useState(OWN_RATE);
  const rate = tried || (knowsRate ? OWN_RATE : 1);
  const { result: forecast, fresh } = useSliced(
    useMemo(() => (obstacle ? undefined : () => forecastOf(record, rate || undefined)), [obstacle, record, rate]),
  );
  const drop = dropWords(history);
  const range = forecast && `${Math.round(forecast.low * 100)}–${percentOf(forecast.high)} on exam day`;
  return (
    <Card>
      <Eyebrow role="heading">
        {obstacle ? 'Forecast' : rate === OWN_RATE ? 'At your current rate' : `At ${rateWords(rate)}`}
      </Eyebrow>
      <Subhead aria-live="polite" soft={!obstacle && !fresh}>
        {obstacle ? OBSTACLE_WORDS[obstacle].title : fresh ? range : 'Looking ahead…'}
      </Subhead>
      <PaceChart standing={standing} history={history} forecast={forecast} />
      <Small soft>The dotted line is what the gauge expects. Rings mark new notes.</Small>
      {drop !== undefined && <Small>{drop}</Small>}
      {!obstacle && (
        <Chips
          label="Try another number of sessions a day"
          options={knowsRate ? [{ value: OWN_RATE, label: 'My rate' }, ...RATES] : RATES}
          chosen={[rate]}
          onPress={setTried}
        />
      )}
      {forecast && <Small soft>{assumptionWords(forecast, habits)}</Small>}
    </Card>
  );
}
