import { countOf } from '@pilfer/shared/basics';
import type { Schedule } from '@pilfer/shared/lock';
import { format } from 'date-fns/format';
import type { Selection } from '@/lib/shield/types';

export const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'].map((label, at) => ({
  label,
  value: (at + 1) % 7,
}));

export const clockTime = (instant: number) => format(instant, 'HH:mm');
export const timeOfMinute = (minute: number) =>
  [Math.floor(minute / 60), minute % 60].map((part) => String(part).padStart(2, '0')).join(':');
export const minuteOfTime = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

export function describeSelection(selection: Selection | null): string {
  if (!selection) return 'No apps picked';
  const kinds = [
    [selection.apps, 'app', 'apps'],
    [selection.categories, 'category', 'categories'],
    [selection.sites, 'site', 'sites'],
  ] as const;
  return kinds.flatMap(([count, one, many]) => (count ? countOf(count, one, many) : [])).join(', ');
}

export function describeSchedule({ days, startMinute, endMinute }: Schedule): string {
  const named = WEEKDAYS.filter(({ value }) => days.includes(value)).map(({ label }) => label);
  const hours = startMinute === endMinute ? 'all day' : `${timeOfMinute(startMinute)} to ${timeOfMinute(endMinute)}`;
  return `${named.length === 7 ? 'Every day' : named.join(', ')}, ${hours}`;
}
