import { scheduleSchema } from '@pilfer/shared/lock';
import { useState } from 'react';
import { Card } from '@/components/Card';
import { Chips } from '@/components/Chips';
import { Labelled } from '@/components/FormInput';
import { MomentInput } from '@/components/MomentInput';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { SPACE } from '@/theme';
import { changeLocks } from './actions';
import { selectLockConfig } from './selectors';
import { minuteOfTime, timeOfMinute, WEEKDAYS } from './words';

const HOURS = [
  { value: 'all', label: 'All day' },
  { value: 'some', label: 'Set hours' },
];

/** `save` resolves with false, and shows why, when the schedule is not valid. */
export function useScheduleForm() {
  const dispatch = useAppDispatch();
  const saved = useAppSelector(selectLockConfig).schedule;
  const savedAllDay = saved.startMinute === saved.endMinute;
  const [days, setDays] = useState(saved.days);
  const [allDay, setAllDay] = useState(savedAllDay);
  const [start, setStart] = useState<string | null>(savedAllDay ? '08:00' : timeOfMinute(saved.startMinute));
  const [end, setEnd] = useState<string | null>(savedAllDay ? '22:00' : timeOfMinute(saved.endMinute));

  const minute = (time: string | null) => (allDay ? 0 : time === null ? NaN : minuteOfTime(time));
  const parsed = scheduleSchema.safeParse({ days, startMinute: minute(start), endMinute: minute(end) });
  const errorAt = (field: string) => parsed.error?.issues.find(({ path }) => path[0] === field)?.message;
  const toggle = (day: number) =>
    setDays(days.includes(day) ? days.filter((other) => other !== day) : [...days, day].sort());

  const fields = (
    <Card style={{ gap: SPACE.lg }}>
      <Labelled label="Days" error={errorAt('days')}>
        <Chips many label="Days" options={WEEKDAYS} chosen={days} onPress={toggle} />
      </Labelled>
      <Labelled label="Hours">
        <Chips
          label="Hours"
          options={HOURS}
          chosen={[allDay ? 'all' : 'some']}
          onPress={(hours) => setAllDay(hours === 'all')}
        />
      </Labelled>
      {!allDay && (
        <>
          <MomentInput kind="time" label="From" value={start} onChange={setStart} error={errorAt('startMinute')} />
          <MomentInput
            kind="time"
            label="Until"
            value={end}
            onChange={setEnd}
            error={errorAt('endMinute')}
            hint={minute(end) < minute(start) ? 'That is the next day.' : undefined}
          />
        </>
      )}
    </Card>
  );

  async function save(): Promise<boolean> {
    if (parsed.success) await dispatch(changeLocks({ schedule: parsed.data }));
    return parsed.success;
  }
  return { fields, save, dirty: JSON.stringify(parsed.data) !== JSON.stringify(saved) };
}
